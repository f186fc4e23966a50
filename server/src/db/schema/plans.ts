import {
    boolean,
    date,
    index,
    integer,
    jsonb,
    pgTable,
    text,
    timestamp,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import type { ChoiceOption, ReplacedActivity } from '../../modules/plans/plans.schemas.js';
import { syncedColumns } from './columns.js';
import { creations } from './creations.js';
import { profiles } from './profiles.js';

/** Activities sync inside their plan day, so a change to them sets its `syncSequence`. */
export const planDays = pgTable(
    'plan_days',
    {
        ...syncedColumns,
        profileId: uuid()
            .notNull()
            .references(() => profiles.id, { onDelete: 'cascade' }),
        date: date().notNull(),
    },
    (table) => [index().on(table.ownerId, table.syncSequence), uniqueIndex().on(table.profileId, table.date)],
);
export type PlanDayRow = typeof planDays.$inferSelect;

export const activities = pgTable(
    'activities',
    {
        id: uuid().primaryKey(),
        planDayId: uuid()
            .notNull()
            .references(() => planDays.id, { onDelete: 'cascade' }),
        order: integer().notNull(),
        title: text().notNull(),
        creationId: uuid().references(() => creations.id, { onDelete: 'set null' }),
        imageKey: uuid(),
        time: text(),
        completedAt: timestamp({ withTimezone: true }),
        timerSeconds: integer(),
        isSkipped: boolean().notNull().default(false),
        isCanceled: boolean().notNull().default(false),
        replacedActivity: jsonb().$type<ReplacedActivity>(),
        choiceOptions: jsonb().$type<ChoiceOption[]>().notNull().default([]),
        chosenOptionId: uuid(),
    },
    (table) => [index().on(table.planDayId), index().on(table.creationId)],
);
export type ActivityRow = typeof activities.$inferSelect;

/** Stops a late edit from recreating an activity, and gives a repeated deletion its plan day. */
export const deletedActivities = pgTable(
    'deleted_activities',
    {
        id: uuid().primaryKey(),
        planDayId: uuid()
            .notNull()
            .references(() => planDays.id, { onDelete: 'cascade' }),
    },
    (table) => [index().on(table.planDayId)],
);
