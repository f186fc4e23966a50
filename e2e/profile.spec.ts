import { expect, getButton, signIn, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';
import { PHOTO_PATHS } from './support/testAccount';

test.beforeEach(async ({ page, account }) => {
    await signIn(page, account);
    await getButton(page, 'Create a profile').click();
    await page.getByLabel('Name', { exact: true }).fill('Leo');
});

test(
    'saving a profile without a photo says that one is required',
    { tag: '@acceptance' },
    async ({ page }) => {
        await page.getByLabel('Support notes').fill('Uses a picture board.');

        await getButton(page, 'Save').click();

        await expect(page.getByText('A photo is required.')).toBeInViewport();
    },
);

test('a new profile is saved with its pet', async ({ page, account }) => {
    await getButton(page, 'Add main photo').click();
    await pickPhoto(page, PHOTO_PATHS.person);
    await getButton(page, 'Add a person, pet, place or thing').click();
    await page.getByRole('radio', { name: 'Pet' }).click();
    await page.getByLabel('Name in stories').fill('Biscuit');
    await page.getByLabel('Kind of animal').fill('dog');
    await getButton(page, 'Add a photo').click();
    await pickPhoto(page, PHOTO_PATHS.dog);
    await getButton(page, 'Done').click();

    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Switch profile: Leo')).toBeVisible();
    await expect.poll(account.fetchAccountData).toMatchObject({
        profiles: [{ name: 'Leo' }],
        worldItems: [{ kind: 'pet', label: 'Biscuit', relation: 'dog', photoKeys: [expect.any(String)] }],
    });
});
