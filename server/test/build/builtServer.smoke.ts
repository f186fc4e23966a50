import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { load } from 'cheerio';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import demoAccounts from '../../../dev/demoAccounts.json' with { type: 'json' };
import { setUpShare } from '../shares/setUpShare.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';

const ENTRY_FILE = 'dist/main.js';

if (!existsSync(ENTRY_FILE)) {
    throw new Error(`${ENTRY_FILE} does not exist. Run "npm run build" first.`);
}

// Arranges the data. The built server uses the same database and media directory.
const fixtureServer = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

const exampleEnv = parseEnv(readFileSync('.env.example', 'utf8'));
const documentedEnv = Object.fromEntries(
    Object.entries(fixtureServer.env).filter(([name]) => name in exampleEnv),
);

/** Starts the built server with the settings that `.env.example` names, on a free loopback port. */
async function startBuiltServer(env: Record<string, string> = {}) {
    const { url } = await startServerProcess({ ...documentedEnv, HOST: '127.0.0.1', PORT: '0', ...env }, [
        ENTRY_FILE,
    ]);
    return supertest(url);
}

describe('the built server', () => {
    it('serves the home page with its stylesheets and pictures', async () => {
        const api = await startBuiltServer();
        const $ = load((await api.get('/')).text);
        const urls = $('link, img')
            .toArray()
            .map(({ attribs }) => attribs.href ?? attribs.src);

        const responses = await Promise.all(urls.map((url) => api.get(url)));

        expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
    });

    it('renders a PDF', async () => {
        const api = await startBuiltServer();
        const { share } = await setUpShare(await fixtureServer.createUser());

        const response = await api.get(`/shared/${share.token}/pdf`);

        expect(response.body.toString('latin1')).toMatch(/^%PDF-/);
    });

    it('has no /dev route', async () => {
        const api = await startBuiltServer();

        const responses = await Promise.all([
            api.get('/dev/mail'),
            api.get('/dev/image-requests'),
            api.delete('/dev/ai-faults'),
        ]);

        expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
    });

    it.each([
        ['app_store', 'invalid_purchase'],
        ['google_play', 'billing_unavailable'],
    ])("rejects the fake's %s purchase token with %s", async (billingStore, expectedCode) => {
        const api = await startBuiltServer({ APP_STORE_ENVIRONMENTS: 'Production,Sandbox' });
        const user = await fixtureServer.createUser();

        const response = await api
            .post('/billing/purchases')
            .auth(user.accessToken, { type: 'bearer' })
            .send({ billingStore, purchaseToken: `fake:voice:${user.id}:${randomUUID()}` });

        expect(response.body.code).toBe(expectedCode);
    });

    it.each(Object.values(demoAccounts))('rejects the demo login $email', async (account) => {
        const api = await startBuiltServer();

        const response = await api.post('/auth/login').send(account);

        expect(response.body.code).toBe('invalid_credentials');
    });
});
