import { getPlanDayKey, type PlanDayRef } from '@/domain/plan/planDays';
import { getProgressKey, updateProgress } from '@/domain/player/playerProgress';
import { usePlanActions } from '@/hooks/plan/usePlanDays';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';
import { useAccountData } from '@/hooks/useAccountData';
import { usePersistedStore } from '@/hooks/usePersistedStore';
import { playerProgressStore, type PlayerSession } from '@/stores/playerStore';

interface ActivityCompletion {
    completeActivity: (activityId: string, options?: { isSkipped: boolean }) => void;
    undoCompletion: (activityId: string) => void;
}

/** Records the person's Done in the plan. The step and the timers are kept, so that undo restores them. */
export function useActivityCompletion(dayRef: PlanDayRef): ActivityCompletion {
    const planActions = usePlanActions();
    const progressStore = usePersistedStore(playerProgressStore);
    const { updateSession } = usePlayerSessionActions();

    function setFinished(activityId: string, isFinished: boolean): void {
        const key = getProgressKey(dayRef.profileId, activityId);
        progressStore.setState((state) => updateProgress(state, key, { isFinished }));
        updateSession({ undoableActivityId: isFinished ? activityId : null });
    }

    return {
        completeActivity(activityId, options) {
            setFinished(activityId, true);
            void planActions.completeActivity(dayRef, activityId, options);
        },
        undoCompletion(activityId) {
            setFinished(activityId, false);
            void planActions.reopenActivity(dayRef, activityId);
        },
    };
}

/** False once a creator has deleted or replaced the activity whose routine or story is open. */
export function useIsOpenActivityPlanned({ target: { profileId }, openActivity }: PlayerSession): boolean {
    return useAccountData(({ planDays, creations }) => {
        if (!openActivity) return false;
        const { date, activityId, creationId } = openActivity;
        const activity = planDays[getPlanDayKey({ profileId, date })]?.activities.find(
            ({ id }) => id === activityId,
        );
        // Deleting the creation clears the link too, and that activity is still planned.
        return activity !== undefined && (activity.creationId === creationId || !(creationId in creations));
    });
}
