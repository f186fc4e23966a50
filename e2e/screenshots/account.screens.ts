import type { Page } from '@playwright/test';

import demoAccounts from '@/dev/demoAccounts.json';

import { captureMainScreen, captureScreen } from './captureScreen';
import { LONGEST_NAME } from './longestTexts';
import { openDrawerItem, waitForRecordedSeconds } from '../support/accountSteps';
import { API_URL } from '../support/environment';
import { expect, getButton, signIn, test } from '../support/fixtures';
import { createTodayPlan, startPlayerMode } from '../support/player';
import { runDevCommand } from '../support/runDevCommand';

async function hideMetroErrorOverlay(page: Page) {
    await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none !important }' });
}

test.describe.configure({ timeout: 300_000 });

test('captures the Paywall through a purchase', async ({ page, account }) => {
    await signIn(page, account);
    await openDrawerItem(page, 'Subscription');
    await expect(page.getByText('$9.99 / month')).toBeVisible();
    await captureMainScreen(page, 'paywall');

    await getButton(page, 'Restore purchases').click();
    await captureScreen(page, 'paywall-nothing-to-restore');
    for (const [command, name] of [
        ['Cancel', 'canceled'],
        ['Fail', 'failed'],
        ['Stay pending', 'pending'],
    ] as const) {
        await runDevCommand(page, command);
        await getButton(page, 'Subscribe to Standard').click();
        await captureScreen(page, `paywall-${name}`);
    }

    await runDevCommand(page, 'Approve the pending purchase');
    await expect(page.getByText('Welcome to Standard')).toBeVisible();
    await captureScreen(page, 'paywall-success');
});

test('captures the Paywall without a store or server', async ({ page, context, account }) => {
    await signIn(page, account);
    await runDevCommand(page, 'No offers');
    await openDrawerItem(page, 'Subscription');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'paywall-unavailable');

    await runDevCommand(page, 'Succeed');
    await getButton(page, 'Retry').click();
    await context.setOffline(true);
    await expect(page.getByText('You’re offline')).toBeVisible();
    await captureScreen(page, 'paywall-offline');

    await context.setOffline(false);
    await page.route(`${API_URL}/billing/purchases`, (route) => route.abort());
    await getButton(page, 'Subscribe to Standard').click();
    await expect(page.getByText('Your payment is safe')).toBeVisible();
    await captureMainScreen(page, 'paywall-unrecorded');

    await getButton(page, 'Close').click();
    await runDevCommand(page, 'Keep loading');
    await openDrawerItem(page, 'Subscription');
    await captureScreen(page, 'paywall-loading');
});

test('captures Settings of a subscriber', async ({ page }) => {
    await signIn(page, demoAccounts.voice);
    await openDrawerItem(page, 'Settings');
    await captureMainScreen(page, 'settings');

    await getButton(page, /^Subscription/).click();
    await captureScreen(page, 'paywall-subscribed');
    await page.getByRole('radio', { name: /^Standard/ }).click();
    await captureScreen(page, 'paywall-downgrade');
    await getButton(page, 'Close').click();

    await getButton(page, /^Appearance/).click();
    await captureScreen(page, 'settings-appearance');
    await getButton(page, 'Close').click();

    await getButton(page, /^Notifications/).click();
    await page.getByRole('switch', { name: 'Leo' }).click();
    await captureScreen(page, 'settings-notifications');
    await getButton(page, 'Back').click();

    await getButton(page, 'Privacy and your data').click();
    await captureScreen(page, 'settings-privacy');
    await getButton(page, 'Back').click();

    await getButton(page, 'Delete account').click();
    await captureScreen(page, 'settings-delete-account');
});

