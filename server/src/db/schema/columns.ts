import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts.js';

export const ownedColumns = {
    ownerId: uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' }),
};

/** Columns of a record that `GET /sync` returns. A change is sent only if it also sets `syncSequence`. */
export const syncedColumns = {
    id: uuid().primaryKey(),
    ...ownedColumns,
    syncSequence: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
};
