import { describe, expect, it } from 'vitest';
import { createSilentWav } from '../../dev/fake-ai/minimalRenderers.js';
import { dailyUsage } from '../../src/db/schema/index.js';
import { getUsageDate } from '../../src/modules/account/dailyLimit.js';
import { buildChatMessage, createDraftCreation } from '../support/creationFactories.js';
import { createProfile } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

const server = await setUpTestServer();

describe('daily limit', () => {
    async function setDailyUsage(user: TestUser, kind: 'image' | 'chat' | 'transcription', count: number) {
        await server.db.insert(dailyUsage).values({ ownerId: user.id, date: getUsageDate(), kind, count });
    }

    it.each([
        ['free', 197, 202],
        ['free', 198, 429],
        ['standard', 1997, 202],
        ['standard', 1998, 429],
    ] as const)(
        'on the %s tier, after %i images, answers 3 more with %i',
        async (tier, count, expectedStatus) => {
            const user = await server.createUser({ tier });
            const draft = await createDraftCreation(user);
            await setDailyUsage(user, 'image', count);

            const response = await user.api.post(`/creations/${draft.id}/generate`);

            expect(response.status).toBe(expectedStatus);
        },
    );

    it('rejects chat message 201 and names the limit', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user);
        await setDailyUsage(user, 'chat', 200);

        const response = await user.api.post('/chat').send(buildChatMessage(profile.id)).expect(429);

        expect(response.body).toEqual({
            code: 'daily_limit_exceeded',
            message: expect.stringContaining('200'),
        });
    });

    it('rejects transcription 201', async () => {
        const user = await server.createUser();
        await setDailyUsage(user, 'transcription', 200);

        const response = await user.api
            .post('/transcriptions')
            .attach('file', await createSilentWav(1), 'recording');

        expect(response.body.code).toBe('daily_limit_exceeded');
    });
});
