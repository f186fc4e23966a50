import { describe, expect, it } from 'vitest';

import { DEFAULT_VOICE_ID, STOCK_VOICES } from '../../src/db/stockVoices.js';
import { limits } from '../../src/limits.js';
import { setUpTestServer } from '../support/testServer.js';
import { insertClonedVoice } from './insertClonedVoice.js';

const server = await setUpTestServer();

describe('PATCH /account', () => {
    it.each([{ displayName: 'Dee' }, { hasAiConsent: false }, { defaultVoiceId: STOCK_VOICES[2].id }, {}])(
        'changes only %j',
        async (changes) => {
            const user = await server.createUser();
            const initialSync = await user.sync();

            await user.api.patch('/account').send(changes).expect(200);

            expect((await user.sync(initialSync.cursor)).user).toEqual({ ...initialSync.user, ...changes });
        },
    );

    it('ignores the tier and the quota count', async () => {
        const user = await server.createUser({ freeCreationsUsed: 5 });

        const response = await user.api.patch('/account').send({ tier: 'voice', freeCreationsUsed: 0 });

        expect(response.body).toMatchObject({
            tier: 'free',
            freeCreationsUsed: 5,
            defaultVoiceId: DEFAULT_VOICE_ID,
        });
    });

    it.each([
        ['standard', 403],
        ['voice', 200],
    ] as const)(
        'answers the selection of a cloned voice on the %s tier with %i',
        async (tier, expectedStatus) => {
            const user = await server.createUser({ tier });
            const voice = await insertClonedVoice(server, user);

            await user.api.patch('/account').send({ defaultVoiceId: voice.id }).expect(expectedStatus);
        },
    );
});

describe('POST /account/password-verification', () => {
    it('accepts the correct password', async () => {
        const { api, password } = await server.createUser();

        await api.post('/account/password-verification').send({ password }).expect(204);
    });

    it('rejects a wrong password with a status that does not end the session', async () => {
        const { api } = await server.createUser();

        const response = await api.post('/account/password-verification').send({ password: 'incorrect' });

        expect(response.status).toBe(403);
        expect(response.body.code).toBe('invalid_password');
    });

    it('limits wrong guesses', async () => {
        const { api } = await server.createUser();
        const sendGuess = () => api.post('/account/password-verification').send({ password: 'incorrect' });
        await Promise.all(Array.from({ length: limits.failedSignInMaxCount }, sendGuess));

        await sendGuess().expect(429);
    });
});
