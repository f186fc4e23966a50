import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderChat, renderEditor } from '@/__tests__/create/renderCreateScreens';
import { acceptPurchases } from '@/__tests__/support/acceptPurchases';
import { buildDraftCreation, buildSubscriber, buildUser } from '@/__tests__/support/factories';
import { pressButton, pressControl } from '@/__tests__/support/pressControl';
import { renderApp, type TestApp } from '@/__tests__/support/renderApp';
import type { FakeBillingMode } from '@/dev/adapters/fakeBilling';
import type { User } from '@/domain/records';

describe('the Paywall', () => {
    async function renderPaywall({
        user,
        mode = 'succeed',
    }: { user?: User; mode?: FakeBillingMode } = {}): Promise<TestApp> {
        const app = await renderApp({ url: '/settings', user: user ?? buildUser() });
        acceptPurchases(app.server, 'standard');
        app.adapters.billing.setMode(mode);
        await pressButton(/^Subscription/);
        if (mode !== 'no_offers' && mode !== 'no_response') await screen.findByText('$9.99 / month');
        return app;
    }

    async function renderInterruptedGeneration(): Promise<TestApp> {
        const app = await renderChat(buildDraftCreation(), { user: buildUser({ freeCreationsUsed: 5 }) });
        acceptPurchases(app.server, 'standard');
        await pressButton('Generate');
        await screen.findByText('$9.99 / month');
        return app;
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
        const app = await renderPaywall({ mode: 'no_offers' });
        await screen.findByText('Plans aren’t available right now');
        app.adapters.billing.setMode('succeed');

        await pressButton('Retry');

        expect(await screen.findByText('$9.99 / month')).toBeOnTheScreen();
    });

    it.each(['Continue', 'Close'])(
        'continues the interrupted action after a purchase and %s',
        async (label) => {
            await renderInterruptedGeneration();
            await pressButton('Subscribe to Standard');
            await screen.findByText('Welcome to Standard');

            await pressButton(label);

            expect(await screen.findByText('Drawing the pictures')).toBeOnTheScreen();
        },
    );

    it('drops the interrupted action when the user stays on Free', async () => {
        const app = await renderInterruptedGeneration();
        await pressControl('radio', /^Free/);

        await pressButton('Continue with Free');

        expect(screen.queryByText('Restore purchases')).toBeNull();
        expect(app.server.getRequests('POST /creations/{id}/generate')).toEqual([]);
    });

    it('drops an action that needs Voice after a purchase of Standard', async () => {
        const app = await renderEditor();
        acceptPurchases(app.server, 'standard');
        await pressButton(/^Voice:/);
        await pressButton(/^Your voice/);
        fireEvent.press(
            within(screen.getByLabelText('Upgrade to use your own voice')).getByRole('button', {
                name: 'See plans',
            }),
        );
        await screen.findByText('$9.99 / month');

        await pressControl('radio', /^Standard/);
        await pressButton('Subscribe to Standard');
        await pressButton('Continue');

        expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
    });

    it.each([
        ['cancel', 'Purchase canceled'],
        ['fail', 'That didn’t go through'],
        ['stay_pending', 'Waiting for the store'],
    ] as const)('keeps the tier and explains a purchase in mode %s', async (mode, expectedTitle) => {
        const app = await renderPaywall({ mode });

        await pressButton('Subscribe to Standard');

        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
        expect(app.server.getUser().tier).toBe('free');
    });

    it('starts one purchase for a double tap', async () => {
        const app = await renderPaywall();
        const purchase = jest.spyOn(app.adapters.billing, 'purchase');
        const button = await screen.findByRole('button', { name: 'Subscribe to Standard', disabled: false });

        fireEvent.press(button);
        fireEvent.press(button);
        await screen.findByText('Welcome to Standard');

        expect(purchase).toHaveBeenCalledTimes(1);
    });

    it('records a paid purchase on Retry without a second checkout', async () => {
        const app = await renderPaywall();
        const purchase = jest.spyOn(app.adapters.billing, 'purchase');
        app.server.failNextRequest('POST /billing/purchases', 'network');
        await pressButton('Subscribe to Standard');

        await pressButton('Retry');

        expect(await screen.findByText('Welcome to Standard')).toBeOnTheScreen();
        expect(purchase).toHaveBeenCalledTimes(1);
    });

    it('explains a purchase that the server rejects', async () => {
        const app = await renderPaywall();
        app.server.failNextRequest('POST /billing/purchases', { status: 422, code: 'invalid_purchase' });

        await pressButton('Subscribe to Standard');

        expect(await screen.findByText('The store couldn’t confirm this purchase.')).toBeOnTheScreen();
    });

    it('restores a subscription from the store', async () => {
        const app = await renderPaywall();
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
        const app = await renderPaywall({ user: buildSubscriber('voice') });
        acceptPurchases(app.server, 'voice');
        await pressControl('radio', /^Standard/);

        await pressButton('Switch to Standard');

        expect(await screen.findByText('Your change is booked')).toBeOnTheScreen();
    });

    it('sends a cancellation to the store', async () => {
        await renderPaywall({ user: buildSubscriber('standard') });
        await pressControl('radio', /^Free/);

        await pressButton('Cancel in Google Play');

        expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
    });

    it('warns about a failed payment during the grace period', async () => {
        const user = buildSubscriber('standard', { isInGracePeriod: true });

        await renderPaywall({ user });

        expect(await screen.findByText('Your last payment didn’t go through')).toBeOnTheScreen();
    });
});
