import { lightFormat } from 'date-fns/lightFormat';

import type { Activity } from '@/domain/records';

/** Identifies a plan day before the server has given it an id. A `PlanDay` is one too. */
export interface PlanDayRef {
    profileId: string;
    date: string;
}

export function getPlanDayKey({ profileId, date }: PlanDayRef): string {
    return `${profileId}/${date}`;
}

/** Returns the device's local calendar date at `instant`, as `yyyy-MM-dd`. */
export function toPlanDate(instant: Date): string {
    return lightFormat(instant, 'yyyy-MM-dd');
}

/** Sets `order` and `state` from each activity's index in `activities` and its progress. */
export function deriveActivityStates(activities: Activity[]): Activity[] {
    const currentIndex = activities.findIndex(
        ({ completedAt, isCanceled }) => completedAt === null && !isCanceled,
    );

    function getState(activity: Activity, index: number): Activity['state'] {
        if (index === currentIndex) {
            return 'current';
        }
        const isAfterCurrent = currentIndex !== -1 && index > currentIndex;
        return isAfterCurrent && activity.completedAt === null ? 'locked' : 'done';
    }

    return activities.map((activity, index) => ({
        ...activity,
        order: index,
        state: getState(activity, index),
    }));
}
