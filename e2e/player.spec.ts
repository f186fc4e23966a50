import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Creation } from '@/domain/records';

import { doubleTextSize } from './support/doubleTextSize';
import { expect, getButton, signIn, test } from './support/fixtures';
import {
    createLongTextRoutine,
    createTodayPlan,
    LONGEST_PAGE_TEXT,
    restartWithoutApi,
    startPlayerMode,
    tapAfterPause,
    uploadScene,
} from './support/player';
import type { TestAccount } from './support/testAccount';

function getCurrentActivity(page: Page) {
    return page.getByRole('heading', { name: /^Now: / });
}

async function createNarratedStory(account: TestAccount) {
    await account.purchaseTier('standard');
    const profile = await account.createProfile();
    const { id } = await account.createApprovedCreation(profile.id);
    return account.waitForCreation(id, ({ approvedContent }) =>
        Boolean(approvedContent?.pages.every(({ audioKey }) => audioKey)),
    );
}

/** Returns a set that receives the URL of each audio element once it is playing. */
async function recordPlayedAudio(page: Page) {
    const playedUrls = new Set<string>();
    await page.exposeFunction('reportPlayedAudio', (url: string) => playedUrls.add(url));
    await page.addInitScript(() => {
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
            return play.call(this).then(() => Reflect.get(window, 'reportPlayedAudio')(this.src));
        };
    });
    return playedUrls;
}

async function waitUntilSavedOnPhone(page: Page) {
    await expect(page.getByText(/Saved on this phone/)).toBeVisible();
}

async function expectEveryPageToPlay(page: Page, story: Creation, playedUrls: Set<string>) {
    for (const [index, { text }] of story.pages.entries()) {
        await expect(page.getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
        const picture = page.getByTestId('current-page').locator('img');
        await expect
            .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
            .toBeGreaterThan(0);
        await expect.poll(() => playedUrls.size).toBe(index + 1);
        await getButton(page, 'Next page').tap();
    }
}

test('unlocks one activity at a time', { tag: '@acceptance' }, async ({ page, account }) => {
    const profile = await account.createProfile();
    await createTodayPlan(account, profile.id, [
        { title: 'Breakfast' },
        { title: 'School' },
        { title: 'Park' },
    ]);
    await signIn(page, account);
    await startPlayerMode(page, 'Start the day');
    await expect(getCurrentActivity(page)).toHaveText('Breakfast');
    await expect(getButton(page, /, locked$/)).toHaveText([/School/, /Park/]);

    await getButton(page, 'Done').tap();

    await expect(getCurrentActivity(page)).toHaveText('School');
    await expect(getButton(page, /, locked$/)).toHaveText([/Park/]);
});

test(
    'plays the pictures and narration of a saved story offline',
    { tag: '@acceptance' },
    async ({ page, account }) => {
        const story = await createNarratedStory(account);
        const playedUrls = await recordPlayedAudio(page);
        await signIn(page, account);
        await page.getByRole('tab', { name: 'Library' }).click();
        await getButton(page, `Options for ${story.title}`).click();
        await waitUntilSavedOnPhone(page);

        await restartWithoutApi(page);
        await getButton(page, new RegExp(`^${story.title}`)).tap();

        await expectEveryPageToPlay(page, story, playedUrls);
    },
);

test('plays offline a story that another device approved and this one never opened', async ({
    page,
    account,
}) => {
    const playedUrls = await recordPlayedAudio(page);
    await signIn(page, account);
    const story = await createNarratedStory(account);
    await createTodayPlan(account, story.profileId, [{ title: story.title, creationId: story.id }]);
    await page.getByRole('tab', { name: 'Plan' }).click();
    await waitUntilSavedOnPhone(page);

    await restartWithoutApi(page);
    await startPlayerMode(page, 'Start the day');
    await getButton(page, 'Start').tap();

    await expectEveryPageToPlay(page, story, playedUrls);
});

test('runs a day offline with a timer, a break, a choice and a canceled activity', async ({
    page,
    account,
}) => {
    const profile = await account.createProfile();
    const imageKey = await uploadScene(account, 'park');
    const choiceOptions = ['Park', 'Music'].map((title) => ({ id: randomUUID(), title, imageKey }));
    await createTodayPlan(account, profile.id, [
        { title: 'Brush my teeth', imageKey, timerSeconds: 120 },
        { title: 'Swimming', imageKey, isCanceled: true },
        { title: 'My choice', choiceOptions },
    ]);
    await page.clock.install();
    await signIn(page, account);
    await page.getByRole('tab', { name: 'Plan' }).click();
    await waitUntilSavedOnPhone(page);
    await startPlayerMode(page, 'Start');
    await restartWithoutApi(page);

    await getButton(page, /^Start timer/).tap();
    await getButton(page, 'Break').tap();
    await tapAfterPause(page, 'I’m ready');
    await getButton(page, /^Start timer/).tap();
    await page.clock.fastForward(120_000);
    await expect(page.getByText('Time is up')).toBeVisible();
    await tapAfterPause(page, 'Done');
    await expect(page.getByText('Not today: Swimming')).toBeInViewport();
    await getButton(page, 'Music').tap();
    await tapAfterPause(page, 'Done');
    await expect(page.getByRole('heading', { name: 'All done, Leo' })).toBeVisible();

    await page.unrouteAll();
    await page.context().setOffline(false);
    await expect
        .poll(async () => (await account.fetchAccountData()).planDays[0].activities)
        .toMatchObject([
            { state: 'done' },
            { isCanceled: true },
            { state: 'done', chosenOptionId: choiceOptions[1].id },
        ]);
});

test('keeps a 300-character step reachable and Done visible at 320x568 with 200% text', async ({
    page,
    account,
}) => {
    const profile = await account.createProfile();
    const routine = await createLongTextRoutine(account, profile.id);
    await page.setViewportSize({ width: 320, height: 568 });
    await signIn(page, account);
    await getButton(page, new RegExp(`^${routine.title}`)).tap();
    await startPlayerMode(page, 'Start Player mode');
    const stepText = page.getByText(LONGEST_PAGE_TEXT);
    const doneButton = getButton(page, 'Done');

    await doubleTextSize(page);
    await stepText.hover();
    await page.mouse.wheel(0, 10_000);

    const doneTop = await doneButton.evaluate((element) => element.getBoundingClientRect().top);
    await expect
        .poll(() => stepText.evaluate((element) => element.getBoundingClientRect().bottom))
        .toBeLessThan(doneTop);
    await expect(doneButton).toBeInViewport({ ratio: 1 });
});

test('returns to the Viewer after a touch holds the gate', async ({ page, account }) => {
    const story = await createNarratedStory(account);
    await signIn(page, account);
    await getButton(page, new RegExp(`^${story.title}`)).tap();
    await startPlayerMode(page, 'Start Player mode');
    const gate = getButton(page, 'Leave Player mode');
    await gate.tap({ trial: true });
    const { x, y, width, height } = await gate.evaluate((element) => element.getBoundingClientRect());
    // Playwright's own touch API can only tap.
    const devTools = await page.context().newCDPSession(page);

    await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
    });
    await expect(getButton(page, 'Leave')).toBeVisible();
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await getButton(page, 'Leave').tap();

    await expect(getButton(page, 'Start Player mode')).toBeVisible();
});
