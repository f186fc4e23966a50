import type { Page } from '@playwright/test';

import { expect, getButton } from './fixtures';

export async function openDrawerItem(page: Page, name: string) {
    await getButton(page, 'Open menu').click();
    await getButton(page, name).click();
}

/** Waits until the voice recorder's timer has reached `durationSeconds`. */
export async function waitForRecordedSeconds(page: Page, durationSeconds: number) {
    const getSeconds = async () => Number((await page.getByRole('timer').innerText()).split(':')[1]);
    await expect(getButton(page, 'Stop recording')).toBeVisible();
    await expect
        .poll(getSeconds, { intervals: [200], timeout: 60_000 })
        .toBeGreaterThanOrEqual(durationSeconds);
}
