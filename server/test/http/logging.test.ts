import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { renderSolidImage } from '../../dev/fake-ai/minimalRenderers.js';
import { createProfile } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

async function waitForLogEntry(text: string) {
    return JSON.parse(await waitUntil(() => server.logLines.find((line) => line.includes(text))));
}

describe('the log', () => {
    it('describes a request by its method, route pattern and status only', async () => {
        await createProfile(await server.createUser());

        const { req, res } = await waitForLogEntry('/profiles/:id');

        expect({ req, res }).toEqual({
            req: { id: expect.any(Number), method: 'PUT' },
            res: { statusCode: 200, route: '/profiles/:id' },
        });
    });

    it('holds the cause of a 500, which the response does not', async () => {
        const user = await server.createUser();
        vi.spyOn(server.dependencies.mediaStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

        const response = await user.api.post('/media').attach('file', await renderSolidImage(), 'photo.jpg');

        expect(response.body).toEqual({ code: 'internal_error', message: 'An unexpected error occurred.' });
        expect((await waitForLogEntry('"statusCode":500')).err.message).toBe('ENOSPC');
    });

    it('omits the parameters of a failed query', async () => {
        const error = await server.db
            .execute(sql`select ${'Sam\nSmith'}::uuid`)
            .catch((rejection) => rejection);

        server.dependencies.logger.error({ err: error }, 'Query failed');

        const entry = await waitForLogEntry('Query failed');
        expect(entry.err.cause.code).toBe('22P02');
        expect(JSON.stringify(entry)).not.toMatch(/Sam|Smith/);
    });

    it('omits the email address in a failed job', async () => {
        const { email } = await server.createUser();
        vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(
            new Error(`550 <${email}> is unknown`),
        );

        await server.api.post('/auth/password-reset').send({ email });
        await waitForLogEntry('is unknown');

        expect(server.logLines.join('')).not.toContain(email);
    });
});
