import { addHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { STOCK_VOICES } from '../../src/db/stockVoices.js';
import type { Tier } from '../../src/modules/account/account.schemas.js';
import type { ApprovedContent, Creation } from '../../src/modules/creations/creations.schemas.js';
import { pauseAiCalls, recordAiRequests } from '../support/aiRequests.js';
import {
    createApprovedCreation,
    createDraftCreation,
    duplicateCreation,
    editCreation,
    editPage,
    requestApproval,
    waitForCreation,
} from '../support/creationFactories.js';
import { createProfile } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { changeTier, createClonedVoice } from '../voices/voiceFactories.js';

const THREE_KEYS = Array(3).fill(expect.any(String));
const NO_KEYS = [null, null, null];

const server = await setUpTestServer();
const providerVoiceNames = server.dependencies.config.AI_STOCK_VOICES;

function getAudioKeys(content: Creation | ApprovedContent | null) {
    return content?.pages.map((page) => page.audioKey);
}

/** Creates an approved routine, waits for its narration and records the speech requests that follow. */
async function setUpRoutine(tier: Tier = 'standard') {
    const user = await server.createUser({ tier });
    const profile = await createProfile(user);
    const { id } = await createApprovedCreation(user, {
        profileId: profile.id,
        firstPage: { text: 'Sam stands.' },
    });

    async function waitForNarration() {
        await server.waitForJobs();
        return waitForCreation(user, id);
    }
    const routine = await waitForNarration();
    return { user, profile, routine, waitForNarration, listRequests: recordAiRequests(server, 'speech') };
}

describe('tiers', () => {
    it.each([
        ['free', NO_KEYS],
        ['standard', THREE_KEYS],
    ] as const)('stores narration according to the %s tier', async (tier, expectedKeys) => {
        const { routine } = await setUpRoutine(tier);

        expect(getAudioKeys(routine.approvedContent)).toEqual(expectedKeys);
    });

    it('narrates existing creations after an upgrade, without editing them', async () => {
        const { user, routine, waitForNarration } = await setUpRoutine('free');

        await changeTier(server, user, 'standard');

        const creation = await waitForNarration();
        expect(getAudioKeys(creation.approvedContent)).toEqual(THREE_KEYS);
        expect(creation).toMatchObject({
            status: 'approved',
            version: routine.version,
            editId: routine.editId,
        });
    });

    it('keeps syncing audio after a lapse, and stops serving it', async () => {
        const { user, routine, waitForNarration } = await setUpRoutine();

        await changeTier(server, user, 'free');

        expect(await waitForNarration()).toEqual(routine);
        await user.api.get(`/media/${routine.pages[0].audioKey}`).expect(403);
    });
});

describe('text changes', () => {
    it('synthesizes only the changed page', async () => {
        const { user, routine, listRequests } = await setUpRoutine();

        await editPage(user, routine, 2, { text: 'I use the dryer.' });
        await server.waitForJobs();

        expect(listRequests()).toMatchObject([{ text: 'I use the dryer.' }]);
    });

    it('removes the outdated audio at once, from the draft only', async () => {
        const { user, routine } = await setUpRoutine();

        const creation = await editPage(user, routine, 2, { text: 'I use the dryer.' });

        expect(creation.pages[2].audioKey).toBeNull();
        expect(creation.approvedContent).toEqual(routine.approvedContent);
    });

    it('adds audio that finishes after approval to approvedContent', async () => {
        const { user, routine, waitForNarration } = await setUpRoutine();
        const speechCalls = pauseAiCalls(server, 'synthesizeSpeech');
        await requestApproval(user, await editPage(user, routine, 0, { text: 'I sit.' })).expect(200);

        speechCalls.resume();

        expect(getAudioKeys((await waitForNarration()).approvedContent)).toEqual(THREE_KEYS);
    });

    it('discards audio whose text changed during synthesis', async () => {
        const { user, routine, waitForNarration } = await setUpRoutine();
        const speechCalls = pauseAiCalls(server, 'synthesizeSpeech');
        const editedRoutine = await editPage(user, routine, 0, { text: 'I sit.' });
        await speechCalls.waitForCalls();

        await editPage(user, editedRoutine, 0, { text: routine.pages[0].text });
        speechCalls.resume();

        expect(getAudioKeys(await waitForNarration())).toEqual(getAudioKeys(routine));
    });

    it.each(['rate_limit', 'server_error', 'malformed'] as const)('retries after %s', async (fault) => {
        const { user, routine, waitForNarration } = await setUpRoutine();
        server.fakeAi.addFault({ capability: 'speech', fault, count: 1 });

        await editPage(user, routine, 0, { text: 'I sit.' });
        await server.retryFailedJobs();

        expect(getAudioKeys(await waitForNarration())).toEqual(THREE_KEYS);
    });

    it('schedules the retry no earlier than Retry-After', async () => {
        const { user, routine } = await setUpRoutine();
        server.fakeAi.addFault({ capability: 'speech', fault: 'rate_limit', retryAfterSeconds: 3600 });
        const earliestRetryTime = addHours(new Date(), 1);

        await editPage(user, routine, 0, { text: 'I sit.' });
        await server.waitForJobs();

        const { rows } = await server.db.execute(
            sql`select task_identifier from graphile_worker.jobs where run_at >= ${earliestRetryTime}`,
        );
        expect(rows).toEqual([{ task_identifier: 'narrateText' }]);
    });

    it('sends no text after AI consent is withdrawn', async () => {
        const { user, routine, listRequests } = await setUpRoutine();
        await user.api.patch('/account').send({ hasAiConsent: false }).expect(200);

        await editPage(user, routine, 0, { text: 'I sit.' });
        await server.waitForJobs();

        expect(listRequests()).toEqual([]);
    });

    it('synthesizes nothing for an outline or a duplicate', async () => {
        const { user, routine, listRequests } = await setUpRoutine();

        await createDraftCreation(user);
        await duplicateCreation(user, routine);
        await server.waitForJobs();

        expect(listRequests()).toEqual([]);
    });
});

describe('voice changes', () => {
    it("prefers the creation's voice to the profile's, and the profile's to the account's", async () => {
        const { user, profile, routine, listRequests } = await setUpRoutine();

        await user.api.patch('/account').send({ defaultVoiceId: STOCK_VOICES[1].id }).expect(200);
        await server.waitForJobs();
        await user.api
            .put(`/profiles/${profile.id}`)
            .send({ ...profile, defaultVoiceId: STOCK_VOICES[2].id });
        await server.waitForJobs();
        await editCreation(user, routine, { voiceId: STOCK_VOICES[3].id });
        await server.waitForJobs();

        expect([...new Set(listRequests().map(({ voice }) => voice))]).toEqual(
            providerVoiceNames.slice(1, 4),
        );
    });

    it('keeps the approved audio while another voice is tried in the editor', async () => {
        const { user, routine, waitForNarration } = await setUpRoutine();

        await editCreation(user, routine, { voiceId: STOCK_VOICES[1].id });

        const creation = await waitForNarration();
        expect(getAudioKeys(creation)).not.toEqual(getAudioKeys(routine));
        expect(creation.approvedContent).toEqual(routine.approvedContent);
    });

    it('speaks a new name pronunciation and leaves the text unchanged', async () => {
        const { user, profile, waitForNarration, listRequests } = await setUpRoutine();

        await user.api.put(`/profiles/${profile.id}`).send({ ...profile, namePronunciation: 'Sahm' });

        expect((await waitForNarration()).pages[0].text).toBe('Sam stands.');
        expect(listRequests()).toMatchObject([{ text: 'Sahm stands.' }]);
    });
});

describe('a cloned voice', () => {
    async function setUpClonedNarration() {
        const context = await setUpRoutine('voice');
        const voiceId = await createClonedVoice(server, context.user);
        await context.user.api.post(`/voices/${voiceId}/apply`).expect(204);
        return { ...context, voiceId, routine: await context.waitForNarration() };
    }

    it('narrates every page once it is applied', async () => {
        const { listRequests } = await setUpClonedNarration();

        const providerVoiceName = [...server.fakeAi.clonedVoices.keys()].at(-1);
        expect(listRequests().map(({ voice }) => voice)).toEqual(Array(3).fill(providerVoiceName));
    });

    it('is replaced by playable stock narration on the standard tier', async () => {
        const { user, waitForNarration } = await setUpClonedNarration();

        await changeTier(server, user, 'standard');

        const { approvedContent } = await waitForNarration();
        expect((await user.api.get(`/media/${approvedContent?.pages[0].audioKey}`)).status).toBe(200);
    });

    it('has its audio removed on deletion, also after a lapse', async () => {
        const { user, routine, voiceId, waitForNarration } = await setUpClonedNarration();
        await changeTier(server, user, 'free');

        await user.api.delete(`/voices/${voiceId}`).expect(204);

        expect(getAudioKeys((await waitForNarration()).approvedContent)).toEqual(NO_KEYS);
        await user.api.get(`/media/${routine.pages[0].audioKey}`).expect(404);
    });
});
