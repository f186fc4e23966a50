import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import demoAccounts from '@/dev/demoAccounts.json';
import { DEFAULT_PLAYER_SETTINGS } from '@/domain/records';

import { captureMainScreen, capturePausedScreen, captureScreen } from './captureScreen';
import { LONGEST_TITLE } from './longestTexts';
import { expect, getButton, signIn, test } from '../support/fixtures';
import {
    createLongTextRoutine,
    createTodayPlan,
    holdGate,
    startPlayerMode,
    tapAfterPause,
    uploadScene,
} from '../support/player';

async function tapUntilVisible(page: Page, buttonName: string, headingName: string) {
    const heading = page.getByRole('heading', { name: headingName });
    while (!(await heading.isVisible())) await tapAfterPause(page, buttonName);
}

test.beforeEach(({ page }) => page.clock.install());

test('captures the Viewer and a story', async ({ page }) => {
    await signIn(page, demoAccounts.voice);
    await getButton(page, /^At the dentist/).click();
    await captureMainScreen(page, 'player-viewer');

    await getButton(page, 'Start Player mode').click();
    await captureScreen(page, 'player-tip');
    await getButton(page, 'Got it').click();
    await captureMainScreen(page, 'player-story');

    await tapUntilVisible(page, 'Next page', 'The end');
    await captureScreen(page, 'player-story-end');
});

test('captures the day, a routine, Break and My stories', async ({ page }) => {
    await signIn(page, demoAccounts.voice);
    await startPlayerMode(page, 'Continue the day');
    await captureMainScreen(page, 'player-day');

    await getButton(page, 'Break').tap();
    await captureMainScreen(page, 'player-break');
    await tapAfterPause(page, 'My stories');
    await captureMainScreen(page, 'player-my-stories');

    await tapAfterPause(page, 'Brush my teeth');
    await tapAfterPause(page, 'Done');
    await tapAfterPause(page, 'Done');
    await getButton(page, /^Start timer/).tap();
    await page.clock.fastForward(38_000);
    await getButton(page, /^Pause timer/).tap();
    await captureMainScreen(page, 'player-routine');

    await getButton(page, /^Start timer/).tap();
    await page.clock.fastForward(90_000);
    await captureScreen(page, 'player-timer-end');

    await getButton(page, 'Play video').tap();
    const video = page.locator('video');
    await expect(video).not.toHaveJSProperty('currentTime', 0);
    await video.evaluate((element: HTMLVideoElement) => element.pause());
    await captureScreen(page, 'player-video');

    await tapUntilVisible(page, 'Done', 'All done, Leo');
    await captureMainScreen(page, 'player-routine-end');
});

test('captures timers, choices and changes of plan', async ({ page, account }) => {
    const profile = await account.createProfile();
    const [teeth, pool, park, school] = await Promise.all(
        (['teeth', 'pool', 'park', 'school'] as const).map((scene) => uploadScene(account, scene)),
    );
    const options = [
        { id: randomUUID(), title: 'Park', imageKey: park },
        { id: randomUUID(), title: 'Swimming', imageKey: pool },
        { id: randomUUID(), title: 'Music', imageKey: null },
    ];
    await createTodayPlan(account, profile.id, [
        { title: 'Brush my teeth', imageKey: teeth, time: '07:45', timerSeconds: 120 },
        { title: 'Swimming', imageKey: pool, isCanceled: true },
        { title: 'Walk to school', imageKey: school, time: '08:10' },
        { title: 'Where shall we go?', choiceOptions: options.slice(0, 2) },
        { title: 'My choice', choiceOptions: options },
        { title: 'Quiet time', replacedActivity: { title: 'Park', imageKey: park } },
    ]);
    await signIn(page, account);
    await startPlayerMode(page, 'Start the day');
    await captureMainScreen(page, 'player-day-timer');

    await tapAfterPause(page, 'Done');
    await captureMainScreen(page, 'player-day-canceled');
    await tapAfterPause(page, 'Done');
    await captureScreen(page, 'player-day-choice-of-two');
    await getButton(page, 'Park').tap();
    await tapAfterPause(page, 'Done');
    await captureMainScreen(page, 'player-day-choice-of-three');
    await getButton(page, 'Music').tap();
    await tapAfterPause(page, 'Done');
    await captureScreen(page, 'player-day-replaced');
    await tapAfterPause(page, 'Done');
    await captureScreen(page, 'player-day-end');
});

