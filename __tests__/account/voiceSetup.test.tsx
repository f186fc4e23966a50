import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { acceptPurchases } from '@/__tests__/support/acceptPurchases';
import { setAppState } from '@/__tests__/support/device';
import { buildClonedVoice, buildSubscriber, buildUser } from '@/__tests__/support/factories';
import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { pressButton, pressControl } from '@/__tests__/support/pressControl';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
    deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

describe('voice setup', () => {
    function renderVoiceSetup(options: RenderAppOptions = {}) {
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

    it('keeps the audio session active when it pauses playback to record', async () => {
        await renderVoiceSetup();

        await startRecording(1);

        expect(nativeAudio.players.at(-1).keepAudioSessionActive).toBe(true);
    });

    it('keeps the screen awake while it records', async () => {
        await renderVoiceSetup();
        jest.mocked(activateKeepAwakeAsync).mockClear();

        await startRecording(1);

        expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    });

    it('lets the screen sleep after the recording', async () => {
        await renderVoiceSetup();
        jest.mocked(deactivateKeepAwake).mockClear();

        await recordSample(32);

        expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
    });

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
        await screen.findByText(/We can’t reach Dayleaf/);

        await pressButton('Submit');

        await screen.findByText('Learning your voice');
        expect(
            Object.values(app.server.getData().voices).filter(({ kind }) => kind === 'cloned'),
        ).toHaveLength(1);
    });

    it.each([
        ['ready', 'Your voice is ready'],
        ['failed', 'Let’s record it again'],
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
        const app = await renderVoiceSetup({ user: buildSubscriber('standard') });
        acceptPurchases(app.server, 'voice');
        await pressButton('See the Voice plan');
        await pressButton('Upgrade to Voice');

        await pressButton('Continue');

        expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
    });
});
