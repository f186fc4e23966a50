import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import { getPlanDayKey } from '@/domain/plan/planDays';
import type { PlanDay } from '@/domain/records';
import { useAccountData } from '@/hooks/useAccountData';
import { useServices } from '@/hooks/useServices';
import type { PlanActions } from '@/services/actions/planActions';

/** Returns null for a date that was never planned. A plan day can also have no activities. */
export function usePlanDay(profileId: string | null | undefined, date: string): PlanDay | null {
    return useAccountData(({ planDays }) =>
        profileId ? (planDays[getPlanDayKey({ profileId, date })] ?? null) : null,
    );
}

/** Earliest first. */
export function usePlanDays(profileId: string | null | undefined): PlanDay[] {
    const planDays = useAccountData((data) =>
        Object.values(data.planDays).filter((planDay) => planDay.profileId === profileId),
    );
    return useMemo(() => sortBy(planDays, ['date']), [planDays]);
}

export function usePlanActions(): PlanActions {
    return useServices().planActions;
}
