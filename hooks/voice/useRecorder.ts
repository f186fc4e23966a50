import { noop } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';
import { RecordingPresets, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/hooks/useServices';
import { enablePlaybackMode, enableRecordingMode } from '@/native/audioMode';
import { requestPermission } from '@/native/permissions';

const RECORDING_OPTIONS: RecordingOptions = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    isMeteringEnabled: true,
};
const KEEP_AWAKE_TAG = 'recording';
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;
const INITIAL_PROGRESS = { durationSeconds: 0, level: 0 };

export interface Recording {
    uri: string;
    durationSeconds: number;
    /** True when a call, or the app moving to the background, ended the recording. */
    wasInterrupted: boolean;
}

interface RecorderOptions {
    /** The recording stops by itself at this duration. */
    maxSeconds: number;
    onFinish: (recording: Recording) => void;
}

export interface Recorder {
    status: 'idle' | 'starting' | 'recording' | 'denied' | 'failed';
    durationSeconds: number;
    /** The input level, from 0 to 1. */
    level: number;
    startRecording: () => Promise<void>;
    stopRecording: () => Promise<void>;
    /** Stops without calling `onFinish`. */
    cancelRecording: () => Promise<void>;
}

/** Records from the microphone. No function rejects: a failure sets `status`. */
export function useRecorder({ maxSeconds, onFinish }: RecorderOptions): Recorder {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    const { crashReporter } = useAdapters();
    const [status, setStatus] = useState<Recorder['status']>('idle');
    const [progress, setProgress] = useState(INITIAL_PROGRESS);
    // Updated synchronously, unlike `status`, so that two calls in one frame start or stop only once.
    const phaseRef = useRef<'idle' | 'busy' | 'recording'>('idle');

    function resetRecorder(nextStatus: Recorder['status']): void {
        // iOS plays through the earpiece until the recording mode is left.
        enablePlaybackMode().catch(crashReporter.recordError);
        phaseRef.current = 'idle';
        setStatus(nextStatus);
        setProgress(INITIAL_PROGRESS);
    }

    async function startRecording(): Promise<void> {
        if (phaseRef.current !== 'idle') return;
        phaseRef.current = 'busy';
        setStatus('starting');
        try {
            if (!(await requestPermission('microphone'))) return resetRecorder('denied');
            await enableRecordingMode();
            // Without the options, iOS overwrites the previous recording's file.
            await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
            recorder.record();
            phaseRef.current = 'recording';
            setStatus('recording');
        } catch {
            resetRecorder('failed');
        }
    }

    async function endRecording(reason: 'stopped' | 'interrupted' | 'canceled'): Promise<void> {
        if (phaseRef.current !== 'recording') return;
        phaseRef.current = 'busy';
        try {
            // `stop()` resets the duration.
            const durationSeconds = Math.min(recorder.getStatus().durationMillis / 1000, maxSeconds);
            await recorder.stop();
            const { uri } = recorder;
            resetRecorder(uri ? 'idle' : 'failed');
            if (uri && reason !== 'canceled') {
                onFinish({ uri, durationSeconds, wasInterrupted: reason === 'interrupted' });
            }
        } catch {
            resetRecorder('failed');
        }
    }

    const pollRecorder = useEffectEvent(() => {
        const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        const durationSeconds = durationMillis / 1000;
        // The system pauses the recorder during a call, and sends no event.
        if (!isRecording) void endRecording('interrupted');
        else if (durationSeconds >= maxSeconds) void endRecording('stopped');
        else setProgress({ durationSeconds, level: clamp(1 - metering / SILENCE_DECIBELS, 0, 1) });
    });
    const endRecordingFromEffect = useEffectEvent(endRecording);

    useEffect(() => {
        if (status !== 'recording') return undefined;
        // A screen timeout can be as short as 30 seconds, and locking the phone ends the recording.
        activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
        const interval = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'background') void endRecordingFromEffect('interrupted');
        });
        return () => {
            deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
            clearInterval(interval);
            subscription.remove();
        };
    }, [status]);

    // A layout effect is cleaned up before expo-audio releases `recorder`.
    useLayoutEffect(() => () => void endRecordingFromEffect('canceled'), []);

    return {
        status,
        ...progress,
        startRecording,
        stopRecording: () => endRecording('stopped'),
        cancelRecording: () => endRecording('canceled'),
    };
}
