import type { Activity } from '@/domain/records';

interface PlanSummary {
    totalCount: number;
    completedCount: number;
    currentActivity: Activity | undefined;
    nextActivity: Activity | undefined;
}

/** A canceled activity is not counted, and is never the current or the next one. */
export function summarizePlan(activities: Activity[]): PlanSummary {
    const countedActivities = activities.filter(({ isCanceled }) => !isCanceled);
    const remainingActivities = countedActivities.filter(({ completedAt }) => completedAt === null);
    return {
        totalCount: countedActivities.length,
        completedCount: countedActivities.length - remainingActivities.length,
        currentActivity: remainingActivities[0],
        nextActivity: remainingActivities[1],
    };
}
