import { beforeEach, describe, expect, it, vi } from 'vitest';

import { DEFAULT_VOICE_ID, STOCK_VOICES } from '../../src/db/stockVoices.js';
import { pauseAiCalls, recordAiRequests } from '../support/aiRequests.js';
import { createDraftCreation, editCreation } from '../support/creationFactories.js';
import { openEventStream } from '../support/eventStream.js';
import { createProfile } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';
import { waitUntil } from '../support/waitUntil.js';
import { buildVoiceRequest, changeTier, createClonedVoice } from './voiceFactories.js';

const server = await setUpTestServer();

let user: TestUser;

beforeEach(async () => {
    await server.waitForJobs();
    server.fakeAi.clonedVoices.clear();
    user = await server.createUser({ tier: 'voice' });
});

async function listClonedVoices() {
    return (await user.sync()).voices.filter((voice) => voice.kind === 'cloned');
}

/** Submits a voice and returns while the AI service is still cloning it. */
async function startCloning() {
    const request = await buildVoiceRequest(user);
    const cloneCalls = pauseAiCalls(server, 'cloneVoice');
    await user.api.post('/voices').send(request).expect(202);
    await cloneCalls.waitForCalls();

    async function finishCloning() {
        cloneCalls.resume();
        await server.waitForJobs();
    }
    return { request, finishCloning };
}

describe('POST /voices', () => {
    it('moves the voice from processing to ready', async () => {
        const { finishCloning } = await startCloning();
        expect(await listClonedVoices()).toMatchObject([{ state: 'processing' }]);

        await finishCloning();

        expect(await listClonedVoices()).toMatchObject([{ state: 'ready' }]);
    });

    it('sends voice.ready', async () => {
        const stream = await openEventStream(server.url, user.accessToken);

        const voiceId = await createClonedVoice(server, user);

        expect((await stream.waitForEvent('voice.ready')).data).toEqual({ voiceId });
    });

    it('trims the sample to 29 seconds', async () => {
        await createClonedVoice(server, user);

        expect([...server.fakeAi.clonedVoices.values()]).toEqual([expect.closeTo(29, 0)]);
    });

    it('deletes the recording after cloning', async () => {
        const { request, finishCloning } = await startCloning();

        await finishCloning();

        expect((await user.api.get(`/media/${request.sampleKey}`)).status).toBe(404);
    });

    it('clones once on replay', async () => {
        const { request, finishCloning } = await startCloning();

        await user.api.post('/voices').send(request).expect(202);
        await finishCloning();

        expect(server.fakeAi.clonedVoices.size).toBe(1);
    });

    it.each([
        [24, 422],
        [25, 202],
        [45, 202],
        [46, 422],
    ])('answers a sample of %i seconds with %i', async (durationSeconds, expectedStatus) => {
        const response = await user.api.post('/voices').send(await buildVoiceRequest(user, durationSeconds));

        expect(response.status).toBe(expectedStatus);
    });

    it.each([
        ['tier_required', { tier: 'standard' }, {}],
        ['ai_consent_required', { tier: 'voice', hasAiConsent: false }, {}],
        ['validation_failed', { tier: 'voice' }, { hasCloningConsent: false }],
    ] as const)(
        'answers %s for the account %j and the request %j',
        async (expectedCode, account, overrides) => {
            const requester = await server.createUser(account);
            const request = await buildVoiceRequest(requester);

            const response = await requester.api.post('/voices').send({ ...request, ...overrides });

            expect(response.body.code).toBe(expectedCode);
        },
    );

    it('replaces the previous voice here, in its selections and at the AI service', async () => {
        await user.api.post(`/voices/${await createClonedVoice(server, user)}/apply`).expect(204);

        const voiceId = await createClonedVoice(server, user);

        expect(await listClonedVoices()).toMatchObject([{ id: voiceId }]);
        expect((await user.sync()).user.defaultVoiceId).toBe(voiceId);
        expect(server.fakeAi.clonedVoices.size).toBe(1);
    });

    it('keeps the previous voice when cloning fails', async () => {
        const previousVoiceId = await createClonedVoice(server, user);
        server.fakeAi.addFault({ capability: 'cloning', fault: 'server_error', count: 1 });

        const voiceId = await createClonedVoice(server, user);

        const states = Object.fromEntries((await listClonedVoices()).map(({ id, state }) => [id, state]));
        expect(states).toEqual({ [previousVoiceId]: 'ready', [voiceId]: 'failed' });
    });

    it('retries after a failure of the media storage', async () => {
        vi.spyOn(server.dependencies.mediaStorage, 'readFile').mockRejectedValueOnce(new Error('EIO'));
        await createClonedVoice(server, user);

        await server.retryFailedJobs();

        expect(await listClonedVoices()).toMatchObject([{ state: 'ready' }]);
    });

    it('removes a clone that finishes after its account was deleted', async () => {
        const { finishCloning } = await startCloning();
        const listRequests = recordAiRequests(server, 'cloning');
        await user.api.delete('/account').send({ password: user.password }).expect(202);
        await waitUntil(() => listRequests().length === 1);

        await finishCloning();

        expect(server.fakeAi.clonedVoices.size).toBe(0);
    });
});

