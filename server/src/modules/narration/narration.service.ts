import type { QueryExecutor } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { UserRow } from '../../db/schema/index.js';
import { listNarrationTargets } from './narrationTargets.js';

// Chat replies and mail have priority 0 and run first.
const EDIT_PRIORITY = 1;
export const BACKFILL_PRIORITY = 2;

// With exponential backoff, the attempts span about a day.
const MAX_ATTEMPTS = 14;

/** Enqueues one job per text of the creation whose audio is missing or outdated. */
export async function enqueueNarration(
    executor: QueryExecutor,
    user: UserRow,
    creationId: string,
    priority = EDIT_PRIORITY,
): Promise<void> {
    const targets = await listNarrationTargets(executor, user, creationId);
    for (const fingerprint of new Set(targets.map((target) => target.fingerprint))) {
        await enqueueJob(
            executor,
            'narrateText',
            { ownerId: user.id, creationId, fingerprint },
            { jobKey: `narrateText:${creationId}:${fingerprint}`, priority, maxAttempts: MAX_ATTEMPTS },
        );
    }
}

/** Call it in the transaction that changes a tier, AI consent, a default voice or a name's pronunciation. */
export async function enqueueAccountNarration(executor: QueryExecutor, ownerId: string): Promise<void> {
    await enqueueJob(executor, 'narrateAccount', { ownerId }, { jobKey: `narrateAccount:${ownerId}` });
}
