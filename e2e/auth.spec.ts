import { randomUUID } from 'node:crypto';

import { expect, getButton, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

async function fetchResetCode({ api, email }: TestAccount) {
    const { data: sentMail } = await api.get<{ to: string; text: string }[]>('/dev/mail');
    return sentMail.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0] ?? '';
}

test(
    'shows a new user the empty Home with 5 of 5 free creations',
    { tag: '@acceptance' },
    async ({ page }) => {
        await page.goto('/');
        await getButton(page, 'Create an account').click();
        await page.getByLabel('Your name').fill('Ana');
        await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
        await page.getByLabel('Password', { exact: true }).fill('correct horse battery');

        await getButton(page, 'Create account').click();
        await getButton(page, 'Agree and continue').click();

        await expect(getButton(page, 'Create a profile')).toBeVisible();
        await expect(page.getByText('5 of 5 left', { exact: true })).toBeVisible();
    },
);

test('resets a password with the emailed code', async ({ page, account }) => {
    await page.goto('/sign-in');
    await page.getByLabel('Email').fill(account.email);
    await getButton(page, 'Forgot your password?').click();
    await getButton(page, 'Send code').click();
    await expect.poll(() => fetchResetCode(account)).not.toBe('');

    await page.getByLabel('Code', { exact: true }).fill(await fetchResetCode(account));
    await page.getByLabel('New password').fill('a different passphrase');
    await getButton(page, 'Set password').click();

    await expect(page.getByRole('heading', { name: 'Welcome, Ana' })).toBeVisible();
});
