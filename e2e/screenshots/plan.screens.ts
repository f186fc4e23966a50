import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import demoAccounts from '@/dev/demoAccounts.json';
import { toPlanDate } from '@/domain/plan/planDays';
import limits from '@/generated/limits.json';

import { captureMainScreen, captureScreen } from './captureScreen';
import { LONGEST_NAME, LONGEST_TITLE } from './longestTexts';
import { expect, getButton, signIn, test } from '../support/fixtures';

async function openPlan(page: Page, credentials: Parameters<typeof signIn>[1]) {
    await signIn(page, credentials);
    await page.getByRole('tab', { name: 'Plan' }).click();
}

test('captures a planned day', async ({ page, context }) => {
    await signIn(page, demoAccounts.voice);
    await expect(getButton(page, 'Continue the day')).toBeVisible();
    await captureScreen(page, 'home-plan-in-progress');

    await page.getByRole('tab', { name: 'Plan' }).click();
    await expect(page.getByText('Saved on this phone')).toBeVisible();
    await captureMainScreen(page, 'plan');

    await getButton(page, /^Choose a date/).click();
    await captureMainScreen(page, 'plan-date-picker');
    await getButton(page, 'Close').click();

    await getButton(page, /^Books with Grandma/).click();
    await captureScreen(page, 'plan-activity-actions');
    await getButton(page, 'Delete').click();
    await captureScreen(page, 'plan-activity-delete');
    await getButton(page, 'Keep it').click();

    await context.setOffline(true);
    await getButton(page, /^Time for bed/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'plan-offline');
});

test('captures the options of a day', async ({ page }) => {
    await openPlan(page, demoAccounts.voice);
    await getButton(page, 'Day options').click();
    await captureScreen(page, 'plan-day-options');

    await getButton(page, /^Repeat this day/).click();
    await captureMainScreen(page, 'plan-repeat-planned-week');
    await getButton(page, 'More weeks').click();

    await page.getByRole('radio', { name: 'Replace them' }).click();
    await getButton(page, /^Copy to/).click();
    await captureScreen(page, 'plan-repeat-replace');

    await getButton(page, 'Cancel').click();
    await captureScreen(page, 'plan-repeat');
});

test('captures a new activity', async ({ page }) => {
    await openPlan(page, demoAccounts.voice);
    await getButton(page, 'Add an activity').click();
    await captureMainScreen(page, 'activity');

    await getButton(page, 'Picture').click();
    await captureScreen(page, 'activity-picture-picker');
    await page.getByLabel('Search').fill('submarine');
    await captureScreen(page, 'activity-picture-no-results');
    await getButton(page, 'Close').click();

    await page.getByRole('radio', { name: 'Story or routine' }).click();
    await captureScreen(page, 'activity-creation-picker');
    await getButton(page, 'Swimming lesson').click();
    await getButton(page, 'Time Any time').click();
    await captureScreen(page, 'activity-linked');
});

test('captures a choice and a change of plan', async ({ page }) => {
    await openPlan(page, demoAccounts.voice);
    await getButton(page, /^My choice/).click();
    await getButton(page, 'Edit').click();
    await captureScreen(page, 'activity-choice');

    await getButton(page, /^Timer/).click();
    await captureScreen(page, 'activity-timer');
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();

    await getButton(page, /^My choice/).click();
    await getButton(page, /^Replace/).click();
    await captureScreen(page, 'activity-replace');
});

test('captures an empty day', async ({ page, account }) => {
    await account.createProfile();
    await signIn(page, account);
    await expect(getButton(page, 'Plan today')).toBeVisible();
    await captureScreen(page, 'home-no-creations');

    await getButton(page, 'Plan today').click();
    await captureMainScreen(page, 'plan-empty');

    await getButton(page, 'Add an activity').click();
    await page.getByRole('radio', { name: 'Choice' }).click();
    await getButton(page, 'Save').click();
    await captureScreen(page, 'activity-invalid');

    await page.getByRole('radio', { name: 'Story or routine' }).click();
    await captureScreen(page, 'activity-no-creations');
});

test('captures a day with the longest names', async ({ page, account }) => {
    const profile = await account.createProfile({ name: LONGEST_NAME });
    const day = { profileId: profile.id, date: toPlanDate(new Date()) };
    const activityId = await account.createActivity({ ...day, title: LONGEST_TITLE });
    await openPlan(page, account);
    await captureScreen(page, 'plan-long-names');

    await page.getByRole('tab', { name: 'Home' }).click();
    await captureScreen(page, 'home-plan-not-started');

    await account.api.put(`/activities/${activityId}/completion`, { completedAt: new Date() });
    await expect(getButton(page, 'Plan tomorrow')).toBeVisible();
    await captureScreen(page, 'home-plan-finished');
});

test('captures a full day', async ({ page, account }) => {
    const profile = await account.createProfile();
    const activities = Array.from({ length: limits.activityMaxCount }, () => ({
        id: randomUUID(),
        title: 'Play',
    }));
    await account.api.post(`/profiles/${profile.id}/plan-days/${toPlanDate(new Date())}/activities`, {
        activities,
        replacedActivityIds: [],
    });
    await openPlan(page, account);
    await getButton(page, 'Add an activity').click();
    await captureScreen(page, 'activity-limit');
});
