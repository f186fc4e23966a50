import { keyBy } from 'es-toolkit/array';

import { EMPTY_ACCOUNT_DATA, removeRecords, type AccountData, type Collection } from '@/domain/accountData';
import { getPlanDayKey } from '@/domain/plan/planDays';
import type { ApiSchemas, ApprovedContent, SyncResponse } from '@/domain/records';

export interface Replica {
    /** The account as the server last reported it, without pending writes. */
    data: AccountData;
    /** Null when the next sync must be a full one. */
    cursor: string | null;
    /** By creation id: superseded approved content that plays until its successor is downloaded. */
    fallbackContents: Collection<ApprovedContent>;
}

export const EMPTY_REPLICA: Replica = { data: EMPTY_ACCOUNT_DATA, cursor: null, fallbackContents: {} };

/** Collections that `page` does not change keep their identity. */
export function applySyncPage(data: AccountData, page: SyncResponse): AccountData {
    function applyChanges<T extends { id: string }>(
        recordType: ApiSchemas['Deletion']['recordType'],
        collection: Collection<T>,
        changedRecords: T[],
        getKey = (record: T): string => record.id,
    ): Collection<T> {
        const deletedIds = new Set(
            page.deletions.filter((deletion) => deletion.recordType === recordType).map(({ id }) => id),
        );
        const merged =
            changedRecords.length > 0 ? { ...collection, ...keyBy(changedRecords, getKey) } : collection;
        return deletedIds.size > 0 ? removeRecords(merged, ({ id }) => deletedIds.has(id)) : merged;
    }

    const base = page.isFullSync ? EMPTY_ACCOUNT_DATA : data;
    return {
        user: page.user,
        profiles: applyChanges('profile', base.profiles, page.profiles),
        worldItems: applyChanges('worldItem', base.worldItems, page.worldItems),
        creations: applyChanges('creation', base.creations, page.creations),
        planDays: applyChanges('planDay', base.planDays, page.planDays, getPlanDayKey),
        voices: applyChanges('voice', base.voices, page.voices),
        shares: applyChanges('share', base.shares, page.shares),
    };
}

/** True while the server is working on an assistant reply, a picture or a cloned voice. */
export function hasPendingJob({ creations, voices }: AccountData): boolean {
    return (
        Object.values(voices).some((voice) => voice.state === 'processing') ||
        Object.values(creations).some(
            ({ replyState, status, pages }) =>
                replyState === 'pending' ||
                status === 'generating' ||
                pages.some((page) => page.isImageQueued),
        )
    );
}
