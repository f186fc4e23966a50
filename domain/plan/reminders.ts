import { parseISO } from 'date-fns/parseISO';
import { sortBy } from 'es-toolkit/array';

import { toPlanDate, type PlanDayRef } from '@/domain/plan/planDays';
import type { PlanDay } from '@/domain/records';

/** iOS keeps only 64 scheduled notifications per app. */
const REMINDER_MAX_COUNT = 60;

/** Holds no name or title, because a reminder is shown on the lock screen. */
export interface Reminder extends PlanDayRef {
    /** Milliseconds since the epoch. */
    timestamp: number;
}

function listDayReminders({ profileId, date, activities }: PlanDay): Reminder[] {
    return activities
        .filter(({ time, completedAt, isCanceled }) => time !== null && completedAt === null && !isCanceled)
        .map(({ time }) => ({ profileId, date, timestamp: parseISO(`${date}T${time}`).getTime() }));
}

/** Returns the nearest reminders after `now` for the unfinished, timed activities of `profileIds`. */
export function listReminders(planDays: PlanDay[], profileIds: string[], now: Date): Reminder[] {
    const today = toPlanDate(now);
    const reminders = planDays
        .filter(({ profileId, date }) => date >= today && profileIds.includes(profileId))
        .flatMap(listDayReminders)
        .filter(({ timestamp }) => timestamp > now.getTime());
    return sortBy(reminders, ['timestamp']).slice(0, REMINDER_MAX_COUNT);
}
