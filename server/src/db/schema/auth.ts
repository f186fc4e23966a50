import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts.js';

export const sessions = pgTable(
    'sessions',
    {
        id: uuid().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        refreshTokenHash: text().notNull(),
        expiresAt: timestamp({ withTimezone: true }).notNull(),
    },
    (table) => [index().on(table.userId)],
);

export const websiteSessions = pgTable(
    'website_sessions',
    {
        tokenHash: text().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        expiresAt: timestamp({ withTimezone: true }).notNull(),
    },
    (table) => [index().on(table.userId)],
);

export const passwordResets = pgTable('password_resets', {
    userId: uuid()
        .primaryKey()
        .references(() => users.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** rate-limiter-flexible dictates the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
    key: text().primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
});
