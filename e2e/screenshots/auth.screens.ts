import { randomUUID } from 'node:crypto';

import { captureMainScreen, captureScreen } from './captureScreen';
import { API_URL } from '../support/environment';
import { expect, getButton, test } from '../support/fixtures';

test('captures the path from Welcome to an empty Home', async ({ page }) => {
    await page.goto('/');
    await expect(getButton(page, 'Create an account')).toBeVisible();
    await captureMainScreen(page, 'auth-welcome');

    await getButton(page, 'Create an account').click();
    await captureScreen(page, 'auth-register');
    await getButton(page, 'Create account').click();
    await captureScreen(page, 'auth-register-invalid');

    await page.getByLabel('Your name').fill('Ana');
    await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
    await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
    await getButton(page, 'Create account').click();
    await expect(getButton(page, 'Agree and continue')).toBeVisible();
    await captureMainScreen(page, 'auth-consent');

    await getButton(page, 'Agree and continue').click();
    await expect(getButton(page, 'Create a profile')).toBeVisible();
    await captureMainScreen(page, 'home-no-profile');
});

test('captures the sign-in errors and the password reset', async ({ page, account }) => {
    await page.goto('/sign-in');
    await page.getByLabel('Email').fill(account.email);
    await page.getByLabel('Password', { exact: true }).fill('incorrect password');
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureMainScreen(page, 'auth-sign-in-rejected');

    await page.route(`${API_URL}/auth/login`, (route) => route.abort());
    await getButton(page, 'Sign in').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'auth-sign-in-offline');

    await getButton(page, 'Forgot your password?').click();
    await captureScreen(page, 'auth-reset-email');
    await getButton(page, 'Send code').click();
    await expect(getButton(page, 'Set password')).toBeVisible();
    await captureScreen(page, 'auth-reset-code');
});
