import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const workerHeartbeats = pgTable('worker_heartbeats', {
    poolId: text().primaryKey(),
    lastSeenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
