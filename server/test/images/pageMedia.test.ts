import { describe, expect, it } from 'vitest';

import { setUpStory } from '../creations/setUpStory.js';
import { pauseAiCalls } from '../support/aiRequests.js';
import {
    createDraftCreation,
    createGeneratedCreation,
    regenerateFirstImage,
    requestApproval,
    waitForCreation,
} from '../support/creationFactories.js';
import { uploadMedia, uploadPhoto } from '../support/factories.js';
import { readFixture } from '../support/readFixture.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

const server = await setUpTestServer();

function putPhoto(user: TestUser, pageId: string, imageKey: string) {
    return user.api.put(`/pages/${pageId}/photo`).send({ imageKey });
}

describe('PUT /pages/:id/photo', () => {
    it('unblocks approval of a scene that cannot be drawn', async () => {
        const user = await server.createUser();
        server.fakeAi.addFault({ capability: 'image', fault: 'refusal', match: 'the tap' });
        const creation = await createGeneratedCreation(user);

        const response = await putPhoto(user, creation.pages[0].id, await uploadPhoto(user));

        expect((await requestApproval(user, response.body)).status).toBe(200);
    });

    it('needs a new approval before it reaches approvedContent', async () => {
        const { user, story } = await setUpStory(server);

        const response = await putPhoto(user, story.pages[0].id, await uploadPhoto(user));

        expect(response.body).toMatchObject({
            status: 'ready_for_review',
            approvedContent: story.approvedContent,
        });
    });

    it('is not overwritten by an image job that was running', async () => {
        const { user, story } = await setUpStory(server);
        const imageKey = await uploadPhoto(user);
        const imageCalls = pauseAiCalls(server, 'generateImage');
        await user.api.post(`/pages/${story.pages[0].id}/image`).expect(202);
        await imageCalls.waitForCalls();

        await putPhoto(user, story.pages[0].id, imageKey);
        imageCalls.resume();
        await server.waitForJobs();

        expect((await waitForCreation(user, story.id)).pages[0]).toMatchObject({
            imageKey,
            imageSource: 'photo',
        });
    });

    it('is rejected while the creation is drafting', async () => {
        const user = await server.createUser();
        const draft = await createDraftCreation(user);

        const response = await putPhoto(user, draft.pages[0].id, await uploadPhoto(user));

        expect(response.body.code).toBe('invalid_status');
    });
});

describe('PUT /pages/:id/video', () => {
    it('adds a video that approval publishes', async () => {
        const { user, story } = await setUpStory(server);
        const video = await readFixture('videoWithLocation.mov');
        const videoKey = await uploadMedia(user, video);

        const response = await user.api.put(`/pages/${story.pages[0].id}/video`).send({ videoKey });

        expect((await requestApproval(user, response.body)).body.approvedContent.pages[0].videoKey).toBe(
            videoKey,
        );
    });

    it('rejects the key of a photo', async () => {
        const { user, story } = await setUpStory(server);
        const [page] = story.pages;

        const response = await user.api.put(`/pages/${page.id}/video`).send({ videoKey: page.imageKey });

        expect(response.body.code).toBe('validation_failed');
    });
});

describe('POST /pages/:id/image/undo', () => {
    it('restores a photo that a regeneration replaced', async () => {
        const { user, story } = await setUpStory(server);
        const imageKey = await uploadPhoto(user);
        await putPhoto(user, story.pages[0].id, imageKey);
        await regenerateFirstImage(user, story);

        const response = await user.api.post(`/pages/${story.pages[0].id}/image/undo`);

        expect(response.body.pages[0]).toMatchObject({
            imageKey,
            imageSource: 'photo',
            previousImageKey: null,
        });
    });

    it('returns a failed regeneration to done', async () => {
        const { user, story } = await setUpStory(server);
        server.fakeAi.addFault({ capability: 'image', fault: 'server_error' });
        await regenerateFirstImage(user, story);

        const response = await user.api.post(`/pages/${story.pages[0].id}/image/undo`);

        expect(response.body.pages[0]).toEqual(story.pages[0]);
    });

    it('changes nothing without a previous image', async () => {
        const { user, story } = await setUpStory(server);

        const response = await user.api.post(`/pages/${story.pages[0].id}/image/undo`);

        expect(response.body).toEqual(story);
    });
});