test('captures the longest texts at the largest size, and an empty day', async ({ page, account }) => {
    const profile = await account.createProfile({
        name: 'Maximiliana Wolfeschlegelsteinhausen-Lee',
        playerSettings: {
            ...DEFAULT_PLAYER_SETTINGS,
            textSize: 'extra_large',
            dayVisibility: 'now_and_next',
            canSkipActivities: true,
        },
    });
    const routine = await createLongTextRoutine(account, profile.id);
    await createTodayPlan(account, profile.id, [
        { title: LONGEST_TITLE, imageKey: await uploadScene(account, 'pool'), creationId: routine.id },
        { title: 'Park', imageKey: await uploadScene(account, 'park') },
        { title: 'Dinner' },
    ]);
    await signIn(page, account);
    await startPlayerMode(page, 'Start the day');
    await captureScreen(page, 'player-long-day');
    await tapAfterPause(page, 'Start');
    await captureMainScreen(page, 'player-long-step');
    await tapUntilVisible(page, 'Done', 'All done');
    await captureScreen(page, 'player-long-end');
    await tapAfterPause(page, 'Back to my day');
    await captureScreen(page, 'player-day-now-and-next');

    const { planDays } = await account.fetchAccountData();
    for (const { id } of planDays[0].activities) await account.api.delete(`/activities/${id}`);
    await expect(page.getByText('Nothing is planned')).toBeVisible();
    await captureScreen(page, 'player-day-empty');
});

test('captures the gate and the PIN', async ({ page, account }) => {
    const profile = await account.createProfile();
    await createTodayPlan(account, profile.id, [
        { title: 'Walk to school', imageKey: await uploadScene(account, 'school') },
        { title: 'Swimming', imageKey: await uploadScene(account, 'pool') },
    ]);
    await signIn(page, account);
    await startPlayerMode(page, 'Start the day');
    await getButton(page, 'Leave Player mode').hover();

    // The ring, the hint and the confirmation end by themselves, so the clock is paused for them.
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.mouse.down();
    await page.clock.runFor(1900);
    await capturePausedScreen(page, 'player-gate-hold');
    await page.mouse.up();
    await capturePausedScreen(page, 'player-gate-hint');
    await page.clock.resume();
    await holdGate(page);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await capturePausedScreen(page, 'player-gate-confirmation');
    await page.clock.resume();
    await getButton(page, 'Leave').click();
    await expect(getButton(page, 'Start the day')).toBeVisible();

    await page.goto('/settings/pin');
    await page.getByLabel('New PIN').fill('2580');
    await page.getByLabel('Repeat the PIN').fill('2580');
    await getButton(page, 'Save PIN').click();
    await getButton(page, 'Start the day').click();
    await holdGate(page);
    for (const digit of '111125') await getButton(page, digit).click();
    await captureScreen(page, 'player-pin');

    await getButton(page, 'Forgot the PIN?').click();
    await page.getByLabel('Account password').fill('wrong password');
    await getButton(page, 'Remove PIN and leave').click();
    await expect(page.getByText('That password is incorrect.')).toBeVisible();
    await captureScreen(page, 'player-pin-reset');
});

test('captures a draft preview, and My stories with no stories', async ({ page, account }) => {
    const profile = await account.createProfile();
    const draft = await account.createDraft(profile.id);
    await createTodayPlan(account, profile.id, [{ title: 'Breakfast' }]);
    await signIn(page, account);
    await page.goto(`/creations/${draft.id}?preview=true`);
    await expect(page.getByText('Draft preview')).toBeVisible();
    await captureScreen(page, 'player-preview');

    await getButton(page, 'Close').click();
    await startPlayerMode(page, 'Start the day');
    await getButton(page, 'Break').tap();
    await getButton(page, 'My stories').tap();
    await captureScreen(page, 'player-my-stories-empty');
});
