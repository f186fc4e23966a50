import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Creation } from '@/domain/records';

import { captureMainScreen, captureScreen } from './captureScreen';
import { injectImageFaults } from '../support/aiFaults';
import { API_URL } from '../support/environment';
import { expect, getButton, signIn, test } from '../support/fixtures';
import { buildCreationEdit, type TestAccount } from '../support/testAccount';

const SCHOOL_REQUEST = { text: 'First day at a new school with my dog' };

async function createProfileId(account: TestAccount) {
    const { id } = await account.createProfile({ defaultOutfit: 'red hoodie' });
    await account.createWorldItem(id);
    return id;
}

async function openEditor(page: Page, account: TestAccount, creationId: string) {
    await signIn(page, account);
    await page.goto(`/creations/${creationId}/edit`);
    await expect(getField(page, 'Title')).toBeVisible();
}

function getField(page: Page, name: string) {
    return page.getByRole('textbox', { name, exact: true });
}

async function captureSheet(page: Page, title: string, name: string) {
    const sheet = page.getByRole('dialog', { name: title, exact: true });
    await expect(sheet).toBeInViewport();
    await captureScreen(page, name);
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(sheet).toBeHidden();
}

test('captures the editor and its sheets', async ({ page, account }) => {
    const { id } = await account.createGeneratedCreation(await createProfileId(account), SCHOOL_REQUEST);
    await openEditor(page, account, id);
    await expect(getButton(page, 'Page 4 picture').locator('img')).toBeVisible();
    await captureMainScreen(page, 'editor');

    await getButton(page, 'Page 1 options').click();
    await captureSheet(page, 'Page 1', 'editor-sheet-actions');
    await getButton(page, 'Page 1 picture').click();
    await captureScreen(page, 'editor-sheet-picture');
    await getButton(page, 'Change the scene').click();
    await captureSheet(page, 'Page 1 scene', 'editor-sheet-scene');
    await getButton(page, /^Page 1 outfit/).click();
    await captureSheet(page, 'Page 1 outfit', 'editor-sheet-outfit');
});

test('captures the sheets of the whole creation', async ({ page, account }) => {
    const { id } = await account.createGeneratedCreation(await createProfileId(account));
    await openEditor(page, account, id);
    await getButton(page, /^Outfit for the whole story/).click();
    await captureSheet(page, 'Outfit for the whole story', 'editor-sheet-shared-outfit');
    await getButton(page, 'Add a page').click();
    await captureScreen(page, 'editor-sheet-add');
    await getField(page, 'Words').fill('Then we go home.');
    await getButton(page, 'Add without a picture').click();
    await expect(getButton(page, 'Page 7 picture: Draw')).toBeInViewport();
    await captureScreen(page, 'editor-page-added');

    await getButton(page, 'Voice: Willow').click();
    await captureScreen(page, 'editor-sheet-voice');
    await getButton(page, /^Your voice/).click();
    await captureScreen(page, 'editor-sheet-voice-upgrade');
});

test('captures pictures that are being drawn', async ({ page, account }) => {
    const draft = await account.createDraft(await createProfileId(account));
    const latency = { fault: 'latency', delayMs: 30_000 } as const;
    await injectImageFaults(account, draft, { 2: latency, 3: latency });
    await openEditor(page, account, draft.id);
    await getButton(page, 'Generate').click();
    await expect(page.getByText('4 of 6')).toBeVisible();
    await captureScreen(page, 'editor-generating');
});

test('captures refused scenes', async ({ page, account }) => {
    const draft = await account.createDraft(await createProfileId(account), SCHOOL_REQUEST);
    await injectImageFaults(account, draft, { 2: { fault: 'refusal' } });
    await openEditor(page, account, draft.id);

    async function generateWithScene(scene: string) {
        await getButton(page, 'Page 1 picture: Not drawn').click();
        await getField(page, 'What the picture shows').fill(scene);
        await getButton(page, 'Done').click();
        await getButton(page, 'Generate').click();
    }

    await generateWithScene('A torture chamber');
    await expect(page.getByRole('alert')).toContainText('Page 1');
    await captureScreen(page, 'editor-generation-refused');

    await generateWithScene('Leo waves outside the school');
    await getButton(page, 'Approve').click();
    await captureMainScreen(page, 'editor-blocked');
});

test('captures an approved routine that is edited offline', async ({ page, account, context }) => {
    const { id } = await account.createApprovedCreation(await createProfileId(account), {
        type: 'routine',
        text: 'Taking a bath',
    });
    await openEditor(page, account, id);
    await getButton(page, 'Step 1 options').click();
    await getButton(page, 'Add a short video').click();
    await captureSheet(page, 'Add a short video', 'editor-sheet-video');

    await context.setOffline(true);
    await getButton(page, 'Step 1 options').click();
    await getButton(page, /^Timer/).click();
    await captureScreen(page, 'editor-sheet-timer');
    await page.getByRole('radio', { name: '2 min', exact: true }).click();
    await captureScreen(page, 'editor-approved-offline');
});

test('captures hints and the longest texts', async ({ page, account }) => {
    const { id } = await account.createGeneratedCreation(await createProfileId(account), {
        text: 'Swimming',
    });
    await openEditor(page, account, id);
    await getField(page, 'Page 1 text').fill('You should always walk at the pool.');
    await expect(page.getByText(/can sound like a judgment/)).toBeVisible();
    await captureScreen(page, 'editor-hints');

    await getField(page, 'Title').fill(
        'My very first swimming lesson at the big pool '.repeat(3).slice(0, 100),
    );
    await getField(page, 'Page 1 text').fill('The pool can be loud, and that is okay. '.repeat(8));
    await getButton(page, 'Approve').click();
    await captureScreen(page, 'editor-long-text');
});

test('captures a conflict copy', async ({ page, account }) => {
    const creation = await account.createGeneratedCreation(await createProfileId(account));
    await account.saveCreation(creation, { title: 'My dentist visit' });
    const { data } = await account.api.put<{ conflictCopy: Creation }>(
        `/creations/${creation.id}`,
        buildCreationEdit(creation, {}),
    );
    await openEditor(page, account, data.conflictCopy.id);
    await captureScreen(page, 'editor-conflict-copy');

    await getButton(page, 'Page 1 picture').click();
    await getButton(page, 'Regenerate picture').click();
    await expect(getButton(page, 'Use 1 and draw')).toBeVisible();
    await captureScreen(page, 'editor-copy-quota');
});

test('captures the approval of a stale edit', async ({ page, account }) => {
    const { id } = await account.createGeneratedCreation(await createProfileId(account));
    await page.route(`${API_URL}/creations/${id}/approve`, (route) =>
        route.fulfill({ status: 409, json: { code: 'stale_edit' } }),
    );
    await openEditor(page, account, id);
    await getButton(page, 'Approve').click();
    await expect(page.getByRole('alert')).toContainText('This changed after you looked at it.');
    await captureScreen(page, 'editor-stale-edit');
});

test('captures a generation that could not start', async ({ page, account }) => {
    const profile = await account.createProfile({ defaultOutfit: `jersey ${randomUUID().slice(0, 6)}` });
    const draft = await account.createDraft(profile.id);
    await account.api.post('/dev/ai-faults', {
        capability: 'chat',
        fault: 'malformed',
        match: profile.defaultOutfit,
    });
    await openEditor(page, account, draft.id);
    await getButton(page, 'Generate').click();
    await expect(page.getByText('The pictures couldn’t be started')).toBeVisible();
    await captureScreen(page, 'editor-failed');
});
