import { secondsInWeek } from 'date-fns/constants';
import { APIConnectionError, APIConnectionTimeoutError, APIError } from 'openai';
import { z } from 'zod';

type AiFailureReason = 'refusal' | 'unavailable' | 'invalid_response';

const REFUSAL_CODES: unknown[] = ['moderation_blocked', 'content_policy_violation', 'content_filter'];

const retryAfterSchema = z.coerce.number().max(secondsInWeek).catch(0);

/** Holds no response body and no `cause`: a service may echo the prompt, and this error is logged. */
export class AiError extends Error {
    override readonly name = 'AiError';

    constructor(
        readonly reason: AiFailureReason,
        message: string,
        readonly retryAfterSeconds = 0,
    ) {
        super(message);
    }
}

/** Converts anything thrown while requesting `path` or reading its response. */
export function convertToAiError(error: unknown, path: string): AiError {
    if (error instanceof APIConnectionTimeoutError) {
        return new AiError('unavailable', `${path} did not respond within AI_TIMEOUT_MS`);
    }
    if (error instanceof APIConnectionError) {
        return new AiError('unavailable', `${path} is unreachable`);
    }
    if (error instanceof APIError) {
        const reason = REFUSAL_CODES.includes(error.code) ? 'refusal' : 'unavailable';
        const retryAfterHeader = error.headers instanceof Headers ? error.headers.get('Retry-After') : null;
        return new AiError(
            reason,
            `${path} responded with status ${String(error.status)}`,
            retryAfterSchema.parse(retryAfterHeader),
        );
    }
    return new AiError('invalid_response', `${path} returned a malformed response body`);
}

export function isAiRefusal(error: unknown): boolean {
    return error instanceof AiError && error.reason === 'refusal';
}
