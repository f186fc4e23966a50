import { and, eq } from 'drizzle-orm';

import { normalizeLine } from '../../commonSchemas.js';
import type { Config } from '../../config.js';
import { type AccountWrite, type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { chatMessages, type CreationRow } from '../../db/schema/index.js';
import { rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../errors.js';
import { limits } from '../../limits.js';
import { consumeDailyLimit } from '../account/dailyLimit.js';
import { requireAiConsent } from '../account/entitlements.js';
import { findCreation, getOwnedCreation, insertCreation, updateCreation } from '../creations/creationRows.js';
import { getWritableProfile } from '../profiles/profiles.records.js';
import type { SendChatMessageRequest } from './chat.schemas.js';

export async function sendChatMessage(
    { db, config }: Dependencies,
    actor: Actor,
    request: SendChatMessageRequest,
): Promise<void> {
    const { creationId, messageId, text } = request;
    await runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId } = write;
        await getWritableProfile(write, request.profileId);
        const creation = (await findCreation(tx, ownerId, creationId)) ?? (await insertDraft(write, request));
        const isReplay =
            (await tx.$count(
                chatMessages,
                and(eq(chatMessages.id, messageId), eq(chatMessages.creationId, creationId)),
            )) > 0;
        if (isReplay) {
            return;
        }

        const [message] = await tx
            .insert(chatMessages)
            .values({ id: messageId, ownerId, creationId, role: 'user', text })
            .onConflictDoNothing()
            .returning();
        requireRecord(message, 'message');
        await requestReply(write, config, creation, request.shouldSkipQuestions);
    });
}

/** Changes nothing unless the last reply failed, so a repeated request is harmless. */
export async function retryReply(
    { db, config }: Dependencies,
    actor: Actor,
    creationId: string,
): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        const creation = await getOwnedCreation(write.tx, write.ownerId, creationId);
        if (creation.replyState === 'failed') {
            await requestReply(write, config, creation);
        }
    });
}

export async function enqueueReply({ tx, ownerId }: AccountWrite, creationId: string): Promise<void> {
    await enqueueJob(tx, 'replyToChat', { ownerId, creationId }, { jobKey: `replyToChat:${creationId}` });
}

async function insertDraft(
    write: AccountWrite,
    { creationId, profileId, type, text }: SendChatMessageRequest,
): Promise<CreationRow> {
    await rejectDeletedRecord(write, 'creation', creationId);
    return insertCreation(write, {
        id: creationId,
        profileId,
        requestedType: type,
        type: type === 'auto' ? 'story' : type,
        title: Array.from(normalizeLine(text)).slice(0, limits.titleMaxLength).join('').trimEnd(),
    });
}

async function requestReply(
    write: AccountWrite,
    config: Config,
    creation: CreationRow,
    shouldSkipQuestions = false,
): Promise<void> {
    if (creation.status !== 'drafting') {
        throw new ApiError(
            'invalid_status',
            `The creation has status ${creation.status}, expected drafting.`,
        );
    }
    requireAiConsent(write.user);
    await consumeDailyLimit(write, config, 'chat');
    await updateCreation(write, creation.id, {
        replyState: 'pending',
        shouldSkipQuestions: creation.shouldSkipQuestions || shouldSkipQuestions,
    });
    await enqueueReply(write, creation.id);
}
