import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingMs, toggleTimer, UNSTARTED_TIMER } from '@/domain/player/visualTimer';
import { useSpeakText } from '@/hooks/player/useNarration';
import { usePlayback, useProgress } from '@/hooks/player/usePlayback';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { playLightHaptic } from '@/native/haptics';

const TICK_INTERVAL_MS = 250;

export interface VisualTimerOptions {
    progressKey: string;
    timerId: string;
    durationSeconds: number;
}

interface VisualTimerState {
    status: 'paused' | 'running' | 'finished';
    remainingMs: number;
    handlePress: () => void;
}

export function useVisualTimer({
    progressKey,
    timerId,
    durationSeconds,
}: VisualTimerOptions): VisualTimerState {
    const { t } = useTranslation();
    const { settings } = usePlayback();
    const speakText = useSpeakText();
    const [{ timers }, setProgress] = useProgress(progressKey);
    const timer = timers[timerId] ?? UNSTARTED_TIMER;
    const durationMs = durationSeconds * 1000;
    const endTime = timer.startedAt === null ? 0 : timer.startedAt + durationMs - timer.elapsedMs;
    const remainingMs = getRemainingMs(timer, durationMs, useCurrentTime(TICK_INTERVAL_MS, endTime));
    const isFinished = remainingMs === 0;
    const unfinishedStatus = timer.startedAt === null ? 'paused' : 'running';

    const announceEnd = useEffectEvent(() => {
        playLightHaptic();
        if (settings.narrationMode === 'automatic') speakText(t('player.timer.finishedSpeech'));
    });

    const wasFinishedRef = useRef(isFinished);
    useEffect(() => {
        if (isFinished && !wasFinishedRef.current) announceEnd();
        wasFinishedRef.current = isFinished;
    }, [isFinished]);

    return {
        status: isFinished ? 'finished' : unfinishedStatus,
        remainingMs,
        handlePress: () =>
            setProgress({ timers: { ...timers, [timerId]: toggleTimer(timer, durationMs, Date.now()) } }),
    };
}
