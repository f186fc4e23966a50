import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';

import { runTransaction } from '../../src/db/database.js';
import { terminateConnections } from '../support/databases.js';
import { createProfile, PLAN_DATE } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

describe('when PostgreSQL drops connections', () => {
    it('stores each retried write exactly once', async () => {
        const user = await server.createUser();
        const activity = { profileId: (await createProfile(user)).id, date: PLAN_DATE, title: 'Read' };
        const activityIds = Array.from({ length: 40 }, () => randomUUID()).sort();
        let failureCount = 0;

        async function saveWithRetries(id: string, index: number) {
            await waitUntil(async () => {
                const response = await user.api
                    .put(`/activities/${id}`)
                    .set('Idempotency-Key', id)
                    .send(activity);
                failureCount += Number(response.serverError);
                return response.ok;
            });
            if (index % 10 === 0) {
                await terminateConnections(server.env.DATABASE_URL);
            }
        }
        await Promise.all(activityIds.map(saveWithRetries));
        await waitUntil(async () => (await server.api.get('/health')).ok);

        const { planDays } = await user.sync();
        expect(failureCount).toBeGreaterThan(0);
        expect(planDays[0].activities.map(({ id }) => id).sort()).toEqual(activityIds);
    });

    it('releases a pooled client whose BEGIN fails', async () => {
        const pool = server.db.$client;
        vi.spyOn(pg.Client.prototype, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

        await expect(runTransaction(server.db, vi.fn())).rejects.toThrow('begin');

        expect(pool.idleCount).toBe(pool.totalCount);
    });
});
