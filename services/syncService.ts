import { replaceEqualDeep } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { KeyValueStorage } from '@/domain/adapters';
import { getFallbackContents } from '@/domain/media/savedContent';
import type { SyncResponse } from '@/domain/records';
import { applySyncPage, type Replica } from '@/domain/sync/replica';
import type { Stores } from '@/stores/createStores';
import { encodeReplicaChanges } from '@/stores/replicaStorage';
import { encodeWriteRemovals } from '@/stores/writeQueueStorage';

interface SyncDependencies {
    http: AxiosInstance;
    stores: Stores;
    keyValueStorage: KeyValueStorage;
}

type SyncedState = Pick<Replica, 'data' | 'cursor'>;

async function fetchChanges(
    http: AxiosInstance,
    { data, cursor }: SyncedState,
    signal: AbortSignal,
): Promise<SyncedState> {
    const { data: page } = await http.get<SyncResponse>('/sync', { params: { since: cursor }, signal });
    const synced = { data: applySyncPage(data, page), cursor: page.cursor };
    return page.hasMore ? fetchChanges(http, synced, signal) : synced;
}

/** Fetches every page of changes, then stores them with the cursor in one transaction. */
export async function syncReplica(
    { http, stores, keyValueStorage }: SyncDependencies,
    signal: AbortSignal,
): Promise<void> {
    // Only writes that were accepted before the first request are certain to be in the response.
    const acceptedIds = stores.writeQueue
        .getState()
        .entries.filter(({ status }) => status === 'accepted')
        .map(({ id }) => id);
    const previous = stores.replica.getState();
    const synced = await fetchChanges(http, previous, signal);
    const fallbackContents = getFallbackContents(synced.data, previous, stores.media.getState());
    const next = replaceEqualDeep(previous, { ...synced, fallbackContents });

    const batch = { ...encodeReplicaChanges(previous, next), ...encodeWriteRemovals(acceptedIds) };
    if (Object.keys(batch).length === 0) {
        return;
    }
    await keyValueStorage.writeBatch(batch);
    if (!signal.aborted) {
        stores.replica.setState(next);
        stores.writeQueue.setState(({ entries }) => ({
            entries: entries.filter(({ id }) => !acceptedIds.includes(id)),
        }));
    }
}
