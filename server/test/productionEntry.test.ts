import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { spawnServerProcess, startServerProcess } from './support/serverProcess.js';
import { setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

describe('the production entry', () => {
    it('exits with a list of the missing settings', async () => {
        const { exitCode, output } = await spawnServerProcess({}).exit;

        expect(exitCode).toBe(1);
        expect(output).toMatch(/^Invalid configuration:\n( {2}\w+ is missing\n)+$/);
    });

    it("rejects the fake store's purchase token", async () => {
        const user = await server.createUser();
        const { url } = await startServerProcess({ ...server.env, APP_STORE_ENVIRONMENTS: 'Production' });

        const response = await supertest(url)
            .post('/billing/purchases')
            .auth(user.accessToken, { type: 'bearer' })
            .send({ billingStore: 'app_store', purchaseToken: `fake:voice:${user.id}:${randomUUID()}` });

        expect(response.body.code).toBe('invalid_purchase');
    });
});
