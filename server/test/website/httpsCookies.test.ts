import { load } from 'cheerio';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ env: { PUBLIC_URL: 'https://dayleaf.test' } });

describe('the session cookie over HTTPS', () => {
    it('is host-only, HttpOnly, Secure and SameSite', async () => {
        const { email, password } = await server.createUser();
        const page = await server.api.get('/sign-in');
        const csrfToken = load(page.text)('[name=csrfToken]').val();

        const response = await server.api
            .post('/sign-in')
            .set('Cookie', `__Host-dayleaf_csrf=${csrfToken}`)
            .type('form')
            .send({ email, password, csrfToken });

        expect(response.headers['set-cookie'][0]).toMatch(
            /^__Host-dayleaf_session=.+; HttpOnly; Secure; SameSite=Lax$/,
        );
    });
});
