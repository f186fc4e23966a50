import { buildPlanDay } from '@/__tests__/support/factories';
import { getPlayerDay } from '@/domain/player/playerDay';
import { applyNamePronunciation } from '@/domain/player/speech';
import { createTapDebounce } from '@/domain/player/tapDebounce';
import { getRemainingMs, toggleTimer, UNSTARTED_TIMER } from '@/domain/player/visualTimer';

const completedAt = '2026-01-05T08:00:00.000Z';

describe('createTapDebounce', () => {
    it.each([
        ['a second tap after 699 ms', [0, 699], [true, false]],
        ['a second tap after 700 ms', [0, 700], [true, true]],
        ['taps that never pause for 700 ms', [0, 500, 1000, 1500], [true, false, false, false]],
        ['a tap after the clock was set back', [3_600_000, 0], [true, true]],
    ])('handles %s', (_description, tapTimes, expectedResults) => {
        jest.useFakeTimers();
        const registerTap = createTapDebounce();

        const results = tapTimes.map((time) => {
            jest.setSystemTime(time);
            return registerTap();
        });

        expect(results).toEqual(expectedResults);
    });
});

describe('a 60-second timer', () => {
    it.each([
        ['does not run before it is started', [], 10_000, 60_000],
        ['counts down from its start', [5000], 15_000, 50_000],
        ['holds while it is paused', [0, 10_000], 50_000, 50_000],
        ['resumes from where it was paused', [0, 10_000, 40_000], 45_000, 45_000],
        ['stops at zero', [0], 90_000, 0],
        ['restarts after it has finished', [0, 90_000], 91_000, 59_000],
        ['gains no time when the clock is set back', [50_000], 0, 60_000],
    ])('%s', (_description, pressTimes, now, expectedRemainingMs) => {
        const timer = pressTimes.reduce((state, time) => toggleTimer(state, 60_000, time), UNSTARTED_TIMER);

        expect(getRemainingMs(timer, 60_000, now)).toBe(expectedRemainingMs);
    });
});

describe('getPlayerDay', () => {
    it.each([
        ['now', []],
        ['now_and_next', ['canceled', 'next']],
        ['all', ['finished', 'skipped', 'canceled', 'next', 'later']],
    ] as const)('lists the rows for the visibility %s', (visibility, expectedStatuses) => {
        const { activities } = buildPlanDay({
            activities: [{ completedAt }, { completedAt, isSkipped: true }, {}, { isCanceled: true }, {}, {}],
        });

        const { earlierRows, laterRows } = getPlayerDay(activities, visibility);

        expect([...earlierRows, ...laterRows].map(({ status }) => status)).toEqual(expectedStatuses);
    });

    it('reports only the cancellations since the last completed activity as a change', () => {
        const { activities } = buildPlanDay({
            activities: [
                { title: 'Park', isCanceled: true },
                { completedAt },
                { title: 'Swimming', isCanceled: true },
                {},
            ],
        });

        const { removedActivities } = getPlayerDay(activities, 'now');

        expect(removedActivities).toMatchObject([{ title: 'Swimming' }]);
    });
});

describe('applyNamePronunciation', () => {
    it.each([
        ['Cian', 'Kee-an', "CIAN has Cian's bag.", "Kee-an has Kee-an's bag."],
        ['Cian', 'Kee-an', 'A musician plays.', 'A musician plays.'],
        ['Zoë', 'Zo-ee', 'All done, Zoe\u0308', 'All done, Zo-ee'],
        ['A.J. (Jr)', '$& Ay Jay', 'Hello A.J. (Jr)', 'Hello $& Ay Jay'],
        ['Cian', null, 'Hello Cian', 'Hello Cian'],
    ])('says %s as %s in "%s"', (name, namePronunciation, text, expectedText) => {
        expect(applyNamePronunciation(text, { name, namePronunciation })).toBe(expectedText);
    });
});
