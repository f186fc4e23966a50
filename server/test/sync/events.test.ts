import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { runAccountWrite } from '../../src/db/accountWrite.js';
import { signAccessToken, verifyToken } from '../../src/modules/auth/tokens.js';
import { startServer } from '../../src/server.js';
import { terminateConnections } from '../support/databases.js';
import { openEventStream } from '../support/eventStream.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

async function publishCreationEvent(user: TestUser) {
    const event = { name: 'creation.updated', data: { creationId: randomUUID() } } as const;
    await runAccountWrite(server.db, { userId: user.id }, async (write) => write.events.push(event));
    return event;
}

describe('GET /events', () => {
    it('sends a heartbeat, then account.updated after a write', async () => {
        const user = await server.createUser();
        const stream = await openEventStream(server.url, user.accessToken);

        await user.api.patch('/account').send({ displayName: 'Dee' });
        await stream.waitForEvent('account.updated');

        expect(stream.getEvents().map((event) => event.name)).toEqual(['heartbeat', 'account.updated']);
    });

    it("does not send another account's events", async () => {
        const user = await server.createUser();
        const stream = await openEventStream(server.url, user.accessToken);

        await publishCreationEvent(await server.createUser());
        const ownEvent = await publishCreationEvent(user);

        expect(await stream.waitForEvent('creation.updated')).toEqual(ownEvent);
    });

    it('sends the events of another server on the same database', async () => {
        const otherServer = await startServer(server.dependencies);
        onTestFinished(otherServer.stop);
        const user = await server.createUser();
        const stream = await openEventStream(`http://127.0.0.1:${otherServer.port}`, user.accessToken);

        const event = await publishCreationEvent(user);

        expect(await stream.waitForEvent('creation.updated')).toEqual(event);
    });

    it('requests a sync and resumes after the LISTEN connection drops', async () => {
        const user = await server.createUser();
        const stream = await openEventStream(server.url, user.accessToken);

        await terminateConnections(server.env.DATABASE_URL, 'listen %');
        await stream.waitForEvent('account.updated');
        const event = await publishCreationEvent(user);

        expect(await stream.waitForEvent('creation.updated')).toEqual(event);
    });

    it('ends when the access token expires', async () => {
        const { tokenKey } = server.dependencies;
        const claims = await verifyToken(tokenKey, 'access', (await server.createUser()).accessToken);

        // The frozen date keeps the token valid until the stream has opened. Timers still run.
        vi.setSystemTime(new Date());
        onTestFinished(() => void vi.useRealTimers());
        const stream = await openEventStream(server.url, await signAccessToken(tokenKey, claims, 1));
        await stream.waitForEnd();

        expect(stream.getEvents()).toEqual([{ name: 'heartbeat', data: {} }]);
    });

    it('ends when the server stops', async () => {
        const otherServer = await startServer(server.dependencies);
        const stream = await openEventStream(
            `http://127.0.0.1:${otherServer.port}`,
            (await server.createUser()).accessToken,
        );

        await otherServer.stop();

        expect(await stream.waitForEnd()).toBe(true);
    });
});
