import { ApiError } from './errors.js';
import { AiError } from './integrations/ai/ai.errors.js';

/** With the job queue's backoff, these take about 30 seconds. */
export const MAX_INTERNAL_ERROR_RETRIES = 3;

/**
 * For a job whose failure the creator sees. Only an internal error, such as a lost database connection, is
 * retried: the AI client has already retried an `AiError`, and an `ApiError` would recur.
 */
export function shouldRetryJob(error: unknown, attemptNumber: number): boolean {
    const isInternalError = !(error instanceof AiError || error instanceof ApiError);
    return isInternalError && attemptNumber <= MAX_INTERNAL_ERROR_RETRIES;
}
