import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
    editCreation,
    editPage,
    regenerateFirstImage,
    requestApproval,
} from '../support/creationFactories.js';
import { uploadMedia } from '../support/factories.js';
import { readFixture } from '../support/readFixture.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpStory } from './setUpStory.js';

const server = await setUpTestServer();

describe('POST /creations/:id/approve', () => {
    it('publishes the current content, writing hints or not', async () => {
        const { user, story } = await setUpStory(server);
        const creation = await editPage(user, story, 0, { text: 'I must wait.' });

        const { body } = await requestApproval(user, creation);

        expect(body.status).toBe('approved');
        expect(body.approvedContent.pages[0]).toMatchObject({
            text: 'I must wait.',
            imageKey: story.pages[0].imageKey,
        });
    });

    it.each([
        ['text', { text: '' }],
        ['image', { id: randomUUID() }],
    ])('rejects a page without %s', async (_field, changes) => {
        const { user, story } = await setUpStory(server);

        const response = await requestApproval(user, await editPage(user, story, 0, changes)).expect(422);

        expect(response.body.code).toBe('pages_incomplete');
    });

    it('rejects an edit that the creator has not seen', async () => {
        const { user, story } = await setUpStory(server);
        await editCreation(user, story, { title: 'Edited on another device' });

        const response = await requestApproval(user, story).expect(409);

        expect(response.body.code).toBe('stale_edit');
    });

    it('rejects a video that the creator has not seen', async () => {
        const { user, story } = await setUpStory(server);
        const videoKey = await uploadMedia(user, await readFixture('videoWithLocation.mov'));
        await user.api.put(`/pages/${story.pages[0].id}/video`).send({ videoKey }).expect(200);

        const response = await requestApproval(user, story).expect(409);

        expect(response.body.code).toBe('stale_edit');
    });

    it('rejects an image that the creator has not seen', async () => {
        const { user, story } = await setUpStory(server);
        await regenerateFirstImage(user, story);

        const response = await requestApproval(user, story).expect(409);

        expect(response.body.code).toBe('stale_edit');
    });
});
