import { compact, dropRight, takeRightWhile } from 'es-toolkit/array';

import type { Activity, PlayerSettings } from '@/domain/records';

/** What the person sees of an activity or a choice option. */
export type ActivityLabel = Pick<Activity, 'title' | 'imageKey'>;

export type RowStatus = 'finished' | 'skipped' | 'canceled' | 'next' | 'later';

export interface DayRow {
    activity: Activity;
    status: RowStatus;
}

export interface PlayerDay {
    /** Null when the day is finished or empty. */
    currentActivity: Activity | null;
    /** Excludes the rows that `removedActivities` shows. */
    earlierRows: DayRow[];
    laterRows: DayRow[];
    /** What would have happened now, had it not been canceled or replaced. */
    removedActivities: ActivityLabel[];
}

/** Returns the chosen option of a choice activity, else the activity itself. */
export function getActivityLabel(activity: Activity): ActivityLabel {
    return activity.choiceOptions.find(({ id }) => id === activity.chosenOptionId) ?? activity;
}

export function isAwaitingChoice(activity: Activity): boolean {
    return activity.choiceOptions.length > 0 && getActivityLabel(activity) === activity;
}

/** A replacement keeps the id of the activity that it replaces, and must not continue its timer. */
export function getActivityTimerId({ id, replacedActivity }: Activity): string {
    return replacedActivity ? `${id}/${replacedActivity.title}` : id;
}

function getRowStatus({ completedAt, isSkipped, isCanceled }: Activity, isNext: boolean): RowStatus {
    if (completedAt !== null) return isSkipped ? 'skipped' : 'finished';
    if (isCanceled) return 'canceled';
    return isNext ? 'next' : 'later';
}

export function getPlayerDay(activities: Activity[], visibility: PlayerSettings['dayVisibility']): PlayerDay {
    const currentActivity = activities.find(({ state }) => state === 'current') ?? null;
    const currentIndex = currentActivity ? activities.indexOf(currentActivity) : activities.length;
    const nextIndex = activities.findIndex(({ state, isCanceled }) => state === 'locked' && !isCanceled);
    const rows = activities.map((activity, index) => ({
        activity,
        status: getRowStatus(activity, index === nextIndex),
    }));
    const earlierRows = rows.slice(0, currentIndex);
    const endIndex = { now: 0, now_and_next: nextIndex + 1, all: rows.length }[visibility];
    const canceledRows = takeRightWhile(earlierRows, ({ status }) => status === 'canceled');
    return {
        currentActivity,
        earlierRows: visibility === 'all' ? dropRight(earlierRows, canceledRows.length) : [],
        laterRows: rows.slice(currentIndex + 1, endIndex),
        removedActivities: compact([
            ...canceledRows.map(({ activity }) => activity),
            currentActivity?.replacedActivity,
        ]),
    };
}
