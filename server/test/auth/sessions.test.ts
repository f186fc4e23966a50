import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { sessions } from '../../src/db/schema/index.js';
import { importTokenKey, signAccessToken, verifyToken } from '../../src/modules/auth/tokens.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const { tokenKey } = server.dependencies;

function postRefresh(refreshToken: string) {
    return server.api.post('/auth/refresh').send({ refreshToken });
}

function getSync(accessToken: string) {
    return server.api.get('/sync').auth(accessToken, { type: 'bearer' });
}

describe('an access token', () => {
    it('is rejected after it expires', async () => {
        const user = await server.createUser();
        const claims = await verifyToken(tokenKey, 'access', user.accessToken);

        const response = await getSync(await signAccessToken(tokenKey, claims, -1));

        expect(response.status).toBe(401);
        expect(response.body.code).toBe('invalid_token');
    });

    it('is rejected when it was signed with another secret', async () => {
        const user = await server.createUser();
        const claims = await verifyToken(tokenKey, 'access', user.accessToken);

        await getSync(await signAccessToken(await importTokenKey('another secret'), claims, 60)).expect(401);
    });

    it('cannot be replaced by a refresh token', async () => {
        const user = await server.createUser();

        await getSync(user.refreshToken).expect(401);
    });
});

describe('POST /auth/refresh', () => {
    it('returns a working access token', async () => {
        const user = await server.createUser();

        const { body } = await postRefresh(user.refreshToken);

        await getSync(body.accessToken).expect(200);
    });

    it('rejects a token once its successor has been used', async () => {
        const user = await server.createUser();
        const { body } = await postRefresh(user.refreshToken);
        await postRefresh(body.refreshToken).expect(200);

        await postRefresh(user.refreshToken).expect(401);
    });

    it('keeps the session when a response is lost', async () => {
        const user = await server.createUser();
        await postRefresh(user.refreshToken);

        const { body } = await postRefresh(user.refreshToken);

        await postRefresh(body.refreshToken).expect(200);
    });

    it('gives concurrent requests the same refresh token', async () => {
        const user = await server.createUser();

        const [first, second] = await Promise.all([
            postRefresh(user.refreshToken).expect(200),
            postRefresh(user.refreshToken).expect(200),
        ]);

        expect(first.body.refreshToken).toBe(second.body.refreshToken);
    });

    it('rejects an expired session', async () => {
        const user = await server.createUser();
        await server.db
            .update(sessions)
            .set({ expiresAt: new Date(0) })
            .where(eq(sessions.userId, user.id));

        await postRefresh(user.refreshToken).expect(401);
    });

    it('does not store the refresh token', async () => {
        const user = await server.createUser();

        const { body } = await postRefresh(user.refreshToken).expect(200);

        expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(body.refreshToken);
    });
});

describe('POST /auth/logout', () => {
    it('revokes both tokens', async () => {
        const { accessToken, refreshToken } = await server.createUser();

        await server.api.post('/auth/logout').send({ refreshToken }).expect(204);

        await getSync(accessToken).expect(401);
        await postRefresh(refreshToken).expect(401);
    });

    it("keeps the user's other sessions", async () => {
        const { email, password, refreshToken } = await server.createUser();
        const otherSession = await server.api.post('/auth/login').send({ email, password });

        await server.api.post('/auth/logout').send({ refreshToken });

        await getSync(otherSession.body.accessToken).expect(200);
    });

    it('succeeds for an unknown token', async () => {
        await server.api.post('/auth/logout').send({ refreshToken: 'unknown' }).expect(204);
    });
});
