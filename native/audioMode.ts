import { setAudioModeAsync } from 'expo-audio';

/** Plays through the speaker, also with the iOS silent switch on. Call it after every recording. */
export function enablePlaybackMode(): Promise<void> {
    return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
}

/** iOS refuses to record in any other mode. */
export function enableRecordingMode(): Promise<void> {
    return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
}
