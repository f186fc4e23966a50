import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderPlan } from '@/__tests__/plan/renderPlan';
import { getServerActivities, getServerTitles } from '@/__tests__/support/activities';
import { TODAY } from '@/__tests__/support/clock';
import { actAndSettle } from '@/__tests__/support/device';
import { buildPlanDay } from '@/__tests__/support/factories';
import { pressButton, pressControl } from '@/__tests__/support/pressControl';
import { formatPlanDate } from '@/components/format/formatPlanDate';
import { shiftDate } from '@/domain/plan/planDates';

const TOMORROW = shiftDate(TODAY, 1);
const COMPLETED_AT = new Date(2026, 0, 5, 7, 9).toISOString();
const THREE_ACTIVITIES = [{ title: 'Breakfast' }, { title: 'School' }, { title: 'Swimming' }];
const CHOICE_OPTIONS = [
    { id: 'apple', title: 'Apple', imageKey: null },
    { id: 'pear', title: 'Pear', imageKey: null },
];

describe('the timeline', () => {
    it('has an empty state with nothing to start', async () => {
        await renderPlan([]);

        expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
    });

    it.each([
        ['Now · Activity', {}],
        ['Now · 2 min timer', { timerSeconds: 120 }],
        ['Now · Apple or Pear', { choiceOptions: CHOICE_OPTIONS }],
        ['Done at 7:09', { completedAt: COMPLETED_AT }],
        ['Answered “Not now”', { completedAt: COMPLETED_AT, isSkipped: true }],
        ['Canceled', { isCanceled: true }],
        ['Instead of Swimming', { replacedActivity: { title: 'Swimming', imageKey: null } }],
    ])('shows the status "%s"', async (expectedText, activity) => {
        await renderPlan([activity]);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('says that a downloaded day is saved on the phone', async () => {
        await renderPlan([{ imageKey: 'picture' }]);

        expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    });

    it('says that a day is not on the phone while a picture is downloading', async () => {
        const app = await renderPlan([]);
        app.server.holdResponses('GET /media/{key}');

        await app.pushRecords({ planDays: [buildPlanDay({ activities: [{ imageKey: 'picture' }] })] });

        expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
    });

    it("shows another device's activity after pull-to-refresh", async () => {
        const app = await renderPlan([]);
        app.server.putRecords({ planDays: [buildPlanDay({ activities: [{ title: 'Haircut' }] })] });

        await actAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

        expect(screen.getByText('Haircut')).toBeOnTheScreen();
    });

    it('starts Player mode', async () => {
        await renderPlan(THREE_ACTIVITIES);

        await pressButton('Start');
        await pressButton('Got it');

        expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
    });
});

describe('the selected date', () => {
    it('moves by a week', async () => {
        await renderPlan([], {
            planDays: [buildPlanDay({ date: shiftDate(TODAY, 7), activities: [{ title: 'Haircut' }] })],
        });

        await pressButton('Next week');

        expect(screen.getByText('Haircut')).toBeOnTheScreen();
    });

    it('is picked in the calendar across a year end', async () => {
        await renderPlan([], { url: '/plan?date=2024-12-20' });
        await pressButton(/^Choose a date/);
        await pressButton('Next month');

        await pressControl('radio', 'Wednesday, 15 January');

        expect(screen.getByRole('heading', { name: 'Wed 15' })).toBeOnTheScreen();
    });

    it('is today when the date of a link is invalid', async () => {
        await renderPlan([], { url: '/plan?date=2025-02-30' });

        expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });

    it("returns to today from Home's card", async () => {
        await renderPlan([]);
        await pressButton('Next week');
        await pressControl('tab', 'Home');

        await pressButton('Plan today');

        expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });
});

describe('the actions of an activity', () => {
    it.each([
        ['Move up', ['School', 'Breakfast', 'Swimming']],
        ['Move down', ['Breakfast', 'Swimming', 'School']],
    ])('reorder with %s', async (actionName, expectedTitles) => {
        const app = await renderPlan(THREE_ACTIVITIES);
        await pressButton('School');

        await pressButton(actionName);

        expect(getServerTitles(app)).toEqual(expectedTitles);
    });

    it.each([
        ['Cancel activity', {}, { isCanceled: true }],
        ['Restore activity', { isCanceled: true }, { isCanceled: false }],
        [
            'Stop showing the change',
            { replacedActivity: { title: 'Park', imageKey: null } },
            { replacedActivity: null },
        ],
        [
            'Mark not done',
            { completedAt: COMPLETED_AT, choiceOptions: CHOICE_OPTIONS, chosenOptionId: 'pear' },
            { completedAt: null, chosenOptionId: null },
        ],
    ])('apply "%s"', async (actionName, fields, expectedFields) => {
        const app = await renderPlan([{ title: 'Snack', ...fields }]);
        await pressButton('Snack');

        await pressButton(actionName);

        expect(getServerActivities(app)).toMatchObject([expectedFields]);
    });

    it.each([
        ['Delete', ['Breakfast', 'Swimming']],
        ['Keep it', ['Breakfast', 'School', 'Swimming']],
    ])('follow the answer "%s" to a deletion', async (answer, expectedTitles) => {
        const app = await renderPlan(THREE_ACTIVITIES);
        await pressButton('School');
        await pressButton('Delete');

        await pressButton(answer);

        expect(getServerTitles(app)).toEqual(expectedTitles);
    });
});

describe('the options of a day', () => {
    const plannedTomorrow = {
        planDays: [buildPlanDay({ date: TOMORROW, activities: [{ title: 'Dentist' }] })],
    };

    async function selectEveryDay() {
        await pressButton('Day options');
        await pressButton('Repeat this day');
        await pressControl('radio', 'Every day');
    }

    it('reset its progress', async () => {
        const app = await renderPlan([{ completedAt: COMPLETED_AT }, { completedAt: COMPLETED_AT }]);
        await pressButton('Day options');
        await pressButton('Reset the day');

        await pressButton('Reset');

        expect(getServerActivities(app)).toMatchObject([{ state: 'current' }, { state: 'locked' }]);
    });

    it('repeat it without its progress and changes of plan', async () => {
        const app = await renderPlan([
            { time: '07:00', completedAt: COMPLETED_AT },
            { isCanceled: true, replacedActivity: { title: 'Park', imageKey: null } },
        ]);
        await selectEveryDay();

        await pressButton('Copy to 6 days');

        expect(getServerActivities(app, TOMORROW)).toMatchObject([
            { time: '07:00', completedAt: null },
            { isCanceled: false, replacedActivity: null },
        ]);
    });

    it('repeat it on the chosen weekdays only', async () => {
        const app = await renderPlan(THREE_ACTIVITIES);
        await selectEveryDay();
        await pressControl('checkbox', formatPlanDate(TOMORROW, 'EEEE'));

        await pressButton('Copy to 5 days');

        expect(getServerTitles(app, TOMORROW)).toEqual([]);
    });

    it('repeat it for at most eight weeks', async () => {
        await renderPlan(THREE_ACTIVITIES);
        await selectEveryDay();

        for (let pressCount = 0; pressCount < 8; pressCount++) await pressButton('More weeks');

        expect(screen.getByText('For 8 weeks')).toBeOnTheScreen();
    });

    it('keep a planned day by default', async () => {
        const app = await renderPlan(THREE_ACTIVITIES, plannedTomorrow);
        await selectEveryDay();

        await pressButton('Copy to 5 days');

        expect(getServerTitles(app, TOMORROW)).toEqual(['Dentist']);
    });

    it.each([
        ['Replace', ['Breakfast', 'School', 'Swimming']],
        ['Cancel', ['Dentist']],
    ])('follow the answer "%s" to replacing a planned day', async (answer, expectedTitles) => {
        const app = await renderPlan(THREE_ACTIVITIES, plannedTomorrow);
        await selectEveryDay();
        await pressControl('radio', 'Replace it');
        await pressButton('Copy to 6 days');

        await pressButton(answer);

        expect(getServerTitles(app, TOMORROW)).toEqual(expectedTitles);
    });
});

describe("today's card on Home", () => {
    const doneActivity = { completedAt: COMPLETED_AT };

    it.each([
        ['empty', [], 'Nothing planned yet', 'Plan today'],
        ['not started', THREE_ACTIVITIES, 'Next: School', 'Start the day'],
        ['in progress', [doneActivity, {}], '1 of 2 done', 'Continue the day'],
        ['finished', [doneActivity, { isCanceled: true }], 'All done for today', 'Plan tomorrow'],
    ])('shows a day that is %s', async (_name, activities, expectedText, expectedAction) => {
        await renderPlan(activities, { url: '/' });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
    });

    it("opens tomorrow's plan after a finished day", async () => {
        await renderPlan([doneActivity], { url: '/' });

        await pressButton('Plan tomorrow');

        expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
    });
});
