import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import {
    type ChatMessageRow,
    chatMessages,
    type CreationRow,
    creations,
    type PageRow,
    pages,
} from '../../db/schema/index.js';
import { requireRecord } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import type { ChatMessage } from '../chat/chat.schemas.js';
import type { Creation, Page } from './creations.schemas.js';

/** Loads the creations that match `condition`, with their pages and messages, in three queries. */
export async function loadCreations(
    executor: QueryExecutor,
    condition: SQL | undefined,
): Promise<Creation[]> {
    const rows = await executor.select().from(creations).where(condition).orderBy(creations.createdAt);
    if (rows.length === 0) {
        return [];
    }
    const ids = rows.map((row) => row.id);
    const pageRows = await executor
        .select()
        .from(pages)
        .where(inArray(pages.creationId, ids))
        .orderBy(pages.order);
    const messageRows = await executor
        .select()
        .from(chatMessages)
        .where(inArray(chatMessages.creationId, ids))
        .orderBy(chatMessages.order);

    const pagesByCreationId = groupBy(pageRows.map(serializePage), (page) => page.creationId);
    const messagesByCreationId = groupBy(messageRows.map(serializeMessage), (message) => message.creationId);
    return rows.map((row) =>
        serializeCreation(row, pagesByCreationId.get(row.id) ?? [], messagesByCreationId.get(row.id) ?? []),
    );
}

/** Throws `not_found` for another account's creation. */
export async function loadCreation(
    executor: QueryExecutor,
    ownerId: string,
    creationId: string,
): Promise<Creation> {
    const [creation] = await loadCreations(
        executor,
        and(eq(creations.id, creationId), eq(creations.ownerId, ownerId)),
    );
    return requireRecord(creation, 'creation');
}

function serializeCreation(row: CreationRow, creationPages: Page[], messages: ChatMessage[]): Creation {
    return {
        id: row.id,
        profileId: row.profileId,
        type: row.type,
        requestedType: row.requestedType,
        title: row.title,
        status: row.status,
        voiceId: row.voiceId,
        countsAgainstQuota: row.countsAgainstQuota,
        version: row.version,
        editId: row.editId,
        conflictSourceId: row.conflictSourceId,
        replyState: row.replyState,
        pages: creationPages,
        messages,
        approvedContent: row.approvedContent,
        createdAt: row.createdAt.toISOString(),
        updatedAt: row.updatedAt.toISOString(),
    };
}

function serializePage(row: PageRow): Page {
    return {
        id: row.id,
        creationId: row.creationId,
        order: row.order,
        text: row.text,
        sceneDescription: row.sceneDescription,
        outfitOverride: row.outfitOverride,
        inferredOutfit: row.inferredOutfit,
        isInferredOutfitRequired: row.isInferredOutfitRequired,
        isPersonalCare: row.isPersonalCare,
        imageKey: row.imageKey,
        previousImageKey: row.previousImageKey,
        imageState: row.imageState,
        imageError: row.imageError,
        imageSource: row.imageSource,
        isImageQueued: row.imageRequestId !== null,
        audioKey: row.audioKey,
        videoKey: row.videoKey,
        timerSeconds: row.timerSeconds,
        mentionedWorldItemIds: row.mentionedWorldItemIds,
        hints: row.hints,
    };
}

function serializeMessage(row: ChatMessageRow): ChatMessage {
    return {
        id: row.id,
        creationId: row.creationId,
        role: row.role,
        kind: row.kind,
        text: row.text,
        suggestedAnswers: row.suggestedAnswers,
        createdAt: row.createdAt.toISOString(),
    };
}
