import { describe, expect, it } from 'vitest';

import { recordAiRequests } from '../support/aiRequests.js';
import { buildPage, createDraftCreation, editCreation } from '../support/creationFactories.js';
import { terminateConnections } from '../support/databases.js';
import { openEventStream } from '../support/eventStream.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const PAGE_COUNT = 16;
const RECOVERY_TIMEOUT_MS = 60_000;

// This process only serves the API. Each test runs the jobs in a child process.
const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

function startWorkerProcess(env = {}) {
    return startServerProcess({ ...server.env, PROCESS_ROLE: 'all', ...env });
}

/** Returns once the AI service is holding the image request of every page for `imageDelayMs`. */
async function startGeneration(imageDelayMs: number) {
    const user = await server.createUser();
    const pages = Array.from({ length: PAGE_COUNT }, () => buildPage());
    const creation = await editCreation(user, await createDraftCreation(user), { pages });
    const listImageRequests = recordAiRequests(server, 'image');
    server.fakeAi.addFault({
        capability: 'image',
        fault: 'latency',
        delayMs: imageDelayMs,
        count: PAGE_COUNT,
    });
    await user.api.post(`/creations/${creation.id}/generate`).expect(202);
    await waitUntil(() => listImageRequests().length === PAGE_COUNT);

    /** Returns undefined while the creation is generating or the sync fails. */
    async function findFinalImageStates() {
        const { ok, body } = await user.api.get('/sync');
        const isFinished = ok && body.creations[0].status !== 'generating';
        return isFinished ? body.creations[0].pages.map((page) => page.imageState) : undefined;
    }

    return { user, creation, findFinalImageStates };
}

describe('a 16-page generation', () => {
    it('finishes within 60 seconds after its worker is killed', async () => {
        const worker = await startWorkerProcess();
        const { findFinalImageStates } = await startGeneration(600_000);

        await worker.stop('SIGKILL');
        const [imageStates] = await Promise.all([
            waitUntil(findFinalImageStates, RECOVERY_TIMEOUT_MS),
            startWorkerProcess(),
        ]);

        expect(imageStates).toEqual(Array(PAGE_COUNT).fill('done'));
    });

    it('finishes before its worker exits on SIGTERM', async () => {
        const worker = await startWorkerProcess();
        const { findFinalImageStates } = await startGeneration(3000);

        const { exitCode } = await worker.stop('SIGTERM');

        expect(exitCode).toBe(0);
        expect(await findFinalImageStates()).toEqual(Array(PAGE_COUNT).fill('done'));
    });

    it('ends with failed pages when the AI service times out', async () => {
        await startWorkerProcess({ AI_TIMEOUT_MS: '3000' });

        const { findFinalImageStates } = await startGeneration(600_000);

        expect(await waitUntil(findFinalImageStates)).toEqual(Array(PAGE_COUNT).fill('failed'));
    });

    it('sends its events to a client of another process', async () => {
        await startWorkerProcess();
        const { user, creation } = await startGeneration(3000);

        const stream = await openEventStream(server.url, user.accessToken);
        await server.waitForJobs();

        expect((await stream.waitForEvent('creation.updated')).data).toEqual({ creationId: creation.id });
    });

    it('finishes when PostgreSQL drops every connection while images are stored', async () => {
        await startWorkerProcess();
        const { user, findFinalImageStates } = await startGeneration(2000);
        const stream = await openEventStream(server.url, user.accessToken);
        await stream.waitForEvent('creation.updated');

        for (let dropCount = 0; dropCount < 20; dropCount += 1) {
            await terminateConnections(server.env.DATABASE_URL);
        }

        expect(await waitUntil(findFinalImageStates, RECOVERY_TIMEOUT_MS)).toEqual(
            Array(PAGE_COUNT).fill('done'),
        );
    });
});
