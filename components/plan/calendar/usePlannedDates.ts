import { usePlanDays } from '@/hooks/plan/usePlanDays';

/** Returns the dates on which `profileId` has at least one activity. */
export function usePlannedDates(profileId: string): string[] {
    return usePlanDays(profileId)
        .filter(({ activities }) => activities.length > 0)
        .map(({ date }) => date);
}
