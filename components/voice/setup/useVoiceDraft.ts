import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import limits from '@/generated/limits.json';
import { useRecorder, type Recorder, type Recording } from '@/hooks/voice/useRecorder';

export interface VoiceDraft {
    recorder: Recorder;
    /** The last finished recording. Null before the first, and while another is being made. */
    recording: (Recording & { voiceId: string }) | null;
    isPlaying: boolean;
    startRecording: () => Promise<void>;
    togglePlayback: () => void;
}

export function useVoiceDraft(): VoiceDraft {
    const [recording, setRecording] = useState<VoiceDraft['recording']>(null);
    // By default iOS deactivates the audio session 100 ms after `pause`, which stops a new recording.
    const player = useAudioPlayer(null, { keepAudioSessionActive: true });
    const { playing: isPlaying } = useAudioPlayerStatus(player);
    const recorder = useRecorder({
        maxSeconds: limits.voiceSampleMaxSeconds,
        onFinish: (finishedRecording) => setRecording({ ...finishedRecording, voiceId: randomUUID() }),
    });

    return {
        recorder,
        recording: recorder.status === 'recording' ? null : recording,
        isPlaying,
        startRecording() {
            player.pause();
            return recorder.startRecording();
        },
        togglePlayback() {
            if (isPlaying || !recording) {
                player.pause();
            } else {
                player.replace({ uri: recording.uri });
                player.play();
            }
        },
    };
}
