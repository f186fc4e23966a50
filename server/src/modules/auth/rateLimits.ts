import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../../db/database.js';
import { rateLimits } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import { hashText } from '../../hashText.js';

export interface RateLimit {
    /** What is counted, in the plural. It appears in the error message. */
    name: string;
    /** Whom the count applies to. It is stored hashed, because it holds an email or IP address. */
    subject: string;
    maxCount: number;
    windowMinutes: number;
}

function createLimiter(db: Database, { name, maxCount, windowMinutes }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowMinutes * 60,
    });
}

/** Counts one event, and throws `rate_limited` when it exceeds `limit.maxCount`. */
export async function consumeRateLimit(db: Database, limit: RateLimit): Promise<void> {
    try {
        await createLimiter(db, limit).consume(hashText(limit.subject));
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
            throw rejection;
        }
        throw new ApiError(
            'rate_limited',
            `The limit is ${limit.maxCount} ${limit.name} per ${limit.windowMinutes} minutes.`,
            { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
        );
    }
}

export async function resetRateLimit(db: Database, limit: RateLimit): Promise<void> {
    await createLimiter(db, limit).delete(hashText(limit.subject));
}
