import { range } from 'es-toolkit/math';

import { openDrawerItem, waitForRecordedSeconds } from './support/accountSteps';
import { expect, getButton, signIn, test } from './support/fixtures';

test(
    'opens the Paywall at the Generate after the fifth free creation',
    { tag: '@acceptance' },
    async ({ page, account }) => {
        const profile = await account.createProfile();
        await Promise.all(range(4).map(() => account.createGeneratedCreation(profile.id)));
        await account.createDraft(profile.id, { text: 'Getting a haircut' });
        await account.createDraft(profile.id, { type: 'routine', text: 'Brushing teeth' });
        await signIn(page, account);
        await expect(page.getByText('Free creations: 1 of 5 left')).toBeVisible();

        await getButton(page, /Brush my teeth/).click();
        await getButton(page, 'Generate').click();
        await expect(getButton(page, 'Approve')).toBeVisible();
        await getButton(page, 'Back').click();
        await page.getByRole('tab', { name: 'Home' }).click();
        await expect(page.getByText('Free creations: 0 of 5 left')).toBeVisible();

        await getButton(page, /Getting a haircut/).click();
        await getButton(page, 'Generate').click();
        await expect(page.getByText('You have used your 5 free creations.')).toBeVisible();

        await getButton(page, 'Subscribe to Standard').click();
        await getButton(page, 'Continue').click();
        await expect(getButton(page, 'Approve')).toBeVisible();
    },
);

test(
    'clones a voice from 32 seconds of speech and not from 20',
    { tag: '@acceptance' },
    async ({ page, account }) => {
        test.slow();
        await account.purchaseTier('voice');
        await signIn(page, account);
        await openDrawerItem(page, 'Your voice');
        await page.getByRole('checkbox', { name: /This is my own voice/ }).click();

        await getButton(page, 'Start recording').click();
        await waitForRecordedSeconds(page, 20);
        await getButton(page, 'Stop recording').click();
        await expect(getButton(page, 'Submit')).toBeDisabled();

        await getButton(page, 'Record again').click();
        await waitForRecordedSeconds(page, 32);
        await getButton(page, 'Stop recording').click();
        // Without latency, the fake would finish before the app's first sync.
        await account.api.post('/dev/ai-faults', {
            capability: 'cloning',
            fault: 'latency',
            delayMs: 5000,
            count: 1,
        });
        await getButton(page, 'Submit').click();

        await expect(page.getByText('Processing', { exact: true })).toBeVisible();
        await expect(page.getByRole('heading', { name: 'Your voice is ready' })).toBeVisible();
    },
);

test('deletes the account from Settings', async ({ page, account }) => {
    await signIn(page, account);
    await openDrawerItem(page, 'Settings');
    await getButton(page, 'Delete account').click();

    await page.getByLabel('Confirm with your password').fill(account.password);
    await getButton(page, 'Delete my account').click();
    await getButton(page, 'Delete for good').click();

    await expect(page.getByText('This account has been deleted.')).toBeVisible();
    await expect(account.fetchAccountData()).rejects.toMatchObject({ status: 401 });
});

test('controls the fake store from the preview page', async ({ page, account }) => {
    await signIn(page, account);
    await page.goto('/preview.html');
    const app = page.frameLocator('#app');

    await getButton(page, 'No offers').click();
    await app.getByRole('button', { name: 'Open menu' }).click();
    await app.getByRole('button', { name: 'Subscription' }).click();

    await expect(app.getByText('Plans aren’t available right now')).toBeVisible();
});
