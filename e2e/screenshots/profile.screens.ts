import type { Page } from '@playwright/test';

import demoAccounts from '@/dev/demoAccounts.json';

import { captureMainScreen, captureScreen } from './captureScreen';
import { LONGEST_NAME } from './longestTexts';
import { expect, getButton, signIn, test } from '../support/fixtures';
import { pickPhoto } from '../support/pickPhoto';
import { PHOTO_PATHS } from '../support/testAccount';

async function openProfile(page: Page, name: string) {
    await getButton(page, /^Switch profile/).click();
    await getButton(page, `Edit ${name}’s profile`).click();
    await expect(getButton(page, 'Change main photo')).toBeVisible();
}

test('captures a saved profile', async ({ page }) => {
    await signIn(page, demoAccounts.voice);
    await openProfile(page, 'Leo');
    await captureMainScreen(page, 'profile');

    await getButton(page, 'Edit Biscuit').click();
    await captureMainScreen(page, 'profile-world-item');
    await getButton(page, 'Close').click();

    await getButton(page, 'Delete profile').scrollIntoViewIfNeeded();
    await captureScreen(page, 'profile-end');
    await getButton(page, /^Player settings/).click();
    await captureScreen(page, 'profile-player-settings');
    await getButton(page, 'Close').click();

    await getButton(page, 'Delete profile').click();
    await captureScreen(page, 'profile-delete');
});

test('captures a new profile', async ({ page, account }) => {
    await signIn(page, account);
    await getButton(page, 'Create a profile').click();
    await captureScreen(page, 'profile-new');

    await page.getByLabel('Birth year').fill('19');
    await getButton(page, 'Save').click();
    await captureScreen(page, 'profile-invalid');

    await getButton(page, 'Add main photo').click();
    await captureScreen(page, 'profile-photo-source');
    await getButton(page, 'Close').click();

    await getButton(page, 'Back').click();
    await captureScreen(page, 'profile-discard');
});

test('captures a profile with the longest names', async ({ page, account }) => {
    await account.createProfile({ name: LONGEST_NAME });
    await signIn(page, account);
    await openProfile(page, LONGEST_NAME);

    await getButton(page, 'Add a person, pet, place or thing').click();
    await captureScreen(page, 'profile-world-item-new');
    await getButton(page, 'Done').click();
    await captureScreen(page, 'profile-world-item-invalid');

    await page.getByLabel('Name in stories').fill(LONGEST_NAME);
    await page.getByLabel('Relation').fill('speech and language therapist at school');
    await getButton(page, 'Add a photo').click();
    await pickPhoto(page, PHOTO_PATHS.person);
    await getButton(page, 'Done').click();
    await captureScreen(page, 'profile-long-names');
});
