import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { speak, stop as stopSpeech } from 'expo-speech';

/** expo-audio reports no error for a file that it cannot decode; the file only never loads. */
const AUDIO_LOAD_TIMEOUT_MS = 4000;

export interface Narration {
    text: string;
    /** A recording of `text`. Device speech reads `text` when it is null or cannot be played. */
    audioUri: string | null;
    rate: number;
}

function waitForStatus(player: AudioPlayer, flag: 'isLoaded' | 'didJustFinish'): Promise<void> {
    return new Promise((resolve) => {
        player.addListener('playbackStatusUpdate', (status) => {
            if (status[flag]) resolve();
        });
    });
}

async function playAudio(uri: string, rate: number, signal: AbortSignal): Promise<void> {
    // Deactivating the iOS audio session would cut off the device speech that follows.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    signal.addEventListener('abort', () => {
        player.pause();
        // On Android, only `remove` drops the module's reference to the player.
        player.remove();
        player.release();
    });
    if (!player.isLoaded) await withTimeout(() => waitForStatus(player, 'isLoaded'), AUDIO_LOAD_TIMEOUT_MS);
    if (signal.aborted) return;
    player.setPlaybackRate(rate, 'high');
    player.play();
    await waitForStatus(player, 'didJustFinish');
}

async function speakText(text: string, rate: number, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    signal.addEventListener('abort', () => {
        stopSpeech().catch(noop);
    });
    await new Promise<void>((resolve, reject) => {
        speak(text, { rate, onDone: () => resolve(), onStopped: () => resolve(), onError: reject });
    });
}

/**
 * Resolves when the narration has ended or failed, and never rejects, because the text is on screen too.
 * Aborting `signal` stops it and releases its player, so abort it after the end as well.
 */
export function playNarration({ text, audioUri, rate }: Narration, signal: AbortSignal): Promise<void> {
    const speakOnDevice = (): Promise<void> => speakText(text, rate, signal);
    const playback = audioUri ? playAudio(audioUri, rate, signal).catch(speakOnDevice) : speakOnDevice();
    return playback.catch(noop);
}
