import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
    buildEdit,
    buildPage,
    createGeneratedCreation,
    duplicateCreation,
    editCreation,
    editPage,
    findCreation,
} from '../support/creationFactories.js';
import { createActivity } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpStory } from './setUpStory.js';

const server = await setUpTestServer();

function buildPages(pageCount: number, overrides = {}) {
    return Array.from({ length: pageCount }, () => buildPage(overrides));
}

describe('PUT /creations/:id', () => {
    it("returns a change of only page 3's text in the next sync", async () => {
        const { user, story } = await setUpStory(server);
        const { cursor } = await user.sync();

        await editPage(user, story, 2, { text: 'The park has a slide.' });

        expect((await user.sync(cursor)).creations[0].pages[2].text).toBe('The park has a slide.');
    });

    it('keeps the image of each reordered page', async () => {
        const { user, story } = await setUpStory(server);
        const reorderedPages = story.pages.toReversed();

        const { pages } = await editCreation(user, story, { pages: reorderedPages });

        expect(pages).toEqual(reorderedPages.map((page, order) => ({ ...page, order })));
    });

    it('adds a page without requesting its image', async () => {
        const { user, story } = await setUpStory(server);
        const newPage = buildPage();

        const { pages } = await editCreation(user, story, { pages: [newPage, ...story.pages] });

        expect(pages[0]).toMatchObject({ id: newPage.id, imageState: 'pending', isImageQueued: false });
    });

    it('deletes a page that the edit omits', async () => {
        const { user, story } = await setUpStory(server);
        const longerStory = await editCreation(user, story, { pages: [...story.pages, buildPage()] });

        const { pages } = await editCreation(user, longerStory, { pages: story.pages });

        expect(pages).toEqual(story.pages);
    });

    it('ignores image and audio fields in the request', async () => {
        const { user, story } = await setUpStory(server);

        const { pages } = await editPage(user, story, 0, { imageKey: randomUUID(), audioKey: randomUUID() });

        expect(pages[0]).toEqual(story.pages[0]);
    });

    it('returns an approved creation to review and keeps approvedContent', async () => {
        const { user, story } = await setUpStory(server);

        const creation = await editPage(user, story, 0, { text: 'I put on my' });

        expect(creation).toMatchObject({
            status: 'ready_for_review',
            approvedContent: story.approvedContent,
        });
    });

    it.each([
        ['a blank outfit as null', { outfitOverride: '  ' }, { outfitOverride: null }],
        ['300 emoji', { text: '🦷'.repeat(300) }, { text: '🦷'.repeat(300) }],
        ['a timer', { timerSeconds: 120 }, { timerSeconds: 120 }],
        ['writing hints', { text: 'I must wait.' }, { hints: [{ code: 'judging_word', excerpt: 'must' }] }],
    ])('stores %s', async (_description, changes, expectedPage) => {
        const { user, story } = await setUpStory(server);

        const { pages } = await editPage(user, story, 0, changes);

        expect(pages[0]).toMatchObject(expectedPage);
    });

    it.each([
        ['a story of 3 pages', { pages: buildPages(3) }, 'pages'],
        ['a story of 17 pages', { pages: buildPages(17) }, 'pages'],
        ['a long title', { title: 'a'.repeat(101) }, 'title'],
        ['a long text', { pages: buildPages(4, { text: 'a'.repeat(301) }) }, 'pages.0.text'],
        [
            'a long scene',
            { pages: buildPages(4, { sceneDescription: 'a'.repeat(1001) }) },
            'pages.0.sceneDescription',
        ],
        [
            'a long outfit',
            { pages: buildPages(4, { outfitOverride: 'a'.repeat(201) }) },
            'pages.0.outfitOverride',
        ],
    ])('rejects %s and changes nothing', async (_description, changes, expectedField) => {
        const { user, story } = await setUpStory(server);

        const response = await user.api
            .put(`/creations/${story.id}`)
            .send(buildEdit(story, changes))
            .expect(400);

        expect(Object.keys(response.body.fieldErrors)).toContain(expectedField);
        expect(await findCreation(user, story.id)).toEqual(story);
    });

    it.each([
        [1, 400],
        [20, 200],
        [21, 400],
    ])('answers a routine of %i steps with %i', async (stepCount, expectedStatus) => {
        const user = await server.createUser();
        const routine = await createGeneratedCreation(user);

        const response = await user.api
            .put(`/creations/${routine.id}`)
            .send(buildEdit(routine, { pages: buildPages(stepCount) }));

        expect(response.status).toBe(expectedStatus);
    });
});

describe('POST /creations/:id/duplicate', () => {
    it('creates an unapproved copy with the same images and new page ids', async () => {
        const { user, story } = await setUpStory(server);

        const copy = await duplicateCreation(user, story);

        expect(copy).toMatchObject({
            title: `${story.title} (2)`,
            status: 'ready_for_review',
            approvedContent: null,
            pages: story.pages.map(({ id, text, imageKey }) => ({
                id: expect.not.stringContaining(id),
                text,
                imageKey,
            })),
        });
    });

    it('creates one copy on replay', async () => {
        const { user, story } = await setUpStory(server);
        const copy = await duplicateCreation(user, story);

        expect(await duplicateCreation(user, story, copy.id)).toEqual(copy);
    });
});

describe('DELETE /creations/:id', () => {
    it('syncs the deletion and unlinks its activities', async () => {
        const { user, story } = await setUpStory(server);
        await createActivity(user, story.profileId, { creationId: story.id });
        const { cursor } = await user.sync();

        await user.api.delete(`/creations/${story.id}`).expect(204);

        expect(await user.sync(cursor)).toMatchObject({
            deletions: [{ recordType: 'creation', id: story.id }],
            planDays: [{ activities: [{ title: 'Breakfast', creationId: null }] }],
        });
    });

    it('removes an image with the last creation that uses it', async () => {
        const { user, story } = await setUpStory(server);
        const copy = await duplicateCreation(user, story);
        const mediaStatuses = [];

        for (const { id } of [story, copy]) {
            await user.api.delete(`/creations/${id}`).expect(204);
            mediaStatuses.push((await user.api.get(`/media/${story.pages[0].imageKey}`)).status);
        }

        expect(mediaStatuses).toEqual([200, 404]);
    });
});
