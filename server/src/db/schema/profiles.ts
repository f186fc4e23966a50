import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { PlayerSettings, WorldItem } from '../../modules/profiles/profiles.schemas.js';
import { voices } from './accounts.js';
import { syncedColumns } from './columns.js';

export const profiles = pgTable(
    'profiles',
    {
        ...syncedColumns,
        name: text().notNull(),
        pronouns: text(),
        birthYear: integer(),
        photoKey: uuid().notNull(),
        defaultOutfit: text(),
        defaultVoiceId: uuid().references(() => voices.id, { onDelete: 'set null' }),
        supportNotes: text(),
        updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
        namePronunciation: text(),
        playerSettings: jsonb().$type<PlayerSettings>().notNull().default({
            textSize: 'standard',
            narrationSpeed: 'normal',
            narrationMode: 'automatic',
            dayVisibility: 'all',
            canSkipActivities: false,
        }),
    },
    (table) => [index().on(table.ownerId, table.syncSequence)],
);
export type ProfileRow = typeof profiles.$inferSelect;

export const worldItems = pgTable(
    'world_items',
    {
        ...syncedColumns,
        profileId: uuid()
            .notNull()
            .references(() => profiles.id, { onDelete: 'cascade' }),
        kind: text().$type<WorldItem['kind']>().notNull(),
        label: text().notNull(),
        relation: text(),
        photoKeys: uuid().array().notNull(),
    },
    (table) => [index().on(table.ownerId, table.syncSequence), index().on(table.profileId)],
);
export type WorldItemRow = typeof worldItems.$inferSelect;