test('captures the forms of Settings', async ({ page, account }) => {
    await account.api.patch('/account', { displayName: LONGEST_NAME });
    await signIn(page, account);
    await openDrawerItem(page, 'Settings');
    await captureScreen(page, 'settings-free');

    await getButton(page, /^Your voice/).click();
    await captureScreen(page, 'voice-locked');
    await getButton(page, 'See the Voice plan').click();
    await captureScreen(page, 'paywall-voice');
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();

    await getButton(page, new RegExp(LONGEST_NAME)).click();
    await captureScreen(page, 'settings-account');
    await getButton(page, 'Back').click();

    await getButton(page, /^Notifications/).click();
    await captureScreen(page, 'settings-notifications-empty');
    await getButton(page, 'Back').click();

    await getButton(page, /^Player mode PIN/).click();
    await page.getByLabel('New PIN').fill('2468');
    await page.getByLabel('Repeat the PIN').fill('2460');
    await getButton(page, 'Save PIN').click();
    await captureScreen(page, 'settings-pin-mismatch');
    await page.getByLabel('Repeat the PIN').fill('2468');
    await getButton(page, 'Save PIN').click();
    await getButton(page, /^Player mode PIN/).click();
    await expect(page.getByText('The PIN is set.')).toBeHidden();
    await captureScreen(page, 'settings-pin-change');
    await getButton(page, 'Back').click();

    await page.getByText(/^Dayleaf \d/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings-end');
    await getButton(page, 'Delete account').click();
    await page.getByLabel('Confirm with your password').fill('not the password');
    await getButton(page, 'Delete my account').click();
    await captureScreen(page, 'settings-delete-confirmation');
    await getButton(page, 'Delete for good').click();
    await expect(page.getByText('That password is incorrect.')).toBeVisible();
    await captureScreen(page, 'settings-delete-wrong-password');
});

test('captures voice setup', async ({ page, account }) => {
    await account.purchaseTier('voice');
    await account.createProfile();
    await signIn(page, account);
    await openDrawerItem(page, 'Your voice');
    await captureMainScreen(page, 'voice');

    await getButton(page, 'Start recording').click();
    await waitForRecordedSeconds(page, 6);
    await getButton(page, 'Stop recording').click();
    await captureScreen(page, 'voice-too-short');

    await getButton(page, 'Record again').click();
    await waitForRecordedSeconds(page, 8);
    await captureScreen(page, 'voice-recording');
    await expect(getButton(page, 'Submit')).toBeEnabled({ timeout: 60_000 });
    await getButton(page, 'Submit').click();
    await captureScreen(page, 'voice-consent-missing');
    await page.getByRole('checkbox').click();
    await captureMainScreen(page, 'voice-recorded');

    await account.api.post('/dev/ai-faults', {
        capability: 'cloning',
        fault: 'latency',
        delayMs: 15_000,
        count: 1,
    });
    await getButton(page, 'Submit').click();
    await expect(page.getByText('Learning your voice')).toBeVisible();
    await captureScreen(page, 'voice-processing');
    await expect(page.getByText('Your voice is ready')).toBeVisible();
    await captureMainScreen(page, 'voice-ready');

    await page.route(`${API_URL}/sync*`, async (route) => {
        const response = await route.fetch();
        const { voices } = await account.fetchAccountData();
        const failedVoice = { ...voices.find(({ kind }) => kind === 'cloned'), state: 'failed' };
        await route.fulfill({ response, json: { ...(await response.json()), voices: [failedVoice] } });
    });
    await runDevCommand(page, 'Emit account.updated');
    await expect(page.getByText('We couldn’t copy your voice')).toBeVisible();
    await captureScreen(page, 'voice-failed');

    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
    await getButton(page, 'Record again').click();
    await getButton(page, 'Start recording').click();
    await expect(page.getByText('Microphone access is off')).toBeVisible();
    await captureScreen(page, 'voice-permission-denied');
});

// These two open a page of their own, because the `page` fixture fails on the logged error.
test('captures the error screen', async ({ context }) => {
    const page = await context.newPage();
    await page.addInitScript(() => Object.defineProperty(window, 'indexedDB', { value: undefined }));
    await page.goto('/');
    await expect(getButton(page, 'Try again')).toBeVisible();
    await hideMetroErrorOverlay(page);
    await captureScreen(page, 'crash');
});

test('captures an error in Player mode', async ({ context, account }) => {
    await createTodayPlan(account, (await account.createProfile()).id, [{ title: 'Breakfast' }]);
    const page = await context.newPage();
    await signIn(page, account);
    await startPlayerMode(page, 'Start the day');
    const accountData = await account.fetchAccountData();
    const body = JSON.stringify(accountData).replace('"time":null', '"time":"invalid"');
    await page.route(`${API_URL}/sync*`, (route) => route.fulfill({ json: JSON.parse(body) }));
    await runDevCommand(page, 'Emit account.updated');
    await expect(getButton(page, 'Try again')).toBeVisible();
    await hideMetroErrorOverlay(page);
    await captureScreen(page, 'crash-player');
});

test('captures the preview page', async ({ page, account }) => {
    await account.api.post('/auth/password-reset', { email: account.email });
    await page.setViewportSize({ width: 1366, height: 720 });
    await page.goto('/preview.html');
    await expect(page.frameLocator('#app').getByRole('button', { name: 'Sign in' })).toBeVisible();
    await expect(page.getByText(account.email)).toBeVisible();
    await captureScreen(page, 'preview');
});
