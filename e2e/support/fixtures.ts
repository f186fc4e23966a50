import { test as baseTest, expect, type Page } from '@playwright/test';

import { createTestAccount, type TestAccount } from './testAccount';

/** Console output that Chromium or a library emits in a browser, whatever the app does. */
const THIRD_PARTY_MESSAGES = [
    /^Failed to load resource/,
    /props\.pointerEvents is deprecated/,
    /"shadow\*" style props are deprecated/,
    /`useNativeDriver` is not supported/,
    /^\[expo-notifications\] Listening to push token changes/,
];

export const test = baseTest.extend<{ account: TestAccount }>({
    account: async ({ baseURL: _baseUrl }, provide) => provide(await createTestAccount()),

    // Every test also fails on an uncaught error, and on a console error or warning from the app.
    page: async ({ page }, provide) => {
        const messages: string[] = [];
        page.on('pageerror', (error) => messages.push(error.message));
        page.on('console', (message) => {
            if (['error', 'warning'].includes(message.type())) messages.push(message.text());
        });
        // Metro's hot reload would restart the app in the middle of a test against the dev servers.
        await page.context().routeWebSocket(/\/(hot|message)/, () => undefined);

        await provide(page);

        expect(
            messages.filter((message) => !THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message))),
        ).toEqual([]);
    },
});

export { expect };

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
}

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
    await page.goto('/sign-in');
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
