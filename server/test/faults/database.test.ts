import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { runTransaction } from '../../src/db/database.js';
import { terminateConnections } from '../support/databases.js';
import { createProfile, PLAN_DATE } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

describe('when PostgreSQL drops connections', () => {
    it('stores each interrupted and retried write exactly once', async () => {
        const user = await server.createUser();
        const activity = { profileId: (await createProfile(user)).id, date: PLAN_DATE, title: 'Read' };
        const activityIds = Array.from({ length: 20 }, () => randomUUID()).sort();
        const saveActivity = (id: string) =>
            user.api.put(`/activities/${id}`).set('Idempotency-Key', id).send(activity);
        // The row lock blocks the writes inside their transactions until the connections are terminated.
        const lockingClient = await server.db.$client.connect();
        onTestFinished(() => lockingClient.release());
        await lockingClient.query('begin; select from users for update');

        const writes = activityIds.map((id) => waitUntil(async () => (await saveActivity(id)).ok));
        await waitUntil(
            async () =>
                (
                    await lockingClient.query(
                        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
                    )
                ).rowCount,
        );
        await terminateConnections(server.env.DATABASE_URL);
        await Promise.all(writes);

        const { planDays } = await user.sync();
        expect(planDays[0].activities.map(({ id }) => id).sort()).toEqual(activityIds);
    });

    it('releases a pooled client whose BEGIN fails', async () => {
        const pool = server.db.$client;
        vi.spyOn(pg.Client.prototype, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

        await expect(runTransaction(server.db, vi.fn())).rejects.toThrow('begin');

        expect(pool.idleCount).toBe(pool.totalCount);
    });
});
