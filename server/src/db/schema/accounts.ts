import { isNull } from 'drizzle-orm';
import {
    type AnyPgColumn,
    bigint,
    boolean,
    index,
    integer,
    jsonb,
    pgTable,
    text,
    timestamp,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import type { Subscription, Tier } from '../../modules/account/account.schemas.js';
import type { Voice } from '../../modules/voices/voices.schemas.js';
import { DEFAULT_VOICE_ID } from '../stockVoices.js';

export const users = pgTable(
    'users',
    {
        id: uuid().primaryKey().defaultRandom(),
        email: text().notNull(),
        passwordHash: text().notNull(),
        displayName: text().notNull(),
        tier: text().$type<Tier>().notNull().default('free'),
        /** Copied from the purchase that grants `tier`, so that an unchanged sync reads only this row. */
        subscription: jsonb().$type<Subscription>(),
        freeCreationsUsed: integer().notNull().default(0),
        defaultVoiceId: uuid()
            .notNull()
            .default(DEFAULT_VOICE_ID)
            .references((): AnyPgColumn => voices.id, { onDelete: 'set default' }),
        hasAcceptedDisclaimer: boolean().notNull().default(false),
        hasAiConsent: boolean().notNull().default(false),
        syncSequence: bigint({ mode: 'number' }).notNull().default(0),
        /** The latest row of `account_writes`. */
        lastWriteId: uuid().notNull().defaultRandom(),
        createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
        /** Set between a deletion request and the job that removes the row. */
        deletedAt: timestamp({ withTimezone: true }),
    },
    (table) => [uniqueIndex().on(table.email).where(isNull(table.deletedAt))],
);
export type UserRow = typeof users.$inferSelect;

export const voices = pgTable(
    'voices',
    {
        id: uuid().primaryKey(),
        /** Null for a stock voice. */
        ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
        syncSequence: bigint({ mode: 'number' }).notNull(),
        kind: text().$type<Voice['kind']>().notNull(),
        name: text().notNull(),
        state: text().$type<Voice['state']>().notNull(),
        /** Stored before the AI service is called, so that account deletion always finds the clone. */
        providerVoiceName: text(),
        sampleKey: uuid(),
        consentedAt: timestamp({ withTimezone: true }),
        createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    },
    (table) => [index().on(table.ownerId, table.syncSequence)],
);
export type VoiceRow = typeof voices.$inferSelect;
