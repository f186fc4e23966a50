import { getActivityMediaKeys } from '@/domain/media/mediaKeys';
import { getPlanDayKey } from '@/domain/plan/planDays';
import { isAwaitingResponse, isContentSave, type QueuedWrite } from '@/domain/writes/queuedWrite';
import type { Write } from '@/domain/writes/writeSchema';

/** Returns the id of the record, or the media key, that `write` changes. */
export function getTargetId(write: Write): string {
    if ('creationId' in write) return write.creationId;
    if ('activityId' in write) return write.activityId;
    if ('date' in write) return getPlanDayKey(write);
    if ('profileId' in write) return write.profileId;
    if ('worldItemId' in write) return write.worldItemId;
    if ('voiceId' in write) return write.voiceId;
    if ('mediaKey' in write) return write.mediaKey;
    return write.type === 'createReport' ? write.body.id : 'account';
}

/** Returns the ids and media keys that must exist on the server before `write` is sent. */
function getDependencyIds(write: Write): string[] {
    switch (write.type) {
        case 'saveProfile':
            return [write.body.photoKey];
        case 'saveWorldItem':
            return [write.body.profileId, ...write.body.photoKeys];
        case 'sendChatMessage':
            return [write.body.profileId];
        case 'setPagePhoto':
            return [write.body.imageKey];
        case 'setPageVideo':
            return write.body.videoKey === null ? [] : [write.body.videoKey];
        case 'saveActivity':
            return [write.profileId, ...getActivityMediaKeys(write.content)];
        case 'addActivities':
            return [write.profileId, ...write.body.activities.flatMap(getActivityMediaKeys)];
        default:
            return [];
    }
}

/** Returns the writes to send, in order, without those that depend on a failed save or upload. */
export function getSendableWrites(queue: QueuedWrite[]): QueuedWrite[] {
    const blockedIds = new Set<string>();
    const sendableWrites: QueuedWrite[] = [];
    for (const entry of queue) {
        const targetId = getTargetId(entry.write);
        if (entry.status === 'failed' && (isContentSave(entry.write) || entry.write.type === 'uploadMedia')) {
            blockedIds.add(targetId);
        } else if (isAwaitingResponse(entry)) {
            if ([targetId, ...getDependencyIds(entry.write)].some((id) => blockedIds.has(id))) {
                blockedIds.add(targetId);
            } else {
                sendableWrites.push(entry);
            }
        }
    }
    return sendableWrites;
}
