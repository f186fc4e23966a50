import { sql } from 'drizzle-orm';
import type { TaskSpec } from 'graphile-worker';

import type { QueryExecutor } from './database.js';

/** Every job, by name. Payloads hold ids only, because a queued job can outlive its account. */
export interface JobPayloads {
    sendPasswordResetEmail: { userId: string };
    deleteAccount: { userId: string; providerVoiceNames: string[] };
    deleteMediaFiles: { ownerId: string; keys: string[] };
    refreshSubscription: { userId: string };
    enqueueDueSubscriptions: Record<string, never>;
    deleteExpiredData: Record<string, never>;
    replyToChat: { ownerId: string; creationId: string };
    generatePageImage: { ownerId: string; pageId: string; imageRequestId: string };
    narrateText: { ownerId: string; creationId: string; fingerprint: string };
    narrateAccount: { ownerId: string };
    cloneVoice: { ownerId: string; voiceId: string; providerVoiceName: string };
    deleteProviderVoice: { providerVoiceName: string };
    sendReportEmail: { reportId: string };
}

/** The largest `maxAttempts`. With the backoff capped at six hours, it lasts for decades. */
export const UNLIMITED_ATTEMPTS = 32_767;

type JobOptions = Pick<TaskSpec, 'priority' | 'jobKey' | 'maxAttempts' | 'runAt'>;

/**
 * In a transaction, the job exists only if the transaction commits. A lower `priority` runs first. A job
 * replaces a waiting job with the same `jobKey`. A failed job is retried with exponential backoff.
 */
export async function enqueueJob<Name extends keyof JobPayloads>(
    executor: QueryExecutor,
    name: Name,
    payload: JobPayloads[Name],
    options: JobOptions = {},
): Promise<void> {
    await executor.execute(sql`
        select graphile_worker.add_job(
            identifier => ${name},
            payload => ${JSON.stringify(payload)}::json,
            priority => ${options.priority ?? null},
            job_key => ${options.jobKey ?? null},
            max_attempts => ${options.maxAttempts ?? null},
            run_at => ${options.runAt ?? null}
        )
    `);
}
