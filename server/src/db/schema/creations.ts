import {
    bigint,
    boolean,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';

import type { ChatMessage } from '../../modules/chat/chat.schemas.js';
import type {
    ApprovedContent,
    Creation,
    CreationType,
    Page,
    WritingHint,
} from '../../modules/creations/creations.schemas.js';
import { voices } from './accounts.js';
import { ownedColumns, syncedColumns } from './columns.js';
import { media } from './media.js';
import { profiles } from './profiles.js';

/** Pages and chat messages sync inside their creation, so a change to them sets its `syncSequence`. */
export const creations = pgTable(
    'creations',
    {
        ...syncedColumns,
        profileId: uuid()
            .notNull()
            .references(() => profiles.id, { onDelete: 'cascade' }),
        type: text().$type<CreationType>().notNull(),
        requestedType: text().$type<Creation['requestedType']>().notNull(),
        title: text().notNull(),
        status: text().$type<Creation['status']>().notNull().default('drafting'),
        voiceId: uuid().references(() => voices.id, { onDelete: 'set null' }),
        countsAgainstQuota: boolean().notNull().default(false),
        version: integer().notNull().default(1),
        editId: uuid().notNull().defaultRandom(),
        conflictSourceId: uuid(),
        replyState: text().$type<Creation['replyState']>().notNull().default('idle'),
        shouldSkipQuestions: boolean().notNull().default(false),
        approvedContent: jsonb().$type<ApprovedContent>(),
        /** `voiceId` at approval, so that a voice tried in the editor does not reach the approved content. */
        approvedVoiceId: uuid().references(() => voices.id, { onDelete: 'set null' }),
        /** The time of the latest content edit. It breaks ties in a conflict, so jobs leave it unchanged. */
        updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    },
    (table) => [index().on(table.ownerId, table.syncSequence), index().on(table.profileId)],
);
export type CreationRow = typeof creations.$inferSelect;

export const pages = pgTable(
    'pages',
    {
        id: uuid().primaryKey(),
        ...ownedColumns,
        creationId: uuid()
            .notNull()
            .references(() => creations.id, { onDelete: 'cascade' }),
        /** In a conflict copy, the id of the corresponding page of the original. */
        sourcePageId: uuid(),
        order: integer().notNull(),
        text: text().notNull(),
        sceneDescription: text().notNull(),
        outfitOverride: text(),
        inferredOutfit: text().notNull().default(''),
        isInferredOutfitRequired: boolean().notNull().default(false),
        isPersonalCare: boolean().notNull().default(false),
        mentionedWorldItemIds: uuid().array().notNull().default([]),
        imageKey: uuid(),
        imageState: text().$type<Page['imageState']>().notNull().default('pending'),
        imageError: text().$type<NonNullable<Page['imageError']>>(),
        /** Identifies the outstanding image job. A job with another id discards its result. */
        imageRequestId: uuid(),
        audioKey: uuid(),
        imageSource: text().$type<Page['imageSource']>().notNull().default('generated'),
        previousImageKey: uuid(),
        previousImageSource: text().$type<Page['imageSource']>(),
        videoKey: uuid(),
        timerSeconds: integer(),
        hints: jsonb().$type<WritingHint[]>().notNull().default([]),
    },
    (table) => [index().on(table.creationId), index().on(table.ownerId, table.imageRequestId)],
);
export type PageRow = typeof pages.$inferSelect;

export const chatMessages = pgTable(
    'chat_messages',
    {
        id: uuid().primaryKey(),
        ...ownedColumns,
        creationId: uuid()
            .notNull()
            .references(() => creations.id, { onDelete: 'cascade' }),
        order: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
        role: text().$type<ChatMessage['role']>().notNull(),
        kind: text().$type<ChatMessage['kind']>().notNull().default('text'),
        text: text().notNull(),
        suggestedAnswers: text().array().notNull().default([]),
        createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    },
    (table) => [index().on(table.creationId), index().on(table.ownerId)],
);
export type ChatMessageRow = typeof chatMessages.$inferSelect;

/**
 * Maps each accepted edit to the creation that holds it: the addressed one, or its conflict copy.
 * The rows outlive both creations, so the ids have no foreign keys.
 */
export const creationEdits = pgTable(
    'creation_edits',
    {
        ...ownedColumns,
        creationId: uuid().notNull(),
        editId: uuid().notNull(),
        targetCreationId: uuid().notNull(),
    },
    (table) => [primaryKey({ columns: [table.creationId, table.editId] }), index().on(table.ownerId)],
);

/** Holds what is needed to keep a late edit of a deleted creation as a copy. */
export const deletedCreations = pgTable(
    'deleted_creations',
    {
        id: uuid().primaryKey(),
        ...ownedColumns,
        profileId: uuid()
            .notNull()
            .references(() => profiles.id, { onDelete: 'cascade' }),
        type: text().$type<CreationType>().notNull(),
    },
    (table) => [index().on(table.ownerId), index().on(table.profileId)],
);

/** Caches audio by the hash of its text and voice. A row is not a media reference. */
export const narrations = pgTable(
    'narrations',
    {
        ...ownedColumns,
        fingerprint: text().notNull(),
        audioKey: uuid()
            .notNull()
            .references(() => media.key, { onDelete: 'cascade' }),
    },
    (table) => [primaryKey({ columns: [table.ownerId, table.fingerprint] }), index().on(table.audioKey)],
);
