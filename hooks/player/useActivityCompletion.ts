import type { PlanDayRef } from '@/domain/plan/planDays';
import { getProgressKey, updateProgress } from '@/domain/player/playerProgress';
import { usePlanActions, usePlanDay } from '@/hooks/plan/usePlanDays';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';
import { usePersistedStore } from '@/hooks/usePersistedStore';
import { playerProgressStore } from '@/stores/playerStore';

interface ActivityCompletion {
    completeActivity: (activityId: string, options?: { isSkipped: boolean }) => void;
    undoCompletion: (activityId: string) => void;
}

/** Records the person's Done in the plan. The step and the timers are kept, so that undo restores them. */
export function useActivityCompletion(dayRef: PlanDayRef): ActivityCompletion {
    const planActions = usePlanActions();
    const planDay = usePlanDay(dayRef.profileId, dayRef.date);
    const progressStore = usePersistedStore(playerProgressStore);
    const { updateSession } = usePlayerSessionActions();

    /** A creator can delete the activity while its routine is open. */
    function isPlanned(activityId: string): boolean {
        return planDay?.activities.some(({ id }) => id === activityId) ?? false;
    }

    function setFinished(activityId: string, isFinished: boolean): void {
        const key = getProgressKey(dayRef.profileId, activityId);
        progressStore.setState((state) => updateProgress(state, key, { isFinished }));
        updateSession({ undoableActivityId: isFinished ? activityId : null });
    }

    return {
        completeActivity(activityId, options) {
            setFinished(activityId, true);
            if (isPlanned(activityId)) void planActions.completeActivity(dayRef, activityId, options);
        },
        undoCompletion(activityId) {
            setFinished(activityId, false);
            if (isPlanned(activityId)) void planActions.reopenActivity(dayRef, activityId);
        },
    };
}
