import { screen, waitFor } from '@testing-library/react-native';

import { actAndSettle, setAppState } from '@/__tests__/support/device';
import { buildClonedVoice, buildCreation, buildUser, STOCK_VOICES } from '@/__tests__/support/factories';
import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { enterText, pressButton, pressControl } from '@/__tests__/support/pressControl';
import type { RenderAppOptions } from '@/__tests__/support/renderApp';

import { renderChat, renderEditor } from './renderCreateScreens';

describe('dictation', () => {
    async function renderDictation() {
        const app = await renderChat();
        app.server.setHandler('POST /transcriptions', () => ({
            status: 200,
            body: { text: 'at the barber' },
        }));
        return app;
    }

    it('appends the transcript to the typed text', async () => {
        await renderDictation();
        await enterText('Message', 'A haircut');
        await pressButton('Dictate');

        await pressButton('Finish dictating');

        expect(await screen.findByDisplayValue('A haircut at the barber')).toBeOnTheScreen();
    });

    it.each([
        ['finishing', () => pressButton('Finish dictating')],
        ['canceling', () => pressButton('Cancel dictating')],
        ['backgrounding', () => setAppState('background')],
        ['leaving the tab', () => pressControl('tab', 'Home')],
        ['unmounting', () => actAndSettle(() => screen.unmount())],
    ])('restores the playback audio mode after %s', async (_description, endRecording) => {
        await renderDictation();
        await pressButton('Dictate');
        nativeAudio.setAudioModeAsync.mockClear();

        await endRecording();

        expect(nativeAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
            expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
        );
    });

    it.each([
        ['reaches the maximum duration', { durationMillis: 120_000 }],
        ['is paused by a call', { isRecording: false }],
    ])('transcribes a recording that %s', async (_description, recorderState) => {
        await renderDictation();
        await pressButton('Dictate');

        Object.assign(nativeAudio.recorders.at(-1), recorderState);

        expect(await screen.findByDisplayValue('at the barber')).toBeOnTheScreen();
    });

    it('uploads nothing when it is canceled', async () => {
        const app = await renderDictation();
        await pressButton('Dictate');

        await pressButton('Cancel dictating');

        expect(app.server.getRequests('POST /transcriptions')).toEqual([]);
    });

    it('retries a failed transcription with the same recording', async () => {
        const app = await renderDictation();
        app.server.failNextRequest('POST /transcriptions', 'unavailable');
        await pressButton('Dictate');
        await pressButton('Finish dictating');

        await pressButton('Retry');

        expect(await screen.findByDisplayValue('at the barber')).toBeOnTheScreen();
    });

    it('explains a denied microphone permission', async () => {
        await renderDictation();
        nativeAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

        await pressButton('Dictate');

        expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    });

    it('says that it needs a connection', async () => {
        await renderChat(undefined, { isOnline: false });

        await pressButton('Dictate');

        expect(screen.getByText('Dictation needs a connection. You can still type.')).toBeOnTheScreen();
    });
});

describe('the voice picker', () => {
    async function renderVoicePicker(options?: RenderAppOptions) {
        const app = await renderEditor(buildCreation({ voiceId: STOCK_VOICES[1].id }), options);
        await pressButton('Voice: Rowan');
        return app;
    }

    const clonedVoice = buildClonedVoice();

    it.each([
        ['Hazel', STOCK_VOICES[2].id],
        ['Your voice', clonedVoice.id],
        [/^Use the default voice/, null],
    ])('saves the choice of %s', async (name, expectedVoiceId) => {
        const app = await renderVoicePicker({ user: buildUser({ tier: 'voice' }), voices: [clonedVoice] });

        await pressControl('radio', name);

        expect(app.getStoredCreation().voiceId).toBe(expectedVoiceId);
    });

    it('plays one sample at a time', async () => {
        await renderVoicePicker();
        await pressButton('Play a sample of Hazel');

        await pressButton('Play a sample of Fern');

        expect(await screen.findByRole('button', { name: 'Stop the sample of Fern' })).toBeOnTheScreen();
        expect(nativeAudio.players.filter(({ playing }) => playing)).toHaveLength(1);
    });

    it('stops the sample when it closes', async () => {
        await renderVoicePicker();
        await pressButton('Play a sample of Hazel');
        await waitFor(() => expect(nativeAudio.players.at(-1).playing).toBe(true));

        await pressButton('Close');

        expect(nativeAudio.players.at(-1).playing).toBe(false);
    });

    it('tells the free tier that narration needs a subscription', async () => {
        await renderVoicePicker();

        expect(screen.getByText(/^Narration needs a subscription/)).toBeOnTheScreen();
    });

    it('locks a ready cloned voice on the standard tier', async () => {
        await renderVoicePicker({ user: buildUser({ tier: 'standard' }), voices: [clonedVoice] });

        await pressButton(/^Your voice/);

        expect(screen.getByText('Upgrade to use your own voice')).toBeOnTheScreen();
    });

    it('leads to Voice setup on the voice tier without a cloned voice', async () => {
        await renderVoicePicker({ user: buildUser({ tier: 'voice' }) });

        await pressButton(/^Your voice/);

        expect(await screen.findByText(/^Read this aloud/)).toBeOnTheScreen();
    });
});
