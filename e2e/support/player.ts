import path from 'node:path';

import type { Page } from '@playwright/test';

import { toPlanDate } from '@/domain/plan/planDays';
import { TAP_PAUSE_MS } from '@/domain/player/tapDebounce';
import type { ActivityContent, Creation } from '@/domain/records';

import { API_URL } from './environment';
import { expect, getButton } from './fixtures';
import { buildCreationEdit, type TestAccount } from './testAccount';

export const LONGEST_PAGE_TEXT = `${'I brush the top teeth and then the bottom teeth, slowly. '.repeat(5)}Then I am done.`;

export function uploadScene(account: TestAccount, scene: 'dentist' | 'park' | 'pool' | 'school' | 'teeth') {
    return account.uploadFile(path.join(__dirname, `../../assets/art/scene-${scene}.png`));
}

export async function createTodayPlan(
    account: TestAccount,
    profileId: string,
    activities: ActivityContent[],
) {
    for (const activity of activities) {
        await account.createActivity({ profileId, date: toPlanDate(new Date()), ...activity });
    }
}

export async function createLongTextRoutine(account: TestAccount, profileId: string) {
    const draft = await account.createGeneratedCreation(profileId, {
        type: 'routine',
        text: 'Brushing teeth',
    });
    const edit = buildCreationEdit(draft, {
        pages: draft.pages.map((page) => ({ ...page, text: LONGEST_PAGE_TEXT })),
    });
    await account.api.put(`/creations/${draft.id}`, edit);
    const approval = { editId: edit.editId, imageKeys: draft.pages.map(({ imageKey }) => imageKey) };
    return (await account.api.post<Creation>(`/creations/${draft.id}/approve`, approval)).data;
}

/** Presses the button named `startLabel`, and confirms the tip of the first start. */
export async function startPlayerMode(page: Page, startLabel: string) {
    await getButton(page, startLabel).click();
    await getButton(page, 'Got it').click();
    await expect(getButton(page, 'Break')).toBeVisible();
}

/** Taps after the pause that the main buttons require. It needs `page.clock.install()`. */
export async function tapAfterPause(page: Page, name: string | RegExp) {
    await page.clock.fastForward(TAP_PAUSE_MS);
    await getButton(page, name).tap();
}

export async function holdGate(page: Page) {
    await getButton(page, 'Leave Player mode').hover();
    await page.mouse.down();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.mouse.up();
}

/** The app's own files stay reachable until it has started, as they are on a phone. */
export async function restartWithoutApi(page: Page) {
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.goto('/');
    await expect(page.getByTestId('screen')).toBeVisible();
    await page.context().setOffline(true);
}
