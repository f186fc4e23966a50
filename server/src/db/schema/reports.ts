import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { ReportReason } from '../../modules/reports/reports.schemas.js';
import { ownedColumns } from './columns.js';

/** A report keeps its own copy of the content and outlives the creation, so the ids have no foreign keys. */
export const reports = pgTable(
    'reports',
    {
        id: uuid().primaryKey(),
        ...ownedColumns,
        creationId: uuid().notNull(),
        messageId: uuid(),
        pageId: uuid(),
        reason: text().$type<ReportReason>().notNull(),
        comment: text(),
        reportedText: text().notNull(),
        imageKey: uuid(),
        createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    },
    (table) => [index().on(table.ownerId)],
);
