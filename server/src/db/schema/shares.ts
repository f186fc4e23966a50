import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { syncedColumns } from './columns.js';
import { creations } from './creations.js';

export const shares = pgTable(
    'shares',
    {
        ...syncedColumns,
        creationId: uuid()
            .notNull()
            .references(() => creations.id, { onDelete: 'cascade' }),
        token: text().notNull().unique(),
        revoked: boolean().notNull().default(false),
    },
    (table) => [index().on(table.ownerId, table.syncSequence), index().on(table.creationId)],
);
export type ShareRow = typeof shares.$inferSelect;
