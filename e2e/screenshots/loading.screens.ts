import { randomUUID } from 'node:crypto';

import { captureScreen } from './captureScreen';
import { API_URL } from '../support/environment';
import { expect, signIn, test } from '../support/fixtures';

test.beforeEach(async ({ page, account }) => {
    await page.route(`${API_URL}/sync*`, () => undefined);
    await signIn(page, account);
});

test('captures the tabs before the first sync', async ({ page }) => {
    for (const [tabName, captureName] of [
        ['Home', 'home-loading'],
        ['Create', 'chat-loading'],
        ['Library', 'library-loading'],
        ['Plan', 'plan-loading'],
    ]) {
        await page.getByRole('tab', { name: tabName }).click();
        await captureScreen(page, captureName);
    }
});

test('captures the editor and the Viewer before the first sync', async ({ page }) => {
    const skeleton = page.getByRole('progressbar', { name: 'Loading' });
    await page.goto(`/creations/${randomUUID()}/edit`);
    await expect(skeleton).toBeVisible();
    await captureScreen(page, 'editor-loading');

    await page.goto(`/creations/${randomUUID()}`);
    await expect(skeleton).toBeVisible();
    await captureScreen(page, 'player-viewer-loading');
});
