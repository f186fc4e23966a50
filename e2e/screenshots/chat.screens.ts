import type { Page } from '@playwright/test';

import { captureMainScreen, captureScreen } from './captureScreen';
import { LONGEST_NAME } from './longestTexts';
import { API_URL } from '../support/environment';
import { expect, getButton, signIn, test } from '../support/fixtures';
import { PHOTO_PATHS, type TestAccount } from '../support/testAccount';

async function openChat(page: Page, account: TestAccount) {
    await signIn(page, account);
    await page.getByRole('tab', { name: 'Create' }).click();
}

async function sendMessage(page: Page, text: string) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await getButton(page, 'Send').click();
}

test('captures a chat from the welcome to the outline', async ({ page, account }) => {
    const { id } = await account.createProfile({ defaultOutfit: 'red hoodie' });
    await account.createWorldItem(id);
    const photoKeys = [await account.uploadFile(PHOTO_PATHS.person)];
    await account.createWorldItem(id, { kind: 'person', label: 'Mom', relation: 'mother', photoKeys });
    await openChat(page, account);
    await captureMainScreen(page, 'chat-welcome');

    await page.getByRole('radio', { name: 'Story' }).click();
    await sendMessage(page, 'First day at a new school with my dog');
    await expect(getButton(page, 'Draft it now')).toBeVisible();
    await captureScreen(page, 'chat-question');

    await getButton(page, 'Draft it now').click();
    await expect(getButton(page, 'Generate')).toBeVisible();
    await captureMainScreen(page, 'chat-outline');

    await getButton(page, 'Report this message').last().click();
    await captureScreen(page, 'chat-report');
});

test('captures the notices of an outline', async ({ page, account }) => {
    await account.createProfile({ defaultOutfit: 'red hoodie' });
    await openChat(page, account);
    await sendMessage(page, 'A routine for bath time');
    await getButton(page, 'Draft it now').click();
    await getButton(page, /^Show all/).click();
    await getButton(page, 'Generate').scrollIntoViewIfNeeded();
    await captureScreen(page, 'chat-outline-personal-care');

    await getButton(page, 'New chat').click();
    await sendMessage(page, 'A first swimming lesson');
    await getButton(page, 'Draft it now').click();
    await expect(getButton(page, 'Use these')).toBeVisible();
    await captureScreen(page, 'chat-outline-outfit');
});

test('captures the request for AI consent', async ({ page, account }) => {
    await account.createProfile();
    await account.api.patch('/account', { hasAiConsent: false });
    await openChat(page, account);
    await sendMessage(page, 'Going to the dentist');
    await expect(page.getByRole('dialog', { name: 'Use the AI service?' })).toBeVisible();
    await captureScreen(page, 'chat-ai-consent');
});

test('captures dictation', async ({ page, account, context }) => {
    const photoKey = await account.uploadFile(PHOTO_PATHS.person);
    await account.createProfile({ name: 'Priya', birthYear: 1998, photoKey });
    await openChat(page, account);
    await page.route(`${API_URL}/transcriptions`, () => undefined);
    await getButton(page, 'Dictate').click();
    await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();
    await captureScreen(page, 'chat-dictation-recording');

    await getButton(page, 'Finish dictating').click();
    await expect(page.getByText('Writing down your words…')).toBeVisible();
    await captureScreen(page, 'chat-dictation-transcribing');

    await context.clearPermissions();
    await context.grantPermissions([]);
    await page.reload();
    await getButton(page, 'Dictate').click();
    await expect(page.getByText('Microphone access is off')).toBeVisible();
    await captureScreen(page, 'chat-dictation-denied');
});

test('captures messages that get no answer', async ({ page, account, context }) => {
    await account.createProfile({ supportNotes: account.email });
    await account.api.post('/dev/ai-faults', {
        capability: 'chat',
        fault: 'malformed',
        match: account.email,
    });
    await openChat(page, account);
    await sendMessage(page, 'Going to the dentist');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'chat-reply-failed');

    await page.route(`${API_URL}/chat`, (route) =>
        route.fulfill({
            status: 429,
            json: { code: 'daily_limit_exceeded', message: 'The daily limit is reached.' },
        }),
    );
    await sendMessage(page, 'He is worried about the noise');
    await expect(getButton(page, 'Send again')).toBeVisible();
    await captureScreen(page, 'chat-message-dropped');

    await context.setOffline(true);
    await getButton(page, 'Send again').click();
    await page.getByRole('textbox', { name: 'Message' }).fill('A very long message. '.repeat(100));
    await captureScreen(page, 'chat-offline-too-long');
});

test('captures the chat with no free creation left and the longest name', async ({ page, account }) => {
    const { id } = await account.createProfile({ name: LONGEST_NAME });
    for (let count = 0; count < 5; count += 1) {
        await account.createGeneratedCreation(id, { type: 'routine', text: 'Brushing teeth' });
    }
    await openChat(page, account);
    await expect(page.getByText('No free creations left')).toBeVisible();
    await captureMainScreen(page, 'chat-no-quota');
});
