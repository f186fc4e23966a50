import { omit } from 'es-toolkit/object';

import type { PlanDayRef } from '@/domain/plan/planDays';
import { getProgressKey } from '@/domain/player/playerProgress';
import type { Activity } from '@/domain/records';
import { usePersistedStore } from '@/hooks/usePersistedStore';
import { playerProgressStore } from '@/stores/playerStore';

import { usePlanActions } from './usePlanDays';

/** Returns a function that clears the progress of `day`, with the steps and timers that this phone stores. */
export function useResetPlanDay(day: PlanDayRef, activities: Activity[]): () => Promise<void> {
    const { resetPlanDay } = usePlanActions();
    const progressStore = usePersistedStore(playerProgressStore);

    return async () => {
        await resetPlanDay(day);
        const progressKeys = activities.map(({ id }) => getProgressKey(day.profileId, id));
        progressStore.setState(({ progressByKey }) => ({ progressByKey: omit(progressByKey, progressKeys) }));
    };
}
