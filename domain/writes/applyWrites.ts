import type { AccountData } from '@/domain/accountData';
import {
    applyAccountUpdate,
    applyDefaultVoice,
    applyVoiceDeletion,
} from '@/domain/writes/applyAccountWrites';
import {
    applyApproval,
    applyChatMessage,
    applyCreationDeletion,
    applyCreationSave,
    applyGeneration,
    updateCreation,
} from '@/domain/writes/applyCreationWrites';
import { applyPageWrite } from '@/domain/writes/applyPageWrites';
import { applyPlanWrite } from '@/domain/writes/applyPlanWrites';
import {
    applyProfileDeletion,
    applyProfileSave,
    applyWorldItemDeletion,
    applyWorldItemSave,
} from '@/domain/writes/applyProfileWrites';
import { isApplied, type QueuedWrite } from '@/domain/writes/queuedWrite';
import type { Write } from '@/domain/writes/writeSchema';

/**
 * Predicts the effect of `write` on the server. A sync can deliver that effect while the write is still
 * queued, so applying a write twice must equal applying it once.
 */
export function applyWrite(data: AccountData, write: Write, timestamp: string): AccountData {
    if ('date' in write) {
        return applyPlanWrite(data, write);
    }
    if ('pageId' in write) {
        return applyPageWrite(data, write);
    }
    switch (write.type) {
        case 'updateAccount':
            return applyAccountUpdate(data, write);
        case 'applyVoice':
            return applyDefaultVoice(data, write);
        case 'deleteVoice':
            return applyVoiceDeletion(data, write);
        case 'saveProfile':
            return applyProfileSave(data, write, timestamp);
        case 'deleteProfile':
            return applyProfileDeletion(data, write);
        case 'saveWorldItem':
            return applyWorldItemSave(data, write, timestamp);
        case 'deleteWorldItem':
            return applyWorldItemDeletion(data, write);
        case 'sendChatMessage':
            return applyChatMessage(data, write, timestamp);
        case 'retryReply':
            return updateCreation(data, write.creationId, ({ replyState }) => ({
                replyState: replyState === 'failed' ? 'pending' : replyState,
            }));
        case 'saveCreation':
            return applyCreationSave(data, write);
        case 'deleteCreation':
            return applyCreationDeletion(data, write);
        case 'generateCreation':
            return applyGeneration(data, write);
        case 'approveCreation':
            return applyApproval(data, write);
        // The server assigns the page ids of a duplicate, so it appears only with a sync.
        case 'duplicateCreation':
        case 'uploadMedia':
        case 'createReport':
            return data;
    }
}

export function applyQueuedWrites(data: AccountData, queue: QueuedWrite[]): AccountData {
    return queue
        .filter(isApplied)
        .reduce((result, entry) => applyWrite(result, entry.write, entry.createdAt), data);
}
