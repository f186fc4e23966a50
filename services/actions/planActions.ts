import { randomUUID } from 'expo-crypto';

import type { PlanDayRef } from '@/domain/plan/planDays';
import type { ActivityContent } from '@/domain/records';
import type { WriteQueue } from '@/services/writeQueue';

export interface PlanActions {
    /** A new `activityId` appends an activity. An omitted optional field keeps its value, and null clears it. */
    saveActivity: (day: PlanDayRef, activityId: string, content: ActivityContent) => Promise<void>;
    deleteActivity: (day: PlanDayRef, activityId: string) => Promise<void>;
    completeActivity: (
        day: PlanDayRef,
        activityId: string,
        options?: { isSkipped: boolean },
    ) => Promise<void>;
    reopenActivity: (day: PlanDayRef, activityId: string) => Promise<void>;
    chooseOption: (day: PlanDayRef, activityId: string, optionId: string | null) => Promise<void>;
    reorderActivities: (day: PlanDayRef, activityIds: string[]) => Promise<void>;
    resetPlanDay: (day: PlanDayRef) => Promise<void>;
    /** Appends copies of `activities` to `day`, with new ids and no progress. */
    copyActivities: (
        day: PlanDayRef,
        activities: ActivityContent[],
        replacedActivityIds: string[],
    ) => Promise<void>;
}

export function createPlanActions({ enqueueWrite }: WriteQueue): PlanActions {
    return {
        saveActivity: ({ profileId, date }, activityId, content) =>
            enqueueWrite({ type: 'saveActivity', profileId, date, activityId, content }),
        deleteActivity: ({ profileId, date }, activityId) =>
            enqueueWrite({ type: 'deleteActivity', profileId, date, activityId }),
        completeActivity({ profileId, date }, activityId, options) {
            const body = { completedAt: new Date().toISOString(), ...options };
            return enqueueWrite({ type: 'setActivityCompletion', profileId, date, activityId, body });
        },
        reopenActivity: ({ profileId, date }, activityId) =>
            enqueueWrite({
                type: 'setActivityCompletion',
                profileId,
                date,
                activityId,
                body: { completedAt: null },
            }),
        chooseOption: ({ profileId, date }, activityId, chosenOptionId) =>
            enqueueWrite({
                type: 'setActivityChoice',
                profileId,
                date,
                activityId,
                body: { chosenOptionId },
            }),
        reorderActivities: ({ profileId, date }, activityIds) =>
            enqueueWrite({ type: 'reorderActivities', profileId, date, body: { activityIds } }),
        resetPlanDay: ({ profileId, date }) => enqueueWrite({ type: 'resetPlanDay', profileId, date }),
        copyActivities({ profileId, date }, sourceActivities, replacedActivityIds) {
            const activities = sourceActivities.map((activity) => ({ ...activity, id: randomUUID() }));
            return enqueueWrite({
                type: 'addActivities',
                profileId,
                date,
                body: { activities, replacedActivityIds },
            });
        },
    };
}
