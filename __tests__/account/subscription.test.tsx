import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { acceptPurchases } from '@/__tests__/support/acceptPurchases';
import { actAndSettle, setAppState } from '@/__tests__/support/device';
import { buildClonedVoice, buildUser } from '@/__tests__/support/factories';
import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { pressButton, pressControl } from '@/__tests__/support/pressControl';
import { renderApp } from '@/__tests__/support/renderApp';
import type { FakeBillingMode } from '@/dev/adapters/fakeBilling';
import type { User } from '@/domain/records';
import { openPaywall, type PaywallReason } from '@/hooks/billing/usePaywall';

const subscription = {
    billingStore: 'google_play',
    expiresAt: '2030-02-09T12:00:00.000Z',
    isInGracePeriod: false,
} as const;

describe('the Paywall', () => {
    interface PaywallOptions {
        user?: User;
        mode?: FakeBillingMode;
        reason?: PaywallReason;
    }

    async function renderPaywall({
        user = buildUser(),
        mode = 'succeed',
        reason = 'quota',
    }: PaywallOptions = {}) {
        const app = await renderApp({ user });
        const onPurchased = jest.fn();
        acceptPurchases(app.server, 'standard');
        app.adapters.billing.setMode(mode);
        await actAndSettle(() => openPaywall({ reason, onPurchased }));
        if (mode !== 'no_offers' && mode !== 'no_response') await screen.findByText('$9.99 / month');
        return { app, onPurchased };
    }

    it('shows the prices of the store', async () => {
        await renderPaywall();

        expect(await screen.findByRole('radio', { name: 'Voice' })).toHaveTextContent(/\$14\.99 \/ month/);
    });

    it('cannot subscribe while the prices are loading', async () => {
        await renderPaywall({ mode: 'no_response' });

        expect(screen.getByRole('button', { name: 'Subscribe to Standard' })).toBeDisabled();
    });

    it('loads unavailable offers again on Retry', async () => {
        const { app } = await renderPaywall({ mode: 'no_offers' });
        await screen.findByText("Plans aren't available right now");
        app.adapters.billing.setMode('succeed');

        await pressButton('Retry');

        expect(await screen.findByText('$9.99 / month')).toBeOnTheScreen();
    });

    it.each(['Continue', 'Close'])(
        'continues the interrupted action after a purchase and %s',
        async (label) => {
            const { onPurchased } = await renderPaywall();
            await pressButton('Subscribe to Standard');
            await screen.findByText('Welcome to Standard');

            await pressButton(label);

            expect(onPurchased).toHaveBeenCalledTimes(1);
        },
    );

    it('drops the interrupted action when the user stays on Free', async () => {
        const { onPurchased } = await renderPaywall();
        await pressControl('radio', /^Free/);

        await pressButton('Continue with Free');

        expect(screen.queryByText('Restore purchases')).toBeNull();
        expect(onPurchased).not.toHaveBeenCalled();
    });

    it('drops an action that needs Voice after a purchase of Standard', async () => {
        const { onPurchased } = await renderPaywall({ reason: 'voice' });
        await pressControl('radio', /^Standard/);
        await pressButton('Subscribe to Standard');

        await pressButton('Continue');

        expect(onPurchased).not.toHaveBeenCalled();
    });

    it.each([
        ['cancel', 'Purchase canceled'],
        ['fail', "That didn't go through"],
        ['stay_pending', 'Waiting for the store'],
    ] as const)('keeps the tier and explains a purchase in mode %s', async (mode, expectedTitle) => {
        const { app } = await renderPaywall({ mode });

        await pressButton('Subscribe to Standard');

        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
        expect(app.server.getUser().tier).toBe('free');
    });

    it('starts one purchase for a double tap', async () => {
        const { app } = await renderPaywall();
        const purchase = jest.spyOn(app.adapters.billing, 'purchase');
        const button = await screen.findByRole('button', { name: 'Subscribe to Standard', disabled: false });

        fireEvent.press(button);
        fireEvent.press(button);
        await screen.findByText('Welcome to Standard');

        expect(purchase).toHaveBeenCalledTimes(1);
    });

    it('records a paid purchase on Retry without a second checkout', async () => {
        const { app } = await renderPaywall();
        const purchase = jest.spyOn(app.adapters.billing, 'purchase');
        app.server.failNextRequest('POST /billing/purchases', 'network');
        await pressButton('Subscribe to Standard');

        await pressButton('Retry');

        expect(await screen.findByText('Welcome to Standard')).toBeOnTheScreen();
        expect(purchase).toHaveBeenCalledTimes(1);
    });

    it('explains a purchase that the server rejects', async () => {
        const { app } = await renderPaywall();
        app.server.failNextRequest('POST /billing/purchases', { status: 422, code: 'invalid_purchase' });

        await pressButton('Subscribe to Standard');

        expect(await screen.findByText("The store couldn't confirm this purchase.")).toBeOnTheScreen();
    });

    it('restores a subscription from the store', async () => {
        const { app } = await renderPaywall();
        await app.adapters.billing.purchase('standard', app.server.getUser().id);

        await pressButton('Restore purchases');

        expect(await screen.findByText('Welcome to Standard')).toBeOnTheScreen();
    });

    it('says when there is nothing to restore', async () => {
        await renderPaywall();

        await pressButton('Restore purchases');

        expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
    });

    it('schedules a downgrade for the next renewal', async () => {
        const { app } = await renderPaywall({
            user: buildUser({ tier: 'voice', subscription }),
            reason: 'manage',
        });
        acceptPurchases(app.server, 'voice');
        await pressControl('radio', /^Standard/);

        await pressButton('Switch to Standard');

        expect(await screen.findByText('Your change is booked')).toBeOnTheScreen();
    });

    it('sends a cancellation to the store', async () => {
        await renderPaywall({ user: buildUser({ tier: 'standard', subscription }), reason: 'manage' });
        await pressControl('radio', /^Free/);

        await pressButton('Cancel in Google Play');

        expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
    });

    it('warns about a failed payment during the grace period', async () => {
        const user = buildUser({
            tier: 'standard',
            subscription: { ...subscription, isInGracePeriod: true },
        });

        await renderPaywall({ user, reason: 'manage' });

        expect(await screen.findByText("Your last payment didn't go through")).toBeOnTheScreen();
    });
});

