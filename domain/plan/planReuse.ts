import { partition, sortBy, uniqBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { DAYS_PER_WEEK, getWeekday, listDates } from '@/domain/plan/planDates';
import type { Activity, ActivityContent, PlanDay } from '@/domain/records';

export const REPEAT_WEEK_MAX_COUNT = 8;

export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

const RECENT_ACTIVITY_MAX_COUNT = 12;

export interface RepeatRule {
    /** 0 for Sunday to 6 for Saturday. */
    weekdays: number[];
    weekCount: number;
}

/** Returns the dates that receive a copy. The weeks start at `sourceDate`, or at `today` if that is later. */
export function listRepeatDates(
    sourceDate: string,
    today: string,
    { weekdays, weekCount }: RepeatRule,
): string[] {
    const firstDate = sourceDate > today ? sourceDate : today;
    return listDates(firstDate, weekCount * DAYS_PER_WEEK).filter(
        (date) => date !== sourceDate && weekdays.includes(getWeekday(date)),
    );
}

/** Leaves out what belongs to one day only: progress, a cancellation and a change of plan. */
export function getReusableContent(activity: Activity): ActivityContent {
    return pick(activity, ['title', 'creationId', 'imageKey', 'time', 'timerSeconds', 'choiceOptions']);
}

/**
 * Returns one activity per title, from the days before `date` (latest first) and then from the others.
 * Titles that `date` already has come last. `planDays` must be sorted by date.
 */
export function listRecentActivities(planDays: PlanDay[], date: string): Activity[] {
    const getTitleKey = ({ title }: Activity): string => title.toLowerCase();
    const [earlierDays, otherDays] = partition(planDays, (planDay) => planDay.date < date);
    const activities = [...earlierDays.reverse(), ...otherDays].flatMap((planDay) => planDay.activities);
    const plannedTitleKeys = new Set(
        planDays.find((planDay) => planDay.date === date)?.activities.map(getTitleKey),
    );
    return sortBy(uniqBy(activities, getTitleKey), [
        (activity) => plannedTitleKeys.has(getTitleKey(activity)),
    ]).slice(0, RECENT_ACTIVITY_MAX_COUNT);
}
