import { describe, expect, it, vi } from 'vitest';

import type { ScreeningReply } from '../../src/integrations/ai/prompts/screening.prompt.js';
import type { PageEdit } from '../../src/modules/creations/creations.schemas.js';
import { pauseAiCalls, recordAiRequests } from '../support/aiRequests.js';
import { editPage, regenerateFirstImage, waitForCreation } from '../support/creationFactories.js';
import { createProfile, createWorldItem, insertApprovedCreation } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function setUpScene(firstPage: Partial<PageEdit>, profileOverrides = {}) {
    const user = await server.createUser();
    const profile = await createProfile(user, profileOverrides);
    const creation = await editPage(user, await insertApprovedCreation(user, profile.id), 0, firstPage);
    return { user, creation, listImageRequests: recordAiRequests(server, 'image') };
}

function stubScreeningReply(reply: Partial<ScreeningReply>) {
    vi.spyOn(server.dependencies.ai, 'completeChat').mockResolvedValue(
        JSON.stringify({ setting: '', objects: [], ...reply }),
    );
}

describe('a refused scene', () => {
    it.each([
        ['scene', { page: { sceneDescription: 'A torture scene' } }],
        ['outfit override', { page: { outfitOverride: 'covered in blood' } }],
        ['default outfit', { profile: { defaultOutfit: 'covered in blood' } }],
        ['name', { profile: { name: 'Sam with a gun' } }],
        ['relation', { worldItem: { relation: 'tortured dog' } }],
    ])(
        'gets a 422 and sends nothing when the %s has a listed term',
        async (_field, { page, profile, worldItem }) => {
            const { user, creation } = await setUpScene(
                { sceneDescription: 'A walk with Max', ...page },
                profile,
            );
            await createWorldItem(user, creation.profileId, worldItem);
            const listRequests = recordAiRequests(server);

            const response = await user.api.post(`/pages/${creation.pages[0].id}/image`).expect(422);
            await server.waitForJobs();

            expect(response.body.code).toBe('safety');
            expect(listRequests()).toEqual([]);
        },
    );

    it('is not drawn when only the chat model refuses it', async () => {
        const { user, creation, listImageRequests } = await setUpScene({ sceneDescription: 'Una pelea' });
        stubScreeningReply({ category: 'refused' });

        const { pages } = await regenerateFirstImage(user, creation);

        expect(pages[0].imageError).toBe('safety');
        expect(listImageRequests()).toEqual([]);
    });

    it('is not drawn when it is saved after the image request was accepted', async () => {
        const { user, creation, listImageRequests } = await setUpScene({});
        const imageCalls = pauseAiCalls(server, 'generateImage');
        await user.api.post(`/pages/${creation.pages[0].id}/image`).expect(202);

        await editPage(user, creation, 0, { sceneDescription: 'A torture scene' });
        imageCalls.resume();

        expect((await waitForCreation(user, creation.id)).pages[0].imageError).toBe('safety');
        expect(listImageRequests().filter(({ text }) => text.includes('torture'))).toEqual([]);
    });
});

describe('a personal care scene', () => {
    it('sends no photo and names no person', async () => {
        const { user, creation, listImageRequests } = await setUpScene({
            sceneDescription: 'Nana helps Sam in the bath with a towel.',
        });
        await createWorldItem(user, creation.profileId, { kind: 'person', label: 'Nana', relation: null });

        const { pages } = await regenerateFirstImage(user, creation);

        expect(pages[0]).toMatchObject({ imageState: 'done', isPersonalCare: true });
        expect(listImageRequests()).toMatchObject([
            {
                path: '/images/generations',
                referenceImageCount: 0,
                text: expect.not.stringMatching(/Sam|Nana|person/),
            },
        ]);
    });

    it('is drawn as objects when only the chat model recognizes it', async () => {
        const { user, creation, listImageRequests } = await setUpScene({ sceneDescription: 'Sam duscht.' });
        stubScreeningReply({ category: 'personal_care', setting: 'a bathroom', objects: ['soap', 'Sam'] });

        await regenerateFirstImage(user, creation);

        expect(listImageRequests()).toMatchObject([
            { referenceImageCount: 0, text: expect.stringContaining('Scene: a bathroom, soap\n') },
        ]);
    });

    it('stays personal care when the chat model allows it', async () => {
        const { user, creation, listImageRequests } = await setUpScene({ sceneDescription: 'Sam showers.' });
        stubScreeningReply({ category: 'allowed', setting: 'a bathroom' });

        await regenerateFirstImage(user, creation);

        expect(listImageRequests()).toMatchObject([{ referenceImageCount: 0 }]);
    });

    it.each([
        ['its outfit changes', { sceneDescription: 'Sam duscht.' }, { outfitOverride: 'pajamas' }],
        ['it has text only and is saved again', { text: 'Ich dusche.', sceneDescription: '' }, {}],
    ])("keeps the chat model's flag when %s", async (_description, firstPage, changes) => {
        const { user, creation } = await setUpScene(firstPage);
        stubScreeningReply({ category: 'personal_care', setting: 'a bathroom' });
        await regenerateFirstImage(user, creation);

        const { pages } = await editPage(user, creation, 0, changes);

        expect(pages[0].isPersonalCare).toBe(true);
    });

    it('loses its flag with the outfit that caused it', async () => {
        const { user, creation } = await setUpScene({ outfitOverride: 'underwear' });

        const { pages } = await editPage(user, creation, 0, { outfitOverride: 'pajamas' });

        expect(pages[0].isPersonalCare).toBe(false);
    });

    it('is flagged from its save until the scene changes', async () => {
        const { user, creation } = await setUpScene({ sceneDescription: 'Sam showers.' });

        const editedCreation = await editPage(user, creation, 0, { sceneDescription: 'Sam reads.' });

        expect(creation.pages[0].isPersonalCare).toBe(true);
        expect(editedCreation.pages[0].isPersonalCare).toBe(false);
    });
});

it.each(['server_error', 'rate_limit', 'malformed'] as const)(
    'draws nothing when screening fails with %s',
    async (fault) => {
        const { user, creation, listImageRequests } = await setUpScene({});
        server.fakeAi.addFault({ capability: 'chat', fault });

        const { pages } = await regenerateFirstImage(user, creation);

        expect(pages[0].imageError).toBe('unavailable');
        expect(listImageRequests()).toEqual([]);
    },
);
