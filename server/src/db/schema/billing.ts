import {
    boolean,
    date,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import type { BillingStore } from '../../modules/account/account.schemas.js';
import { users } from './accounts.js';
import { ownedColumns } from './columns.js';

export const purchases = pgTable(
    'purchases',
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        billingStore: text().$type<BillingStore>().notNull(),
        /** The App Store's `originalTransactionId` or the Google Play purchase token. */
        storePurchaseId: text().notNull(),
        tier: text({ enum: ['standard', 'voice'] }).notNull(),
        periodStartedAt: timestamp({ withTimezone: true }).notNull(),
        expiresAt: timestamp({ withTimezone: true }).notNull(),
        isInGracePeriod: boolean().notNull().default(false),
        isRevoked: boolean().notNull().default(false),
        /** The time at which the store reported this state. */
        signedAt: timestamp({ withTimezone: true }).notNull(),
        verifiedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    },
    (table) => [uniqueIndex().on(table.billingStore, table.storePurchaseId), index().on(table.userId)],
);
export type PurchaseRow = typeof purchases.$inferSelect;

export const dailyUsage = pgTable(
    'daily_usage',
    {
        ...ownedColumns,
        /** A UTC date. */
        date: date().notNull(),
        kind: text({ enum: ['image', 'chat', 'transcription'] }).notNull(),
        count: integer().notNull(),
    },
    (table) => [primaryKey({ columns: [table.ownerId, table.date, table.kind] })],
);
