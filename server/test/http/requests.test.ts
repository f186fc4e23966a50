import { describe, expect, it } from 'vitest';

import { limits } from '../../src/limits.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api', REGISTRATIONS_PER_HOUR: '1' } });

describe('a request', () => {
    it('with malformed JSON is a 400 that names the cause', async () => {
        const response = await server.api.post('/auth/login').type('json').send('{"email":');

        expect(response.status).toBe(400);
        expect(response.body.message).toBe('The request body is not a valid JSON object.');
    });

    it('with an oversized body is a 413 that names the limit', async () => {
        const response = await server.api
            .post('/auth/login')
            .send({ email: 'a'.repeat(limits.jsonBodyMaxBytes) });

        expect(response.status).toBe(413);
        expect(response.body.message).toBe('The request body exceeds 256 KB.');
    });

    it('to a dev route is a 404', async () => {
        const response = await server.api.get('/dev/mail').accept('json');

        expect(response.status).toBe(404);
        expect(response.body.code).toBe('not_found');
    });

    it('for a password reset is limited per address', async () => {
        const requestReset = () =>
            server.api.post('/auth/password-reset').send({ email: 'unknown@example.com' });
        await Promise.all(
            Array.from({ length: limits.passwordResetsPerHour }, () => requestReset().expect(202)),
        );

        await requestReset().expect(429);
    });

    it('cannot set its own address unless a proxy is trusted', async () => {
        const register = (clientAddress: string) =>
            server.api
                .post('/auth/register')
                .set('X-Forwarded-For', clientAddress)
                .send({ email: 'dana@example.com', password: 'long enough', displayName: 'Dana' });
        await register('192.0.2.1');

        await register('192.0.2.2').expect(429);
    });
});
