import type { Page } from '@playwright/test';

import { expect, getButton, signIn, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

async function openEditor(page: Page, account: TestAccount, title: string) {
    await signIn(page, account);
    await page.getByRole('tab', { name: 'Library' }).click();
    await getButton(page, new RegExp(`^${title}`)).click();
}

async function editTitle(page: Page, title: string) {
    await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
    await getButton(page, 'Back').click();
}

test('keeps the losing edit of two devices as one labeled copy, with a notice', async ({
    page,
    browser,
    account,
}) => {
    const profile = await account.createProfile();
    const creation = await account.createGeneratedCreation(profile.id);
    const tabletPage = await browser.newPage();
    await openEditor(page, account, creation.title);
    await openEditor(tabletPage, account, creation.title);
    await page.context().setOffline(true);
    await editTitle(page, 'Edited on the phone');
    await editTitle(tabletPage, 'Edited on the tablet');
    await account.waitForCreation(creation.id, ({ title }) => title === 'Edited on the tablet');
    await tabletPage.close();

    await page.context().setOffline(false);

    await expect(getButton(page, 'Open copy')).toBeVisible();
    await expect(getButton(page, /Conflict copy/)).toContainText(['Edited on the phone']);
    await expect(getButton(page, /^Edited on the/)).toHaveCount(2);
});
