import { describe, it, vi } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

describe('GET /health', () => {
    it('is a 200 when the database answers', async () => {
        await server.api.get('/health').expect(200, { status: 'ok' });
    });

    it('is a 503 when the query fails', async () => {
        vi.spyOn(server.db.$client, 'query').mockRejectedValue(new Error('ECONNREFUSED'));

        await server.api.get('/health').expect(503);
    });
});
