import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';

import { pauseTimer, timerSchema } from '@/domain/player/visualTimer';

/** How far the person is in one activity, routine or story. */
export const progressSchema = z.object({
    /** An id and not an index, so that a new approval that reorders the pages skips no step. */
    pageId: z.string().nullable(),
    isFinished: z.boolean(),
    /** By page id or activity id. */
    timers: z.record(z.string(), timerSchema),
});

export type Progress = z.infer<typeof progressSchema>;

export interface ProgressState {
    progressByKey: Record<string, Progress>;
}

export const INITIAL_PROGRESS: Progress = { pageId: null, isFinished: false, timers: {} };

/** `subjectId` is an activity's id, or the id of a creation that is played outside a plan. */
export function getProgressKey(profileId: string, subjectId: string): string {
    return `${profileId}/${subjectId}`;
}

/** Keeps browsing a creation in My stories from moving the step of the same creation underneath. */
export function getMyStorySubjectId(creationId: string): string {
    return `my-stories/${creationId}`;
}

export function updateProgress(
    { progressByKey }: ProgressState,
    key: string,
    changes: Partial<Progress>,
): ProgressState {
    return {
        progressByKey: {
            ...progressByKey,
            [key]: { ...INITIAL_PROGRESS, ...progressByKey[key], ...changes },
        },
    };
}

/** Resets finished progress, so that opening it again begins at the first page. */
export function resetFinishedProgress(state: ProgressState, key: string): ProgressState {
    return state.progressByKey[key]?.isFinished ? updateProgress(state, key, INITIAL_PROGRESS) : state;
}

export function pauseAllTimers({ progressByKey }: ProgressState, now: number): ProgressState {
    return {
        progressByKey: mapValues(progressByKey, (progress) => ({
            ...progress,
            timers: mapValues(progress.timers, (timer) => pauseTimer(timer, now)),
        })),
    };
}
