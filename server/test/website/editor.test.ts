import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { websiteSessions } from '../../src/db/schema/index.js';
import { buildPage, editCreation, editPage, findCreation } from '../support/creationFactories.js';
import { openEventStream } from '../support/eventStream.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpLibrary } from './setUpLibrary.js';

const server = await setUpTestServer();

async function openEditForm() {
    const fixture = await setUpLibrary(server);
    return { ...fixture, page: await fixture.client.openPage(`/library/${fixture.creation.id}/edit`) };
}

describe('the edit form', () => {
    it('saves the title and page text for the next sync', async () => {
        const { user, creation, page } = await openEditForm();

        await page.submitForm('Save', { title: ' The big park ', 'pages.2.text': 'Swings.\r\nSlides.' });

        const { title, pages } = await findCreation(user, creation.id);
        expect([title, pages[2].text]).toEqual(['The big park', 'Swings.\nSlides.']);
    });

    it('pushes the edit to the app', async () => {
        const { user, creation, page } = await openEditForm();
        const stream = await openEventStream(server.url, user.accessToken);

        await page.submitForm('Save', { title: 'The big park' });

        expect((await stream.waitForEvent('creation.updated')).data).toEqual({ creationId: creation.id });
    });

    it('keeps the fields that it does not show', async () => {
        const { user, creation, client } = await setUpLibrary(server);
        const hiddenFields = {
            sceneDescription: 'A "big" <gate>',
            outfitOverride: 'raincoat',
            timerSeconds: 60,
        };
        await editPage(user, creation, 0, hiddenFields);
        const page = await client.openPage(`/library/${creation.id}/edit`);

        await page.submitForm('Save', { 'pages.0.text': 'New text.' });

        const { pages } = await findCreation(user, creation.id);
        expect(pages[0]).toMatchObject({
            ...hiddenFields,
            text: 'New text.',
            imageKey: creation.pages[0].imageKey,
        });
    });

    it('keeps overlong text on screen with the error beside it', async () => {
        const { page } = await openEditForm();
        const text = 'x'.repeat(301);

        const result = await page.submitForm('Save', { 'pages.1.text': text });

        expect(result.getFieldError('pages.1.text')).toBe('Use at most 300 characters.');
        expect(result.getFieldValue('pages.1.text')).toBe(text);
    });

    it('leaves a creation approved when nothing changed', async () => {
        const { user, creation, page } = await openEditForm();

        await page.submitForm('Save');

        expect((await findCreation(user, creation.id)).status).toBe('approved');
    });

    it('makes no copy when it is sent twice', async () => {
        const { user, page } = await openEditForm();
        await page.submitForm('Save', { title: 'The big park' });

        await page.submitForm('Save', { title: 'The big park' });

        expect((await user.sync()).creations).toHaveLength(1);
    });

    it('reports a conflict and links to the losing edit when it is stale', async () => {
        const { user, creation, client, page } = await openEditForm();
        await editPage(user, creation, 0, { text: 'From the app.' });

        const result = await page.submitForm('Save', { 'pages.0.text': 'From the web.' });

        const copyPage = await client.openPage(result.$('a:contains("Open the copy")').attr('href'));
        expect(result.text).toContain('From the web.');
        expect(copyPage.text).toContain('From the app.');
    });

    it('keeps an edit of a deleted creation as a copy', async () => {
        const { user, creation, page } = await openEditForm();
        await user.api.delete(`/creations/${creation.id}`);

        const result = await page.submitForm('Save', { 'pages.0.text': 'From the web.' });

        expect(result.text).toMatch(/kept as this copy.*From the web\./);
    });
});

describe('an edit form whose session has ended', () => {
    const TYPED_VALUES = { 'pages.0.text': 'Typed text.' };
    type EditFixture = Awaited<ReturnType<typeof openEditForm>>;

    async function expireSession({ user }: EditFixture) {
        await server.db.delete(websiteSessions).where(eq(websiteSessions.userId, user.id));
    }

    async function signOutInOtherTab({ client }: EditFixture) {
        await (await client.openPage('/library')).submitForm('Sign out');
    }

    async function signInAgainInOtherTab({ client, user: { email, password } }: EditFixture) {
        await (await client.openPage('/sign-in')).submitForm('Sign in', { email, password });
    }

    async function submitFormAfter(endSession: (fixture: EditFixture) => Promise<void>) {
        const fixture = await openEditForm();
        await endSession(fixture);
        return { ...fixture, page: await fixture.page.submitForm('Save', TYPED_VALUES) };
    }

    it.each([
        ['its expiry', expireSession],
        ['a sign-out in another tab', signOutInOtherTab],
        ['a new sign-in in another tab', signInAgainInOtherTab],
    ])('shows the typed text unsaved after %s', async (_description, endSession) => {
        const { user, creation, page } = await submitFormAfter(endSession);

        expect(page.getFieldValue('pages.0.text')).toBe('Typed text.');
        expect(await findCreation(user, creation.id)).toEqual(creation);
    });

    it('signs in and saves in one step', async () => {
        const { user, page } = await submitFormAfter(signOutInOtherTab);

        const result = await page.submitForm('Sign in and save', {
            email: user.email,
            password: user.password,
        });

        expect(result.text).toMatch(/Your changes are saved.*Typed text\./);
    });

    it('keeps the typed text after a wrong password', async () => {
        const { user, page } = await submitFormAfter(expireSession);

        const result = await page.submitForm('Sign in and save', {
            email: user.email,
            password: 'incorrect',
        });

        expect(result.text).toMatch(/don’t match.*Typed text\./);
    });

    it("keeps the typed text after another account's sign-in", async () => {
        const { page } = await submitFormAfter(expireSession);
        const { email, password } = await server.createUser();

        const result = await page.submitForm('Sign in and save', { email, password });

        expect(result.text).toMatch(/another account.*Typed text\./);
    });

    it('shows no text that another site submitted', async () => {
        const { page } = await submitFormAfter(async (fixture) => {
            await signOutInOtherTab(fixture);
            fixture.client.agent.set('Sec-Fetch-Site', 'cross-site');
        });

        expect(page.heading).toBe('This page has expired');
    });
});

describe('approval', () => {
    async function openReview(changes = {}) {
        const { user, creation, client } = await setUpLibrary(server);
        const editedCreation = await editCreation(user, creation, { title: 'Reviewed', ...changes });
        return { user, creation: editedCreation, page: await client.openPage(`/library/${creation.id}`) };
    }

    it('stores the reviewed content', async () => {
        const { user, creation, page } = await openReview();

        await page.submitForm('Approve');

        expect((await findCreation(user, creation.id)).approvedContent.title).toBe('Reviewed');
    });

    it('is refused for content that changed after the page was opened', async () => {
        const { user, creation, page } = await openReview();
        await editCreation(user, creation, { title: 'Unseen' });

        const result = await page.submitForm('Approve');

        expect(result.$('[role=alert]').text()).toContain('Not approved');
    });

    it('counts the pages that need an image', async () => {
        const { page } = await openReview({ pages: Array.from({ length: 4 }, () => buildPage()) });

        const result = await page.submitForm('Approve');

        expect(result.$('[role=alert]').text()).toContain('4 pages need an image.');
    });
});