describe('POST /voices/:id/apply', () => {
    it('makes every profile and creation inherit the voice', async () => {
        const profile = await createProfile(user, { defaultVoiceId: STOCK_VOICES[1].id });
        const draft = await createDraftCreation(user, { profileId: profile.id });
        await editCreation(user, draft, { voiceId: STOCK_VOICES[2].id });
        const voiceId = await createClonedVoice(server, user);
        const { cursor } = await user.sync();

        await user.api.post(`/voices/${voiceId}/apply`).expect(204);

        expect(await user.sync(cursor)).toMatchObject({
            user: { defaultVoiceId: voiceId },
            profiles: [{ defaultVoiceId: null }],
            creations: [{ voiceId: null }],
        });
    });

    it('rejects a cloned voice on the standard tier', async () => {
        const voiceId = await createClonedVoice(server, user);
        await changeTier(server, user, 'standard');

        const response = await user.api.post(`/voices/${voiceId}/apply`);

        expect(response.body.code).toBe('tier_required');
    });
});

describe('DELETE /voices/:id', () => {
    it('restores the default stock voice', async () => {
        const voiceId = await createClonedVoice(server, user);
        await user.api.post(`/voices/${voiceId}/apply`).expect(204);
        const { cursor } = await user.sync();

        await user.api.delete(`/voices/${voiceId}`).expect(204);

        expect(await user.sync(cursor)).toMatchObject({
            user: { defaultVoiceId: DEFAULT_VOICE_ID },
            deletions: [{ recordType: 'voice', id: voiceId }],
        });
    });

    it('retries the removal at the AI service', async () => {
        const voiceId = await createClonedVoice(server, user);
        server.fakeAi.addFault({ capability: 'cloning', fault: 'server_error', count: 1 });

        await user.api.delete(`/voices/${voiceId}`).expect(204);
        await server.retryFailedJobs();

        expect(server.fakeAi.clonedVoices.size).toBe(0);
    });

    it('removes a clone that finishes after the deletion', async () => {
        const { request, finishCloning } = await startCloning();
        const listRequests = recordAiRequests(server, 'cloning');
        await user.api.delete(`/voices/${request.id}`).expect(204);
        await waitUntil(() => listRequests().length === 1);

        await finishCloning();

        expect(server.fakeAi.clonedVoices.size).toBe(0);
    });

    it('does not delete a stock voice', async () => {
        expect((await user.api.delete(`/voices/${DEFAULT_VOICE_ID}`)).status).toBe(404);
    });
});

describe('GET /voices/:id/sample', () => {
    it('synthesizes each stock voice once, for an account without a tier or consent', async () => {
        const freeUser = await server.createUser({ hasAiConsent: false });
        const listRequests = recordAiRequests(server, 'speech');

        for (const { id } of [...STOCK_VOICES, ...STOCK_VOICES]) {
            await freeUser.api
                .get(`/voices/${id}/sample`)
                .expect('Content-Type', 'audio/wav')
                .expect('Content-Disposition', 'inline; filename="media.wav"');
        }

        expect(listRequests().map(({ voice }) => voice)).toEqual(server.dependencies.config.AI_STOCK_VOICES);
    });
});
