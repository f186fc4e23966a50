import {
    bigint,
    index,
    json,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import type { Deletion } from '../../modules/sync/sync.schemas.js';
import { ownedColumns } from './columns.js';

/**
 * One row per recent write transaction. It answers a repeated `Idempotency-Key`, and it validates sync
 * cursors: a cursor names a write, and a database restored from an earlier backup lacks that write.
 */
export const accountWrites = pgTable(
    'account_writes',
    {
        id: uuid().primaryKey(),
        ...ownedColumns,
        idempotencyKey: text(),
        result: json(),
        createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    },
    (table) => [uniqueIndex().on(table.ownerId, table.idempotencyKey)],
);

export const tombstones = pgTable(
    'tombstones',
    {
        ...ownedColumns,
        recordType: text().$type<Deletion['recordType']>().notNull(),
        recordId: uuid().notNull(),
        syncSequence: bigint({ mode: 'number' }).notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.ownerId, table.recordType, table.recordId] }),
        index().on(table.ownerId, table.syncSequence),
    ],
);
