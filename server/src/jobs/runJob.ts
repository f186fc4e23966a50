import { addSeconds } from 'date-fns';
import type { Job } from 'graphile-worker';
import { enqueueJob, type JobPayloads } from '../db/jobQueue.js';
import type { Dependencies } from '../dependencies.js';
import { isAccountDeletedError } from '../errors.js';
import { AiError } from '../integrations/ai/ai.errors.js';
import { jobHandlers, type JobName } from './tasks.js';

/** Rejects when the job queue should retry the job. */
export async function runJob<Name extends JobName>(
    dependencies: Dependencies,
    name: Name,
    payload: JobPayloads[Name],
    job: Job,
): Promise<void> {
    try {
        await jobHandlers[name](dependencies, payload, job.attempts);
    } catch (error) {
        if (isAccountDeletedError(error)) {
            return;
        }
        if (error instanceof AiError && isRetriedWithin(job, error.retryAfterSeconds)) {
            // A running job cannot be rescheduled, so a new job takes over its remaining attempts.
            dependencies.logger.warn({ err: error }, `Job ${name} was postponed by Retry-After`);
            await enqueueJob(dependencies.db, name, payload, {
                runAt: addSeconds(new Date(), error.retryAfterSeconds),
                maxAttempts: job.max_attempts - job.attempts,
                priority: job.priority,
                jobKey: job.key ?? undefined,
            });
            return;
        }
        // graphile-worker stores the message in its table, and the original can hold query parameters.
        throw new Error(`Job ${name} failed`, { cause: error });
    }
}

/** graphile-worker retries a failed job after e^attempts seconds. */
function isRetriedWithin(job: Job, delaySeconds: number): boolean {
    return job.attempts < job.max_attempts && Math.exp(job.attempts) < delaySeconds;
}
