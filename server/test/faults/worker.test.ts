import { EventEmitter, once } from 'node:events';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { runTransaction } from '../../src/db/database.js';
import { workerHeartbeats } from '../../src/db/schema/index.js';
import { unlockOrphanedJobs } from '../../src/jobs/heartbeat.js';
import { terminateConnections } from '../support/databases.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

function requestPasswordReset(email: string) {
    return waitUntil(async () => (await server.api.post('/auth/password-reset').send({ email })).ok);
}

function countSentMail(email: string) {
    return server.sentMail.filter((mail) => mail.to === email).length;
}

describe('the worker', () => {
    it('runs a job again when the heartbeat of its pool has expired', async () => {
        const { email } = await server.createUser();
        const blockedJob = new EventEmitter();
        onTestFinished(() => void blockedJob.emit('resume'));
        const sendMail = vi.spyOn(server.dependencies.mailer, 'sendMail').mockImplementationOnce(async () => {
            await once(blockedJob, 'resume');
        });
        await requestPasswordReset(email);
        await waitUntil(() => sendMail.mock.calls.length === 1);

        // One transaction, so that the live pool cannot renew its heartbeat in between.
        await runTransaction(server.db, async (tx) => {
            await tx.update(workerHeartbeats).set({ lastSeenAt: new Date(0) });
            await unlockOrphanedJobs(tx);
        });
        await server.waitForJobs();

        expect(countSentMail(email)).toBe(1);
    });

    it('runs new jobs after PostgreSQL drops its connections', async () => {
        const { email } = await server.createUser();

        await terminateConnections(server.env.DATABASE_URL);
        await requestPasswordReset(email);

        expect(await waitUntil(() => countSentMail(email))).toBe(1);
    });
});
