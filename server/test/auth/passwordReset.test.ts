import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { passwordResets } from '../../src/db/schema/index.js';
import { limits } from '../../src/limits.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const NEW_PASSWORD = 'a new password';

function findSentCode(email: string) {
    return server.sentMail.findLast((mail) => mail.to === email)?.text.match(/\d{6}/)?.[0] ?? '';
}

async function requestCode(email: string) {
    await server.api.post('/auth/password-reset').send({ email }).expect(202);
    await server.waitForJobs();
    return findSentCode(email);
}

function confirmReset(email: string, code: string) {
    return server.api.post('/auth/password-reset/confirm').send({ email, code, password: NEW_PASSWORD });
}

describe('password reset', () => {
    it('lets the user sign in with the new password', async () => {
        const { email } = await server.createUser();

        await confirmReset(email, await requestCode(email)).expect(204);

        await server.api.post('/auth/login').send({ email, password: NEW_PASSWORD }).expect(200);
    });

    it('ends every session', async () => {
        const user = await server.createUser();

        await confirmReset(user.email, await requestCode(user.email));

        await user.api.get('/sync').expect(401);
    });

    it('accepts an unknown address and sends nothing', async () => {
        expect(await requestCode('unknown@example.com')).toBe('');
    });

    it('accepts a code pasted with spaces', async () => {
        const { email } = await server.createUser();
        const code = await requestCode(email);

        await confirmReset(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`).expect(204);
    });

    it('rejects a code that was used', async () => {
        const { email } = await server.createUser();
        const code = await requestCode(email);
        await confirmReset(email, code);

        const response = await confirmReset(email, code);

        expect(response.body.code).toBe('invalid_reset_code');
    });

    it('rejects an expired code', async () => {
        const { id, email } = await server.createUser();
        const code = await requestCode(email);
        await server.db
            .update(passwordResets)
            .set({ expiresAt: new Date(0) })
            .where(eq(passwordResets.userId, id));

        await confirmReset(email, code).expect(400);
    });

    it.each([
        [limits.resetCodeMaxAttempts - 1, 204],
        [limits.resetCodeMaxAttempts, 400],
    ])('answers the correct code after %i wrong ones with %i', async (attemptCount, expectedStatus) => {
        const { email } = await server.createUser();
        const code = await requestCode(email);
        const wrongCode = code === '000000' ? '111111' : '000000';
        await Promise.all(
            Array.from({ length: attemptCount }, () => confirmReset(email, wrongCode).expect(400)),
        );

        await confirmReset(email, code).expect(expectedStatus);
    });

    it('sends a working code after an SMTP outage', async () => {
        const { email } = await server.createUser();
        vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
        await requestCode(email);

        await server.retryFailedJobs();

        await confirmReset(email, findSentCode(email)).expect(204);
    });
});
