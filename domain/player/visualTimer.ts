import { z } from 'zod';

/** Holds clock readings and no countdown, so that it stays correct while the app is not running. */
export const timerSchema = z.object({
    /** The time that elapsed before `startedAt`. */
    elapsedMs: z.number(),
    /** Epoch milliseconds of the last start, or null while the timer is paused. */
    startedAt: z.number().nullable(),
});

export type Timer = z.infer<typeof timerSchema>;

export const UNSTARTED_TIMER: Timer = { elapsedMs: 0, startedAt: null };

function getElapsedMs({ elapsedMs, startedAt }: Timer, now: number): number {
    return startedAt === null ? elapsedMs : elapsedMs + Math.max(0, now - startedAt);
}

export function getRemainingMs(timer: Timer, durationMs: number, now: number): number {
    return Math.max(0, durationMs - getElapsedMs(timer, now));
}

export function pauseTimer(timer: Timer, now: number): Timer {
    return { elapsedMs: getElapsedMs(timer, now), startedAt: null };
}

/** Pauses a running timer, resumes a paused one and restarts a finished one. */
export function toggleTimer(timer: Timer, durationMs: number, now: number): Timer {
    if (getRemainingMs(timer, durationMs, now) === 0) return { elapsedMs: 0, startedAt: now };
    return timer.startedAt === null ? { ...timer, startedAt: now } : pauseTimer(timer, now);
}
