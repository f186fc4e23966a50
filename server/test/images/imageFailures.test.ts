import { describe, expect, it, vi } from 'vitest';
import { MAX_INTERNAL_ERROR_RETRIES } from '../../src/shouldRetryJob.js';
import { setUpStory } from '../creations/setUpStory.js';
import { recordAiRequests } from '../support/aiRequests.js';
import {
    createGeneratedCreation,
    findCreation,
    generateCreation,
    regenerateFirstImage,
} from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('a failure of the AI service', () => {
    it.each([
        ['refusal', 'safety'],
        ['rate_limit', 'unavailable'],
        ['server_error', 'unavailable'],
        ['malformed', 'unavailable'],
    ] as const)('marks only the affected page as failed after %s', async (fault, imageError) => {
        server.fakeAi.addFault({ capability: 'image', fault, match: 'soap' });

        const creation = await createGeneratedCreation(await server.createUser());

        expect(creation).toMatchObject({
            status: 'ready_for_review',
            pages: [{ imageState: 'done' }, { imageState: 'failed', imageError }, { imageState: 'done' }],
        });
    });

    it('clears the error when a retry succeeds', async () => {
        const user = await server.createUser();
        server.fakeAi.addFault({ capability: 'image', fault: 'server_error', match: 'the tap', count: 1 });
        const creation = await createGeneratedCreation(user);

        const { pages } = await regenerateFirstImage(user, creation);

        expect(pages[0]).toMatchObject({ imageState: 'done', imageError: null });
    });

    it('keeps the existing image when a regeneration fails', async () => {
        const user = await server.createUser();
        const creation = await createGeneratedCreation(user);
        server.fakeAi.addFault({ capability: 'image', fault: 'server_error' });

        const { pages } = await regenerateFirstImage(user, creation);

        expect(pages[0]).toMatchObject({ imageState: 'failed', imageKey: creation.pages[0].imageKey });
    });

    it('does not request a refused image again on a repeated Generate', async () => {
        const user = await server.createUser();
        server.fakeAi.addFault({ capability: 'image', fault: 'refusal', match: 'soap' });
        const creation = await createGeneratedCreation(user);
        const listRequests = recordAiRequests(server);

        await generateCreation(user, creation);

        expect(listRequests()).toEqual([]);
    });
});

describe('a failure of the database or the media storage', () => {
    it('is retried by the job', async () => {
        const { user, story } = await setUpStory(server);
        vi.spyOn(server.dependencies.mediaStorage, 'writeFile').mockRejectedValueOnce(new Error('EIO'));
        await user.api.post(`/pages/${story.pages[0].id}/image`).expect(202);

        await server.retryFailedJobs();

        expect((await findCreation(user, story.id)).pages[0].imageState).toBe('done');
    });

    it('fails the page when it persists', async () => {
        const { user, story } = await setUpStory(server);
        vi.spyOn(server.dependencies.mediaStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
        await user.api.post(`/pages/${story.pages[0].id}/image`).expect(202);

        for (let retryCount = 0; retryCount < MAX_INTERNAL_ERROR_RETRIES; retryCount += 1) {
            await server.retryFailedJobs();
        }

        expect((await findCreation(user, story.id)).pages[0].imageError).toBe('unavailable');
    });
});
