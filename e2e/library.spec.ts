import { readFile } from 'node:fs/promises';

import type { BrowserContext, Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, getButton, signIn, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

const EDITED_TITLE = 'Meeting Dr. Okafor';

/** Signs in to an account with one approved story, and returns that story once the Library shows it. */
async function openLibrary(page: Page, account: TestAccount) {
    const profile = await account.createProfile();
    const creation = await account.createApprovedCreation(profile.id);
    await signIn(page, account);
    await page.getByRole('tab', { name: 'Library' }).click();
    await expect(getButton(page, `Options for ${creation.title}`)).toBeVisible();
    return creation;
}

/** The browser's stand-in for the system share sheet copies the link. */
function readClipboard(page: Page) {
    return page.evaluate(() => navigator.clipboard.readText());
}

async function editTitleOnWebsite(context: BrowserContext, account: TestAccount, creationId: string) {
    const websitePage = await context.newPage();
    await websitePage.goto(`${API_URL}/sign-in`);
    await websitePage.getByLabel('Email').fill(account.email);
    await websitePage.getByLabel('Password', { exact: true }).fill(account.password);
    await getButton(websitePage, 'Sign in').click();
    await websitePage.waitForURL(`${API_URL}/library`);
    await websitePage.goto(`${API_URL}/library/${creationId}/edit`);
    await websitePage.getByLabel('Title').fill(EDITED_TITLE);
    await getButton(websitePage, 'Save').click();
    await expect(websitePage.getByText('Your changes are saved.')).toBeVisible();
}

test(
    'shows "No longer shared." for a link that was revoked',
    { tag: '@acceptance' },
    async ({ page, account }) => {
        const { title } = await openLibrary(page, account);
        await getButton(page, `Options for ${title}`).click();
        await getButton(page, /^Share /).click();
        await getButton(page, 'Share link').click();
        await expect.poll(() => readClipboard(page)).toContain('/s/');
        const sharedUrl = await readClipboard(page);
        expect(await (await page.request.get(sharedUrl)).text()).toContain(title);

        await getButton(page, /^Revoke link/).click();
        await getButton(page, 'Revoke').click();
        await expect(page.getByText('The link has been revoked.')).toBeVisible();

        for (const url of [new URL(sharedUrl).pathname, sharedUrl]) {
            await page.goto(url);
            await expect(page.getByRole('heading', { name: 'No longer shared.' })).toBeVisible();
        }
    },
);

test('opens a shared link with its pictures and without an account', async ({ page, account }) => {
    const profile = await account.createProfile();
    const { id, title } = await account.createApprovedCreation(profile.id);
    const { token } = await account.createShare(id);

    await page.goto(`/s/${token}`);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.locator(`img[src*="${token}"]`).first()).not.toHaveJSProperty('naturalWidth', 0);
});

test(
    'shows a title edited on the website after a refresh',
    { tag: '@acceptance' },
    async ({ page, context, account }) => {
        await page.route(`${API_URL}/events*`, (route) => route.abort());
        const { id, title } = await openLibrary(page, account);
        await editTitleOnWebsite(context, account, id);
        await expect(getButton(page, new RegExp(`^${title}`))).toBeVisible();

        await getButton(page, 'Refresh').click();

        await expect(getButton(page, new RegExp(`^${EDITED_TITLE}`))).toBeVisible();
    },
);

test('shows a title edited on the website when the push event arrives', async ({
    page,
    context,
    account,
}) => {
    const { id } = await openLibrary(page, account);

    await editTitleOnWebsite(context, account, id);

    await expect(getButton(page, new RegExp(`^${EDITED_TITLE}`))).toBeVisible();
});

test("hands the server's PDF to the system", async ({ page, account }) => {
    const { title } = await openLibrary(page, account);
    await getButton(page, `Options for ${title}`).click();
    await getButton(page, 'Print or save as PDF').click();
    const download = page.waitForEvent('download');

    await getButton(page, 'Make the PDF').click();

    expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});
