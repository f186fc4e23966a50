import { doublePrecision, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { Tier } from '../../modules/account/account.schemas.js';
import { ownedColumns } from './columns.js';

export const media = pgTable(
    'media',
    {
        key: uuid().primaryKey(),
        ...ownedColumns,
        kind: text({ enum: ['image', 'audio', 'video'] }).notNull(),
        contentType: text().notNull(),
        durationSeconds: doublePrecision(),
        /** The lowest tier of the owner at which the file is served. */
        requiredTier: text().$type<Tier>().notNull().default('free'),
        /** The time of the upload. Cleared when a record first refers to the file. */
        unreferencedSince: timestamp({ withTimezone: true }),
    },
    (table) => [index().on(table.ownerId)],
);
export type MediaRow = typeof media.$inferSelect;

/** Tells a removed file of this account from an unknown key when a late write refers to it. */
export const deletedMedia = pgTable('deleted_media', { ...ownedColumns, key: uuid().notNull() }, (table) => [
    primaryKey({ columns: [table.ownerId, table.key] }),
]);
