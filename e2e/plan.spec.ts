import { nextMonday } from 'date-fns/nextMonday';

import { listDates } from '@/domain/plan/planDates';
import { toPlanDate } from '@/domain/plan/planDays';

import { dragRow } from './support/dragRow';
import { expect, getButton, signIn, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

const MONDAY = toPlanDate(nextMonday(new Date()));
const TITLES = ['Breakfast', 'School', 'Swimming'];

async function fetchTitlesByDate(account: TestAccount) {
    const { planDays } = await account.fetchAccountData();
    return Object.fromEntries(
        planDays.map(({ date, activities }) => [date, activities.map(({ title }) => title)]),
    );
}

test.beforeEach(async ({ page, account }) => {
    const profile = await account.createProfile();
    for (const title of TITLES) await account.createActivity({ profileId: profile.id, date: MONDAY, title });
    await signIn(page, account);
    await page.goto(`/plan?date=${MONDAY}`);
});

test('dragging an activity reorders the day', async ({ page, account }) => {
    await dragRow(page, 0, 2);

    await expect
        .poll(() => fetchTitlesByDate(account))
        .toEqual({ [MONDAY]: ['School', 'Swimming', 'Breakfast'] });
});

test('three taps repeat a Monday for the school week', async ({ page, account }) => {
    await getButton(page, 'Day options').tap();
    await getButton(page, /^Repeat this day/).tap();
    await getButton(page, 'Copy to 4 days').tap();

    const expectedTitlesByDate = Object.fromEntries(listDates(MONDAY, 5).map((date) => [date, TITLES]));
    await expect.poll(() => fetchTitlesByDate(account)).toEqual(expectedTitlesByDate);
});
