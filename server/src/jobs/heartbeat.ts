import { setTimeout } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../db/database.js';
import { workerHeartbeats } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';

const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT = '30 seconds';

export async function sendHeartbeats(
    { db, logger }: Dependencies,
    poolId: string,
    signal: AbortSignal,
): Promise<void> {
    while (!signal.aborted) {
        try {
            await recordHeartbeat(db, poolId);
            await unlockOrphanedJobs(db);
        } catch (error) {
            logger.warn({ err: error, poolId }, 'A worker heartbeat failed');
        }
        await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
    }
}

async function recordHeartbeat(db: Database, poolId: string): Promise<void> {
    await db
        .insert(workerHeartbeats)
        .values({ poolId })
        .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { lastSeenAt: sql`now()` } });
}

/** graphile-worker itself keeps the jobs of a killed process locked for four hours. */
export async function unlockOrphanedJobs(executor: QueryExecutor): Promise<void> {
    await executor.execute(sql`
        with expired as (
            delete from ${workerHeartbeats}
            where last_seen_at < now() - ${HEARTBEAT_TIMEOUT}::interval
            returning pool_id
        )
        select graphile_worker.force_unlock_workers(array[pool_id]) from expired
    `);
}
