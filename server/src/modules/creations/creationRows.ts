import { and, desc, eq } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import type { QueryExecutor } from '../../db/database.js';
import {
    type ChatMessageRow,
    chatMessages,
    type CreationRow,
    creations,
    type PageRow,
    pages,
    worldItems,
} from '../../db/schema/index.js';
import { requireRecord } from '../../errors.js';
import { getOwnedProfile } from '../profiles/profiles.records.js';
import type { PageContext } from './creationRules.js';

export async function findCreation(
    executor: QueryExecutor,
    ownerId: string,
    creationId: string,
): Promise<CreationRow | undefined> {
    const [creation] = await executor
        .select()
        .from(creations)
        .where(and(eq(creations.id, creationId), eq(creations.ownerId, ownerId)));
    return creation;
}

/** Throws `not_found` for another account's creation. */
export async function getOwnedCreation(
    executor: QueryExecutor,
    ownerId: string,
    creationId: string,
): Promise<CreationRow> {
    return requireRecord(await findCreation(executor, ownerId, creationId), 'creation');
}

export async function findPage(
    executor: QueryExecutor,
    ownerId: string,
    pageId: string,
): Promise<PageRow | undefined> {
    const [page] = await executor
        .select()
        .from(pages)
        .where(and(eq(pages.id, pageId), eq(pages.ownerId, ownerId)));
    return page;
}

/**
 * Returns the page that a request for `pageId` applies to. A queued request can name a page that exists only
 * in a conflict copy, under another id.
 */
export async function getRequestedPage(
    executor: QueryExecutor,
    ownerId: string,
    pageId: string,
): Promise<PageRow> {
    const page = await findPage(executor, ownerId, pageId);
    if (page) {
        return page;
    }

    const [latestCopy] = await executor
        .select({ page: pages })
        .from(pages)
        .innerJoin(creations, eq(creations.id, pages.creationId))
        .where(and(eq(pages.sourcePageId, pageId), eq(pages.ownerId, ownerId)))
        .orderBy(desc(creations.createdAt))
        .limit(1);
    return requireRecord(latestCopy, 'page').page;
}

export async function listPages(executor: QueryExecutor, creationId: string): Promise<PageRow[]> {
    return executor.select().from(pages).where(eq(pages.creationId, creationId)).orderBy(pages.order);
}

export async function listMessages(executor: QueryExecutor, creationId: string): Promise<ChatMessageRow[]> {
    return executor
        .select()
        .from(chatMessages)
        .where(eq(chatMessages.creationId, creationId))
        .orderBy(chatMessages.order);
}

export async function loadPageContext(
    executor: QueryExecutor,
    { ownerId, profileId, type }: CreationRow,
): Promise<PageContext> {
    return {
        type,
        profile: await getOwnedProfile(executor, ownerId, profileId),
        worldItems: await executor
            .select()
            .from(worldItems)
            .where(eq(worldItems.profileId, profileId))
            .orderBy(worldItems.createdAt),
    };
}

/** Also marks the creation for sync, so call it after any change to its pages or messages. */
export async function updateCreation(
    { tx, syncSequence, events }: AccountWrite,
    creationId: string,
    changes: Partial<CreationRow>,
): Promise<void> {
    await tx
        .update(creations)
        .set({ ...changes, syncSequence })
        .where(eq(creations.id, creationId));
    events.push({ name: 'creation.updated', data: { creationId } });
}

/** Throws `not_found` when `values.id` belongs to another account. */
export async function insertCreation(
    { tx, ownerId, syncSequence, events }: AccountWrite,
    values: Omit<typeof creations.$inferInsert, 'ownerId' | 'syncSequence'>,
): Promise<CreationRow> {
    const [creation] = await tx
        .insert(creations)
        .values({ ...values, ownerId, syncSequence })
        .onConflictDoNothing()
        .returning();
    events.push({ name: 'creation.updated', data: { creationId: values.id } });
    return requireRecord(creation, 'creation');
}