describe('voice setup', () => {
    function renderVoiceSetup(options: Parameters<typeof renderApp>[0] = {}) {
        return renderApp({ url: '/voice', user: buildUser({ tier: 'voice' }), ...options });
    }

    async function startRecording(durationSeconds: number): Promise<void> {
        await pressButton('Start recording');
        nativeAudio.recorders.at(-1).durationMillis = durationSeconds * 1000;
    }

    async function recordSample(durationSeconds: number): Promise<void> {
        await startRecording(durationSeconds);
        await pressButton('Stop recording');
    }

    async function submitSample(): Promise<void> {
        await recordSample(32);
        await pressControl('checkbox', /This is my own voice/);
        await pressButton('Submit');
    }

    it.each([
        [24.9, true],
        [25, false],
    ])('after %d seconds, Submit has disabled = %s', async (durationSeconds, disabled) => {
        await renderVoiceSetup();

        await recordSample(durationSeconds);

        expect(screen.getByRole('button', { name: 'Submit', disabled })).toBeOnTheScreen();
    });

    it('stops by itself at 45 seconds', async () => {
        await renderVoiceSetup();

        await startRecording(45);

        expect(await screen.findByRole('button', { name: 'Submit' })).toBeEnabled();
    });

    it('plays the recording back', async () => {
        await renderVoiceSetup();
        await recordSample(32);

        await pressButton('Listen');

        expect(nativeAudio.players.at(-1)).toMatchObject({
            playing: true,
            source: { uri: nativeAudio.recorders.at(-1).uri },
        });
    });

    it('explains a denied microphone permission', async () => {
        await renderVoiceSetup();
        nativeAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

        await pressButton('Start recording');

        expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    });

    it('keeps a recording that was interrupted', async () => {
        await renderVoiceSetup();
        await startRecording(28);

        await setAppState('background');

        expect(screen.getByText('The recording was interrupted')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
    });

    it('asks before a recording is discarded', async () => {
        await renderVoiceSetup();
        await recordSample(32);

        await pressButton('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('uploads nothing without consent to the cloning', async () => {
        const app = await renderVoiceSetup();
        await recordSample(32);

        await pressButton('Submit');

        expect(screen.getByText('Check this box before you submit.')).toBeOnTheScreen();
        expect(app.server.getRequests('POST /media')).toEqual([]);
    });

    it('uploads nothing when the AI service is declined', async () => {
        const app = await renderVoiceSetup({ user: buildUser({ tier: 'voice', hasAiConsent: false }) });
        await submitSample();

        await pressButton('Not now');

        expect(app.server.getRequests('POST /media')).toEqual([]);
    });

    it('creates one voice when a lost response is followed by a second Submit', async () => {
        const app = await renderVoiceSetup();
        app.server.failNextRequest('POST /voices', 'lost_response');
        await submitSample();
        await screen.findByText(/We can't reach Dayleaf/);

        await pressButton('Submit');

        await screen.findByText('Learning your voice');
        expect(
            Object.values(app.server.getData().voices).filter(({ kind }) => kind === 'cloned'),
        ).toHaveLength(1);
    });

    it.each([
        ['ready', 'Your voice is ready'],
        ['failed', "Let's record it again"],
    ] as const)('shows the state %s after a push event', async (state, expectedTitle) => {
        const voice = buildClonedVoice({ state: 'processing' });
        const app = await renderVoiceSetup({ voices: [voice] });

        await app.pushRecords({ voices: [{ ...voice, state }] });

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    it('applies a ready voice to everything in one tap', async () => {
        const voice = buildClonedVoice();
        const app = await renderVoiceSetup({ voices: [voice] });

        await pressButton('Use it for everything');

        expect(app.server.getUser().defaultVoiceId).toBe(voice.id);
    });

    it('replaces a ready voice with a new recording', async () => {
        await renderVoiceSetup({ voices: [buildClonedVoice()] });
        await pressButton('Record again');

        await submitSample();

        expect(await screen.findByText('Learning your voice')).toBeOnTheScreen();
    });

    it('deletes a voice after the subscription has lapsed', async () => {
        const voice = buildClonedVoice();
        const app = await renderVoiceSetup({ user: buildUser(), voices: [voice] });
        await pressButton('Delete my voice');

        await pressButton('Delete');

        expect(app.server.getData().voices[voice.id]).toBeUndefined();
    });

    it('unlocks the recorder after an upgrade', async () => {
        const app = await renderVoiceSetup({ user: buildUser({ tier: 'standard', subscription }) });
        acceptPurchases(app.server, 'voice');
        await pressButton('See the Voice plan');
        await pressButton('Upgrade to Voice');

        await pressButton('Continue');

        expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
    });
});
