import demoAccounts from '@/dev/demoAccounts.json';

import { API_URL } from '../support/environment';
import { expect, getButton, signIn, test } from '../support/fixtures';
import { captureMainScreen, captureScreen } from './captureScreen';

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

test('captures Home before the first sync', async ({ page, account }) => {
    await page.route(`${API_URL}/sync*`, () => undefined);
    await signIn(page, account);
    await captureScreen(page, 'home-loading');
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
