import demoAccounts from '@/dev/demoAccounts.json';

import { captureMainScreen, captureScreen } from './captureScreen';
import { LONGEST_NAME, LONGEST_TITLE } from './longestTexts';
import { API_URL } from '../support/environment';
import { expect, getButton, signIn, test } from '../support/fixtures';
import { runDevCommand } from '../support/runDevCommand';

test('captures Home and the shell', async ({ page }) => {
    await signIn(page, demoAccounts.voice);
    await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
    await captureMainScreen(page, 'home');

    await getButton(page, /^Switch profile/).click();
    await captureScreen(page, 'shell-profile-switcher');
    await getButton(page, 'Close').click();

    await getButton(page, 'Open menu').click();
    await captureScreen(page, 'shell-drawer');
    await getButton(page, 'Sign out').click();
    await captureScreen(page, 'shell-sign-out');
});

test('captures Home offline', async ({ page, context }) => {
    await signIn(page, demoAccounts.voice);
    await expect(page.locator('img').nth(3)).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText('Waiting for connection.')).toBeVisible();
    await captureScreen(page, 'home-offline');
});

test('captures a write that the server rejected', async ({ page, account }) => {
    const profile = await account.createProfile();
    await page.route(`${API_URL}/profiles/${profile.id}`, (route) =>
        route.fulfill({ status: 400, json: { code: 'validation_failed' } }),
    );
    await signIn(page, account);
    await getButton(page, /^Switch profile/).click();
    await getButton(page, 'Edit Leo’s profile').click();
    await page.getByLabel('Pronouns').fill('he/him');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Review')).toBeVisible();
    await captureScreen(page, 'home-failed-write');

    await getButton(page, 'Review').click();
    await captureScreen(page, 'home-failed-write-sheet');
});

test('captures the conflict notice', async ({ page, account }) => {
    const profile = await account.createProfile();
    const creation = await account.createGeneratedCreation(profile.id);
    await account.saveCreation(creation, { title: 'My dentist visit' });
    await account.saveCreation(creation, { title: 'Seeing the dentist' });
    await signIn(page, account);
    await expect(getButton(page, /Conflict copy/).locator('img')).toBeVisible();
    await captureScreen(page, 'home-conflict');
});

test('captures Home and the shell with the longest names', async ({ page, account }) => {
    await account.api.patch('/account', { displayName: LONGEST_NAME });
    const profile = await account.createProfile({ name: LONGEST_NAME });
    await account.saveCreation(await account.createDraft(profile.id), { title: LONGEST_TITLE });
    await signIn(page, account);
    await expect(getButton(page, 'Plan today')).toBeVisible();
    await captureScreen(page, 'home-long-names');

    await getButton(page, /^Switch profile/).click();
    await captureScreen(page, 'shell-profile-switcher-long-names');
    await getButton(page, 'Close').click();

    await getButton(page, 'Open menu').click();
    await captureScreen(page, 'shell-drawer-long-names');
});

test('captures full storage', async ({ page, account }) => {
    const profile = await account.createProfile();
    await signIn(page, account);
    await expect(getButton(page, /^Switch profile/).locator('img')).toBeVisible();
    await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('The storage quota is exceeded.', 'QuotaExceededError');
        };
    });
    await account.createWorldItem(profile.id);
    await expect(page.getByText('This phone is out of space')).toBeVisible();
    await captureScreen(page, 'home-storage-full');
});

test('captures an expired session', async ({ page, account }) => {
    await signIn(page, account);
    await expect(getButton(page, 'Create a profile')).toBeVisible();
    await page.route(`${API_URL}/**`, (route) =>
        route.fulfill({ status: 401, json: { code: 'invalid_token' } }),
    );
    await runDevCommand(page, 'Emit account.updated');
    await expect(page.getByText('Your session has ended')).toBeVisible();
    await captureScreen(page, 'auth-session-expired');
});

test('captures Home after a failed first sync', async ({ page, account }) => {
    await page.route(`${API_URL}/sync*`, (route) => route.abort());
    await signIn(page, account);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'home-error');
});

test('captures an unknown link', async ({ page }) => {
    await page.goto('/unknown');
    await expect(getButton(page, 'Go back')).toBeVisible();
    await captureScreen(page, 'shell-not-found');
});
