import { randomUUID } from 'node:crypto';

import { injectImageFaults } from './support/aiFaults';
import { dragRow } from './support/dragRow';
import { expect, getButton, signIn, test } from './support/fixtures';
import type { TestAccount } from './support/testAccount';

/** The fake AI service logs the requests of every test, so a test finds its own by a unique name. */
function createUniqueName() {
    return `Leo ${randomUUID().slice(0, 8)}`;
}

async function listImageRequests({ api }: TestAccount, name: string) {
    const { data } = await api.get<{ prompt: string; referenceImageCount: number }[]>('/dev/image-requests');
    return data.filter(({ prompt }) => prompt.includes(name));
}

test(
    "puts the profile's dog in the outline and in the pictures",
    { tag: '@acceptance' },
    async ({ page, account }) => {
        const profile = await account.createProfile({ name: createUniqueName() });
        await account.createWorldItem(profile.id, { kind: 'pet', label: 'Biscuit', relation: 'dog' });
        await signIn(page, account);

        await page.getByRole('tab', { name: 'Create' }).click();
        await page.getByRole('textbox', { name: 'Message' }).fill('first day at new school with my dog');
        await getButton(page, 'Send').click();
        await getButton(page, 'Draft it now').click();
        await getButton(page, /^Show all/).click();
        await expect(page.getByText(/Biscuit .+/).first()).toBeVisible();
        await getButton(page, 'Generate').click();

        await expect(getButton(page, 'Approve')).toBeVisible();
        await expect(getButton(page, 'Page 1 picture').locator('img')).toBeVisible();
        expect(await listImageRequests(account, profile.name)).toContainEqual({
            prompt: expect.stringContaining('Biscuit'),
            referenceImageCount: 2,
        });
    },
);

test(
    "regenerates a page in its own outfit instead of the profile's",
    { tag: '@acceptance' },
    async ({ page, account }) => {
        const profile = await account.createProfile({
            name: createUniqueName(),
            defaultOutfit: 'red hoodie',
        });
        await account.createGeneratedCreation(profile.id);
        await signIn(page, account);
        await getButton(page, /At the dentist/).click();

        await getButton(page, 'Page 2 outfit: Red hoodie').click();
        await page.getByRole('textbox', { name: /wears$/ }).fill('pajamas');
        await getButton(page, 'Regenerate picture').click();

        const getLastPrompt = async () => (await listImageRequests(account, profile.name)).at(-1)?.prompt;
        await expect.poll(getLastPrompt).toContain('pajamas');
        expect(await getLastPrompt()).not.toContain('red hoodie');
    },
);

test('blocks approval while one picture has failed', { tag: '@acceptance' }, async ({ page, account }) => {
    const draft = await account.createDraft((await account.createProfile()).id);
    await injectImageFaults(account, draft, { 2: { fault: 'refusal' } });
    await signIn(page, account);
    await getButton(page, /At the dentist/).click();
    await getButton(page, 'Generate').click();

    await getButton(page, 'Approve').click();

    await expect(page.getByText('1 page needs an image.')).toBeVisible();
    expect((await account.fetchAccountData()).creations[0]?.status).toBe('ready_for_review');
});

test(
    'locks the cloned voice on the standard tier and offers the upgrade',
    { tag: '@acceptance' },
    async ({ page, account }) => {
        await account.createGeneratedCreation((await account.createProfile()).id);
        await account.purchaseTier('standard');
        await signIn(page, account);
        await getButton(page, /At the dentist/).click();
        await getButton(page, 'Voice: Willow').click();

        await getButton(page, /^Your voice Locked/).click();

        await expect(page.getByRole('heading', { name: 'Upgrade to use your own voice' })).toBeVisible();
        await getButton(page, 'See plans').click();
        await expect(page).toHaveURL(/\/paywall/);
    },
);

test('saves the page order after a drag', async ({ page, account }) => {
    const creation = await account.createGeneratedCreation((await account.createProfile()).id);
    await signIn(page, account);
    await getButton(page, /At the dentist/).click();

    await dragRow(page, 1, 0);

    await expect
        .poll(async () => (await account.fetchAccountData()).creations[0]?.pages[0]?.id)
        .toBe(creation.pages[1]?.id);
});

test('turns a dictated need into an approved creation in a chosen voice', async ({ page, account }) => {
    await account.createProfile();
    await signIn(page, account);
    await page.getByRole('tab', { name: 'Create' }).click();
    await getButton(page, 'Dictate').click();
    await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();
    await getButton(page, 'Finish dictating').click();
    await getButton(page, 'Send').click();
    await getButton(page, 'Draft it now').click();
    await getButton(page, 'Generate').click();
    await getButton(page, 'Voice: Willow').click();
    await getButton(page, 'Play a sample of Rowan').click();
    await page.getByRole('radio', { name: 'Rowan' }).click();
    await page.getByRole('textbox', { name: /^(Page|Step) 1 text$/ }).fill('Today is a new day.');

    await getButton(page, 'Approve').click();

    await expect(getButton(page, 'Start Player mode')).toBeVisible();
    await expect(page.getByText('Today is a new day.')).toBeVisible();
});
