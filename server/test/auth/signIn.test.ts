import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users } from '../../src/db/schema/index.js';
import { DEFAULT_VOICE_ID } from '../../src/db/stockVoices.js';
import { limits } from '../../src/limits.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ env: { TRUSTED_PROXY_COUNT: '1', REGISTRATIONS_PER_HOUR: '2' } });

let addressCount = 0;

function createClientAddress() {
    addressCount += 1;
    return `192.0.2.${addressCount}`;
}

function postRegistration(fields = {}, clientAddress = createClientAddress()) {
    return server.api
        .post('/auth/register')
        .set('X-Forwarded-For', clientAddress)
        .send({
            email: `${randomUUID()}@example.com`,
            password: 'long enough',
            displayName: 'Dana',
            ...fields,
        });
}

function postLogin(email: string, password: string, clientAddress = createClientAddress()) {
    return server.api.post('/auth/login').set('X-Forwarded-For', clientAddress).send({ email, password });
}

describe('POST /auth/register', () => {
    it('starts a free account without consent', async () => {
        const response = await postRegistration({ email: ' Dana@Example.COM ' });

        expect(response.status).toBe(201);
        expect(response.body.user).toMatchObject({
            email: 'dana@example.com',
            tier: 'free',
            freeCreationsUsed: 0,
            defaultVoiceId: DEFAULT_VOICE_ID,
            hasAcceptedDisclaimer: false,
            hasAiConsent: false,
        });
    });

    it('stores the password as an argon2id hash', async () => {
        const response = await postRegistration();

        const [user] = await server.db.select().from(users).where(eq(users.id, response.body.user.id));
        expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    });

    it('rejects an address that differs from a registered one only by case', async () => {
        const user = await server.createUser();

        const response = await postRegistration({ email: user.email.toUpperCase() });

        expect(response.status).toBe(409);
        expect(response.body.code).toBe('email_taken');
    });

    it.each([
        ['email', 'dana'],
        ['password', 'a'.repeat(7)],
        ['password', 'a'.repeat(129)],
        ['displayName', ' '],
    ])('names the field when %s is %j', async (field, value) => {
        const response = await postRegistration({ [field]: value });

        expect(response.status).toBe(400);
        expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
    });

    it('limits the registrations from one address', async () => {
        const clientAddress = createClientAddress();
        await postRegistration({}, clientAddress).expect(201);
        await postRegistration({}, clientAddress).expect(201);

        const response = await postRegistration({}, clientAddress);

        expect(response.status).toBe(429);
        expect(response.body.message).toBe('The limit is 2 registrations per 60 minutes.');
    });
});

describe('POST /auth/login', () => {
    async function failSignIns(email: string, clientAddress: string, attemptCount: number) {
        await Promise.all(
            Array.from({ length: attemptCount }, () =>
                postLogin(email, 'incorrect', clientAddress).expect(401),
            ),
        );
    }

    it('forbids caching of the tokens', async () => {
        const user = await server.createUser();

        const response = await postLogin(user.email, user.password);

        expect(response.get('Cache-Control')).toBe('no-store');
    });

    it('ignores the case and padding of the email address', async () => {
        const user = await server.createUser();

        const response = await postLogin(` ${user.email.toUpperCase()} `, user.password);

        expect(response.body.user.id).toBe(user.id);
    });

    it('accepts a password typed with decomposed accents', async () => {
        const { body } = await postRegistration({ password: 'crème brûlée' });

        await postLogin(body.user.email, 'crème brûlée'.normalize('NFD')).expect(200);
    });

    it('answers a wrong password and an unknown address alike', async () => {
        const user = await server.createUser();

        const wrongPassword = await postLogin(user.email, 'incorrect');
        const unknownAddress = await postLogin('unknown@example.com', 'incorrect');

        expect(wrongPassword.body.code).toBe('invalid_credentials');
        expect(unknownAddress.body).toEqual(wrongPassword.body);
    });

    it('rejects even the correct password after 10 failures', async () => {
        const user = await server.createUser();
        const clientAddress = createClientAddress();
        await failSignIns(user.email, clientAddress, limits.failedSignInMaxCount);

        const response = await postLogin(user.email, user.password, clientAddress);

        expect(response.body.code).toBe('rate_limited');
        expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
    });

    it('accepts the user from another address after 10 failures', async () => {
        const user = await server.createUser();
        await failSignIns(user.email, createClientAddress(), limits.failedSignInMaxCount);

        await postLogin(user.email, user.password).expect(200);
    });

    it('does not count successful sign-ins', async () => {
        const user = await server.createUser();
        const clientAddress = createClientAddress();
        await failSignIns(user.email, clientAddress, limits.failedSignInMaxCount - 1);
        await postLogin(user.email, user.password, clientAddress);

        await postLogin(user.email, user.password, clientAddress).expect(200);
    });
});
