import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { pauseAiCalls, recordAiRequests } from '../support/aiRequests.js';
import {
    buildPage,
    createDraftCreation,
    createGeneratedCreation,
    editCreation,
    editPage,
    generateCreation,
    regenerateFirstImage,
    waitForCreation,
} from '../support/creationFactories.js';
import { createProfile, createWorldItem } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('POST /creations/:id/generate', () => {
    it('gives every page an image and ends in ready_for_review', async () => {
        const user = await server.createUser();

        const creation = await createGeneratedCreation(user);

        expect(creation.status).toBe('ready_for_review');
        expect(creation.pages.map((page) => page.imageState)).toEqual(['done', 'done', 'done']);
        await user.api.get(`/media/${creation.pages[0].imageKey}`).expect('Content-Type', 'image/jpeg');
    });

    it('changes neither version nor editId', async () => {
        const user = await server.createUser();
        const draft = await createDraftCreation(user);

        const creation = await generateCreation(user, draft);

        expect(creation).toMatchObject({ version: draft.version, editId: draft.editId });
    });

    it('requires AI consent', async () => {
        const user = await server.createUser();
        const draft = await createDraftCreation(user);
        await user.api.patch('/account').send({ hasAiConsent: false }).expect(200);

        const response = await user.api.post(`/creations/${draft.id}/generate`).expect(403);

        expect(response.body.code).toBe('ai_consent_required');
    });

    it("prioritizes each job by its owner's count of outstanding images", async () => {
        const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];
        const requests = await Promise.all(
            [firstUser, firstUser, secondUser].map(async (user) => ({
                user,
                draft: await createDraftCreation(user),
            })),
        );
        pauseAiCalls(server, 'generateImage');

        for (const { user, draft } of requests) {
            await user.api.post(`/creations/${draft.id}/generate`).expect(202);
        }

        const { rows } = await server.db.execute(
            sql`select priority from graphile_worker.jobs where task_identifier = 'generatePageImage' order by id`,
        );
        expect(rows.map((row) => row.priority)).toEqual([0, 1, 2, 3, 4, 5, 0, 1, 2]);
    });

    it('draws a page again when its scene changes during generation', async () => {
        const user = await server.createUser();
        const draft = await createDraftCreation(user);
        const imageCalls = pauseAiCalls(server, 'generateImage');
        const listRequests = recordAiRequests(server, 'image');
        await user.api.post(`/creations/${draft.id}/generate`).expect(202);
        await imageCalls.waitForCalls(3);

        await editPage(user, draft, 0, { sceneDescription: 'Sam at a blue sink.' });
        imageCalls.resume();

        const { pages } = await waitForCreation(user, draft.id);
        expect(listRequests().filter(({ text }) => text.includes('blue sink'))).toHaveLength(1);
        expect(pages[0]).toMatchObject({ imageState: 'done', previousImageKey: null });
    });

    it('sets ready_for_review when the pages with outstanding images are deleted', async () => {
        const user = await server.createUser();
        const draft = await createDraftCreation(user);
        pauseAiCalls(server, 'generateImage');
        await user.api.post(`/creations/${draft.id}/generate`).expect(202);

        const creation = await editCreation(user, draft, { pages: [buildPage(), buildPage()] });

        expect(creation.status).toBe('ready_for_review');
    });
});

describe('POST /pages/:id/image', () => {
    it('prefers the outfit override to the default outfit', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user, { defaultOutfit: 'red hoodie' });
        const creation = await createGeneratedCreation(user, { profileId: profile.id });
        const listRequests = recordAiRequests(server, 'image');

        await regenerateFirstImage(user, await editPage(user, creation, 0, { outfitOverride: 'pajamas' }));

        expect(listRequests()[0].text).toContain('pajamas');
        expect(listRequests()[0].text).not.toContain('red hoodie');
    });

    it('sends the photos of the profile and of the mentioned world items only', async () => {
        const user = await server.createUser();
        const creation = await createGeneratedCreation(user, {
            firstPage: { sceneDescription: "Sam fills Max's bowl." },
        });
        await createWorldItem(user, creation.profileId, { label: 'Max' });
        await createWorldItem(user, creation.profileId, { label: 'Luna' });
        const listRequests = recordAiRequests(server, 'image');

        await regenerateFirstImage(user, creation);

        expect(listRequests()).toMatchObject([
            {
                path: '/images/edits',
                referenceImageCount: 2,
                text: expect.stringContaining('2: Max (pet, dog)'),
            },
        ]);
    });

    it('sends the photo of a world item that only the page text names', async () => {
        const user = await server.createUser();
        const creation = await createGeneratedCreation(user, {
            firstPage: { text: 'I feed Max.', sceneDescription: 'Sam feeds the dog.' },
        });
        await createWorldItem(user, creation.profileId, { label: 'Max' });
        const listRequests = recordAiRequests(server, 'image');

        await regenerateFirstImage(user, creation);

        expect(listRequests()[0].text).toContain('Reference image 2: Max (pet, dog)');
    });

    it('draws the page text when the scene is blank', async () => {
        const user = await server.createUser();
        const creation = await createGeneratedCreation(user, { firstPage: { sceneDescription: ' ' } });
        const listRequests = recordAiRequests(server, 'image');

        await regenerateFirstImage(user, creation);

        expect(listRequests()[0].text).toContain('Scene: I turn on the tap.');
    });

    it('rejects a page without text or scene', async () => {
        const user = await server.createUser();
        const creation = await createGeneratedCreation(user);
        await editPage(user, creation, 0, { text: '', sceneDescription: '' });

        const response = await user.api.post(`/pages/${creation.pages[0].id}/image`).expect(400);

        expect(response.body.fieldErrors).toEqual({ 'pages.0.sceneDescription': 'Required' });
    });

    it('is rejected while the creation is drafting', async () => {
        const user = await server.createUser();
        const draft = await createDraftCreation(user);

        const response = await user.api.post(`/pages/${draft.pages[0].id}/image`).expect(409);

        expect(response.body.code).toBe('invalid_status');
    });
});
