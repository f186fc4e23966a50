import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { AccountData, Collection } from '@/domain/accountData';
import { getPlaybackMediaKeys } from '@/domain/media/mediaKeys';
import type { ApprovedContent, Tier } from '@/domain/records';
import type { Replica } from '@/domain/sync/replica';

export interface MediaIndex {
    /** The files on the phone, by base name. */
    fileNames: ReadonlyMap<string, string>;
    /** Keys that the server refuses on the current tier. Playback does not wait for them. */
    deniedKeys: ReadonlySet<string>;
}

export function isMediaSaved(key: string, index: MediaIndex): boolean {
    return index.fileNames.has(key) || index.deniedKeys.has(key);
}

export function isContentSaved(content: ApprovedContent, tier: Tier | undefined, index: MediaIndex): boolean {
    return getPlaybackMediaKeys(content.pages, tier).every((key) => isMediaSaved(key, index));
}

function findSavedContent(
    creationId: string,
    data: AccountData,
    replica: Replica,
    index: MediaIndex,
): ApprovedContent | undefined {
    const newestFirst = compact([
        data.creations[creationId]?.approvedContent,
        replica.data.creations[creationId]?.approvedContent,
        replica.fallbackContents[creationId],
    ]);
    return newestFirst.find((content) => isContentSaved(content, data.user?.tier, index));
}

/** Returns the newest approved content that is fully downloaded, else the newest one. */
export function getPlayableContent(
    creationId: string,
    data: AccountData,
    replica: Replica,
    index: MediaIndex,
): ApprovedContent | null {
    const newestContent = data.creations[creationId]?.approvedContent;
    return newestContent ? (findSavedContent(creationId, data, replica, index) ?? newestContent) : null;
}

/** Returns the superseded contents that must stay playable once `syncedData` replaces `replica.data`. */
export function getFallbackContents(
    syncedData: AccountData,
    replica: Replica,
    index: MediaIndex,
): Collection<ApprovedContent> {
    const fallbackContents: Collection<ApprovedContent> = {};
    for (const creation of Object.values(syncedData.creations)) {
        if (creation !== replica.data.creations[creation.id] || creation.id in replica.fallbackContents) {
            const content = getPlayableContent(creation.id, syncedData, replica, index);
            if (content && content !== creation.approvedContent) {
                fallbackContents[creation.id] = content;
            }
        }
    }
    return fallbackContents;
}

/** True when `next` is `current` with narration for pages that had none. */
export function addsOnlyNarration(current: ApprovedContent, next: ApprovedContent): boolean {
    const pages = current.pages.map((page, index) => ({
        ...page,
        audioKey: page.audioKey ?? next.pages[index]?.audioKey,
    }));
    return isEqual({ ...current, pages }, next);
}
