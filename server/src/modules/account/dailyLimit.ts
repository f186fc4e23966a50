import { sql } from 'drizzle-orm';

import type { Config } from '../../config.js';
import type { AccountWrite } from '../../db/accountWrite.js';
import { getOnlyRow } from '../../db/database.js';
import { dailyUsage } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';

/** Returns today's date in UTC. */
export function getUsageDate(): string {
    return new Date().toISOString().slice(0, 10);
}

/** Counts requests to the AI service. Above the limit it throws, and the rollback undoes the count. */
export async function consumeDailyLimit(
    { tx, user }: Pick<AccountWrite, 'tx' | 'user'>,
    config: Config,
    kind: (typeof dailyUsage.$inferSelect)['kind'],
    requestCount = 1,
): Promise<void> {
    const usage = getOnlyRow(
        await tx
            .insert(dailyUsage)
            .values({ ownerId: user.id, date: getUsageDate(), kind, count: requestCount })
            .onConflictDoUpdate({
                target: [dailyUsage.ownerId, dailyUsage.date, dailyUsage.kind],
                set: { count: sql`${dailyUsage.count} + ${requestCount}` },
            })
            .returning(),
    );
    const limit = user.tier === 'free' ? config.DAILY_LIMIT_FREE : config.DAILY_LIMIT_PAID;
    if (usage.count > limit) {
        throw new ApiError('daily_limit_exceeded', `The limit is ${limit} ${kind} requests per day.`);
    }
}
