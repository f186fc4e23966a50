import { useMutation } from '@tanstack/react-query';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useCallback } from 'react';

import { getErrorCode, type AppErrorCode } from '@/domain/errors';
import { useFileTransfer } from '@/hooks/useServices';
import { enablePlaybackMode } from '@/native/audioMode';

export interface VoiceSample {
    loadingVoiceId: string | null;
    playingVoiceId: string | null;
    errorCode: AppErrorCode | null;
    /** Stops any other sample, also one that is still loading. */
    playSample: (voiceId: string) => void;
    stopSample: () => void;
}

export function useVoiceSample(): VoiceSample {
    const { downloadTemporaryFile } = useFileTransfer();
    const player = useAudioPlayer();
    const { playing: isPlaying } = useAudioPlayerStatus(player);
    const { mutate, reset, variables, isPending, isSuccess, error } = useMutation({
        async mutationFn(voiceId: string) {
            await enablePlaybackMode();
            return downloadTemporaryFile(`/voices/${voiceId}/sample`);
        },
    });

    const stopSample = useCallback(() => {
        reset();
        player.pause();
    }, [reset, player]);

    function playSample(voiceId: string): void {
        player.pause();
        // A per-call callback runs only for the latest call, and not after `reset()` or an unmount.
        mutate(voiceId, {
            onSuccess(uri) {
                player.replace({ uri });
                player.play();
            },
        });
    }

    return {
        loadingVoiceId: isPending ? variables : null,
        playingVoiceId: isSuccess && isPlaying ? variables : null,
        errorCode: error && getErrorCode(error),
        playSample,
        stopSample,
    };
}
