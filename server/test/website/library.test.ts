import { describe, expect, it } from 'vitest';

import { buildPage, editCreation, editPage, findCreation } from '../support/creationFactories.js';
import { openEventStream } from '../support/eventStream.js';
import { createProfile, insertApprovedCreation } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createWebsiteClient, signInToWebsite } from './websiteClient.js';

const server = await setUpTestServer();

async function setUpLibrary() {
    const user = await server.createUser();
    const profile = await createProfile(user);
    const creation = await insertApprovedCreation(user, profile.id, { title: 'The park' });
    return { user, creation, client: await signInToWebsite(server, user) };
}

describe('the library', async () => {
    const { user, creation, client } = await setUpLibrary();
    const otherProfile = await createProfile(user, { name: 'Zoë' });
    await insertApprovedCreation(user, otherProfile.id, {
        type: 'routine',
        title: 'Zoë’s café',
        pageTexts: ['I order a crêpe.', 'I pay.'],
    });
    const privatePaths = [
        ['page', `/library/${creation.id}`],
        ['edit form', `/library/${creation.id}/edit`],
        ['PDF', `/library/${creation.id}/pdf`],
        ['picture', `/library/media/${creation.pages[0].imageKey}`],
    ];

    async function listTitles(query: Record<string, string>) {
        const { $ } = await client.openPage(`/library?${new URLSearchParams(query)}`);
        return $.extract({ titles: ['.creation-card strong'] }).titles;
    }

    it.each([
        ['', ['Zoë’s café', 'The park']],
        [" CAFE  zoe's ", ['Zoë’s café']],
        ['crepe', ['Zoë’s café']],
        ['swings', ['The park']],
        ['%', []],
    ])('finds for the search "%s" the titles %j', async (search, expectedTitles) => {
        expect(await listTitles({ search })).toEqual(expectedTitles);
    });

    it('filters by profile', async () => {
        expect(await listTitles({ profileId: otherProfile.id })).toEqual(['Zoë’s café']);
    });

    it('shows the empty state to a new account', async () => {
        const newClient = await signInToWebsite(server, await server.createUser());

        const page = await newClient.openPage('/library');

        expect(page.text).toContain('No stories or routines yet');
    });

    it.each(privatePaths)("serves a creation's %s to its owner", async (_name, path) => {
        expect((await client.agent.get(path)).status).toBe(200);
    });

    it.each(privatePaths)("hides a creation's %s from another account", async (_name, path) => {
        const otherClient = await signInToWebsite(server, await server.createUser());

        expect((await otherClient.agent.get(path)).status).toBe(404);
    });

    it.each(privatePaths)("asks for sign-in before a creation's %s", async (_name, path) => {
        const page = await createWebsiteClient(server).openPage(path);

        expect(page.getFieldValue('returnTo')).toBe(path);
    });
});

describe('the edit form', () => {
    async function openEditForm() {
        const fixture = await setUpLibrary();
        return { ...fixture, page: await fixture.client.openPage(`/library/${fixture.creation.id}/edit`) };
    }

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
        const { user, creation, client } = await setUpLibrary();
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

describe('approval', () => {
    async function openReview(changes = {}) {
        const { user, creation, client } = await setUpLibrary();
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
