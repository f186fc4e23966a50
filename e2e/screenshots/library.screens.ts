import type { Page, Route } from '@playwright/test';

import demoAccounts from '@/dev/demoAccounts.json';

import { captureMainScreen, captureScreen } from './captureScreen';
import { LONGEST_NAME, LONGEST_TITLE } from './longestTexts';
import { injectImageFaults } from '../support/aiFaults';
import { API_URL } from '../support/environment';
import { expect, getButton, signIn, test } from '../support/fixtures';

async function openLibrary(page: Page, credentials: { email: string; password: string }) {
    await signIn(page, credentials);
    await page.getByRole('tab', { name: 'Library' }).click();
}

async function openActions(page: Page, title: string) {
    await getButton(page, `Options for ${title}`).click();
    await expect(getButton(page, 'Open')).toBeInViewport();
}

async function closeSheet(page: Page) {
    await getButton(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

test('captures the grid and its filters', async ({ page }) => {
    await openLibrary(page, demoAccounts.voice);
    await expect(getButton(page, /^My new school/).locator('img')).toBeVisible();
    await captureMainScreen(page, 'library');

    await page.getByRole('searchbox').fill('teeth');
    await captureScreen(page, 'library-search');
    await getButton(page, /^Status/).click();
    await captureScreen(page, 'library-status');
    await page.getByRole('radio', { name: /^Ready to review/ }).click();
    await captureScreen(page, 'library-no-results');

    await getButton(page, 'Show everything').click();
    await getButton(page, /^Switch profile/).click();
    await page.getByRole('radio', { name: 'All profiles' }).click();
    await captureScreen(page, 'library-all-profiles');
});

test('captures the actions', async ({ page, context }) => {
    await openLibrary(page, demoAccounts.voice);
    await page.getByRole('searchbox').fill('teeth');
    await openActions(page, 'Brush my teeth');
    await getButton(page, 'Delete').click();
    await captureMainScreen(page, 'library-delete');
    await getButton(page, 'Cancel').click();

    await openActions(page, 'At the dentist');
    await expect(page.getByRole('dialog').getByText('Saved on this phone', { exact: true })).toBeVisible();
    await captureMainScreen(page, 'library-actions');
    await getButton(page, /^Share /).click();
    await captureScreen(page, 'library-share');
    await getButton(page, 'Cancel').click();
    await getButton(page, /^Revoke link/).click();
    await captureScreen(page, 'library-revoke');
    await getButton(page, 'Cancel').click();

    await context.setOffline(true);
    await expect(getButton(page, /^Share /)).toBeDisabled();
    await captureScreen(page, 'library-actions-offline');
});

test('captures printing', async ({ page, context }) => {
    await openLibrary(page, demoAccounts.voice);
    await page.getByRole('searchbox').fill('dentist');
    await openActions(page, 'At the dentist');
    await getButton(page, 'Print or save as PDF').click();
    await captureScreen(page, 'print');

    await page.route(/\/pdf\?/, (route) => route.fulfill({ status: 503 }));
    await getButton(page, 'Make the PDF').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'print-error');
    await closeSheet(page);

    await context.setOffline(true);
    await page.getByRole('tab', { name: 'Plan' }).click();
    await getButton(page, 'Day options').click();
    await getButton(page, /^Print or save as PDF/).click();
    await expect(getButton(page, 'Make the PDF')).toBeDisabled();
    await captureScreen(page, 'print-day-offline');
});

test('captures unfinished creations and the longest texts', async ({ page, account }) => {
    const profile = await account.createProfile({ name: LONGEST_NAME });
    await account.saveCreation(await account.createApprovedCreation(profile.id), { title: LONGEST_TITLE });
    const failedDraft = await account.createDraft(profile.id, { type: 'routine', text: 'Washing hands' });
    const draft = await account.createDraft(profile.id, { text: 'A swimming lesson' });
    await injectImageFaults(account, draft, { 2: { fault: 'latency', delayMs: 60_000 } });
    await account.saveCreation(failedDraft, {
        pages: failedDraft.pages.map((draftPage) => ({ ...draftPage, outfitOverride: failedDraft.id })),
    });
    await account.api.post('/dev/ai-faults', {
        capability: 'chat',
        fault: 'malformed',
        match: failedDraft.id,
    });
    await account.api.post(`/creations/${failedDraft.id}/generate`);
    await account.waitForCreation(failedDraft.id, ({ status }) => status === 'failed');
    await openLibrary(page, account);
    await account.api.post(`/creations/${draft.id}/generate`);
    await expect(getButton(page, /Drawing/).locator('img')).toBeVisible();
    await captureScreen(page, 'library-unfinished');

    await openActions(page, draft.title);
    await captureScreen(page, 'library-actions-generating');
    await closeSheet(page);
    await openActions(page, failedDraft.title);
    await captureScreen(page, 'library-actions-failed');
    await closeSheet(page);
    await openActions(page, LONGEST_TITLE);
    await captureScreen(page, 'library-actions-edited');
});

test('captures an empty Library', async ({ page, account }) => {
    await account.createProfile();
    await openLibrary(page, account);
    await expect(getButton(page, 'Make the first one')).toBeVisible();
    await captureScreen(page, 'library-empty');
});

test('captures a shared link', async ({ page, account }) => {
    const profile = await account.createProfile();
    const creation = await account.createApprovedCreation(profile.id);
    const share = await account.createShare(creation.id);
    const contentRoute = new Promise<Route>((resolve) => {
        void page.route(`${API_URL}/shared/${share.token}`, resolve, { times: 1 });
    });
    await page.goto(`/s/${share.token}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'link-loading');

    await (await contentRoute).abort();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'link-offline');

    await getButton(page, 'Retry').click();
    await expect(getButton(page, 'Next page')).toBeVisible();
    await captureMainScreen(page, 'link');

    await account.api.delete(`/shares/${share.id}`);
    await page.reload();
    await expect(page.getByText('No longer shared.')).toBeVisible();
    await captureScreen(page, 'link-revoked');
});
