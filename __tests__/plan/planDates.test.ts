import { parseClockTime, toClockTime } from '@/domain/plan/clockTime';
import { getDayOffset, isPlanDate, listWeekDates, shiftDate } from '@/domain/plan/planDates';
import { listRepeatDates, SCHOOL_WEEKDAYS } from '@/domain/plan/planReuse';

/** In the tests' time zone, 6 April 2024 had 25 hours, and 8 September 2024 began at 01:00. */
const CONSECUTIVE_DATES = [
    ['the end of daylight saving', '2024-04-06', '2024-04-07'],
    ['the start of daylight saving', '2024-09-07', '2024-09-08'],
    ['a 23-hour day', '2024-09-08', '2024-09-09'],
    ['a year end', '2024-12-31', '2025-01-01'],
    ['a leap day', '2024-02-28', '2024-02-29'],
];

it('runs in a time zone that skips a midnight', () => {
    expect(new Date(2024, 8, 8).getHours()).toBe(1);
});

describe('plan dates', () => {
    it.each(CONSECUTIVE_DATES)('shift by one day across %s', (_name, date, nextDate) => {
        expect(shiftDate(date, 1)).toBe(nextDate);
    });

    it.each(CONSECUTIVE_DATES)('are one day apart across %s', (_name, date, nextDate) => {
        expect(getDayOffset(nextDate, date)).toBe(1);
    });

    it.each([
        [0, '2025-01-05', '2025-01-11'],
        [1, '2024-12-30', '2025-01-05'],
        [6, '2025-01-04', '2025-01-10'],
    ])('form a week that starts on weekday %i', (firstWeekday, firstDate, lastDate) => {
        const dates = listWeekDates('2025-01-05', firstWeekday);

        expect([dates[0], dates[6]]).toEqual([firstDate, lastDate]);
    });

    it.each(['2025-02-30', '2025-1-5', 'tomorrow', '', undefined])(
        'exclude the link parameter %p',
        (value) => {
            expect(isPlanDate(value)).toBe(false);
        },
    );
});

describe('clock times', () => {
    it.each(['00:00', '00:30', '12:00', '23:59'])('keep %s through a Date', (time) => {
        expect(toClockTime(parseClockTime(time))).toBe(time);
    });
});

describe('repeat dates', () => {
    const schoolWeek = { weekdays: SCHOOL_WEEKDAYS, weekCount: 1 };

    it('fill the rest of a school week across a year end', () => {
        const dates = listRepeatDates('2024-12-30', '2024-12-28', schoolWeek);

        expect(dates).toEqual(['2024-12-31', '2025-01-01', '2025-01-02', '2025-01-03']);
    });

    it('start today when the source date is in the past', () => {
        const dates = listRepeatDates('2024-06-03', '2024-06-13', schoolWeek);

        expect(dates).toEqual(['2024-06-13', '2024-06-14', '2024-06-17', '2024-06-18', '2024-06-19']);
    });

    it.each([
        ['2024-03-31', ['2024-04-07', '2024-04-14']],
        ['2024-09-01', ['2024-09-08', '2024-09-15']],
    ])('stay on Sundays across the clock change after %s', (sourceDate, expectedDates) => {
        expect(listRepeatDates(sourceDate, sourceDate, { weekdays: [0], weekCount: 3 })).toEqual(
            expectedDates,
        );
    });

    it('cover eight school weeks, without the source date', () => {
        const dates = listRepeatDates('2024-08-19', '2024-08-19', { ...schoolWeek, weekCount: 8 });

        expect(new Set(dates).size).toBe(39);
    });
});
