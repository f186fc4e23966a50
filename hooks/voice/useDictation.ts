import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getErrorCode, type AppErrorCode } from '@/domain/errors';
import { useEnsureAiConsent } from '@/hooks/account/useAiConsent';
import { useConnection } from '@/hooks/sync/useSyncStatus';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useFileTransfer } from '@/hooks/useServices';

import { useRecorder, type Recorder } from './useRecorder';

const DICTATION_MAX_SECONDS = 120;

export interface Dictation {
    recorder: Recorder;
    isTranscribing: boolean;
    notice: 'offline' | 'recordingFailed' | 'noSpeech' | null;
    /** Why the transcription failed. `retryTranscription` sends the same recording again. */
    errorCode: AppErrorCode | null;
    startDictation: () => void;
    retryTranscription: () => void;
}

export function useDictation(onTranscript: (text: string) => void): Dictation {
    const { uploadFile } = useFileTransfer();
    const ensureAiConsent = useEnsureAiConsent();
    const showError = useShowError();
    const isOffline = useConnection() === 'offline';
    const isFocused = useIsFocused();
    const [wasStartedOffline, setWasStartedOffline] = useState(false);

    const transcription = useMutation({
        mutationFn: async (uri: string) =>
            (await uploadFile<{ text: string }>('/transcriptions', uri)).text.trim(),
        onSuccess: (text) => onTranscript(text),
    });
    const recorder = useRecorder({
        maxSeconds: DICTATION_MAX_SECONDS,
        onFinish: ({ uri }) => transcription.mutate(uri),
    });

    // A tab stays mounted behind other screens, where the microphone must not stay on.
    useEffect(() => {
        if (!isFocused) void recorder.stopRecording();
    }, [isFocused, recorder]);

    async function startDictation(): Promise<void> {
        transcription.reset();
        setWasStartedOffline(isOffline);
        if (!isOffline && (await ensureAiConsent())) await recorder.startRecording();
    }

    function getNotice(): Dictation['notice'] {
        if (wasStartedOffline && isOffline) return 'offline';
        if (recorder.status === 'failed') return 'recordingFailed';
        return transcription.data === '' ? 'noSpeech' : null;
    }

    return {
        recorder,
        isTranscribing: transcription.isPending,
        notice: getNotice(),
        errorCode: transcription.error && getErrorCode(transcription.error),
        startDictation: () => void startDictation().catch(showError),
        retryTranscription() {
            if (transcription.isError) transcription.mutate(transcription.variables);
        },
    };
}
