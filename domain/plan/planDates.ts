import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math';
import { z } from 'zod';

import { toPlanDate } from '@/domain/plan/planDays';

export const DAYS_PER_WEEK = 7;

/** For a date that comes from a link. */
export function isPlanDate(value: unknown): value is string {
    return z.iso.date().safeParse(value).success;
}

export function shiftDate(date: string, dayCount: number): string {
    return toPlanDate(addDays(parseISO(date), dayCount));
}

/** Returns 1 when `date` is the day after `baseDate`, and -1 when it is the day before. */
export function getDayOffset(date: string, baseDate: string): number {
    return differenceInCalendarDays(parseISO(date), parseISO(baseDate));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
    return parseISO(date).getDay();
}

export function listDates(firstDate: string, dayCount: number): string[] {
    return range(dayCount).map((offset) => shiftDate(firstDate, offset));
}

/** Returns the first date of the week that contains `date` and starts on `firstWeekday` (0 for Sunday). */
function getWeekStart(date: string, firstWeekday: number): string {
    const indexInWeek = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return shiftDate(date, -indexInWeek);
}

export function listWeekDates(date: string, firstWeekday: number): string[] {
    return listDates(getWeekStart(date, firstWeekday), DAYS_PER_WEEK);
}
