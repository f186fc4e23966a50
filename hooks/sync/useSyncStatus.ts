import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { getSendableWrites } from '@/domain/writes/writeOrder';
import { useServices } from '@/hooks/useServices';

/** `unreachable` means that the phone has a network and the server does not answer, or answers with a 5xx. */
type Connection = 'online' | 'offline' | 'unreachable';

type FirstSyncStatus = 'pending' | 'failed' | 'done';

export function useConnection(): Connection {
    return useStore(useServices().stores.connection, ({ isOnline, syncErrorCode, isRetryingWrite }) => {
        if (!isOnline) {
            return 'offline';
        }
        const hasRequestFailed = syncErrorCode !== null && syncErrorCode !== 'storage_full';
        return hasRequestFailed || isRetryingWrite ? 'unreachable' : 'online';
    });
}

/** Until this is `done`, an empty list means "not loaded yet". */
export function useFirstSyncStatus(): FirstSyncStatus {
    const { stores } = useServices();
    // A repaired replica has no cursor, and its remaining records are still worth showing.
    const hasData = useStore(
        stores.replica,
        ({ cursor, data }) => cursor !== null || Object.keys(data.profiles).length > 0,
    );
    const hasFailed = useStore(stores.connection, ({ syncErrorCode }) => !hasData && syncErrorCode !== null);
    if (hasData) {
        return 'done';
    }
    return hasFailed ? 'failed' : 'pending';
}

/** True when a sync or a media download could not be stored. */
export function useIsStorageFull(): boolean {
    const { stores } = useServices();
    const hasSyncFailed = useStore(
        stores.connection,
        ({ syncErrorCode }) => syncErrorCode === 'storage_full',
    );
    const hasDownloadFailed = useStore(stores.media, ({ isStorageFull }) => isStorageFull);
    return hasSyncFailed || hasDownloadFailed;
}

/** Counts the writes that will be sent as soon as the server is reachable. */
export function usePendingWriteCount(): number {
    return useStore(useServices().stores.writeQueue, ({ entries }) => getSendableWrites(entries).length);
}

/** For pull-to-refresh and Retry. `isRefreshing` covers only the syncs that this `refresh` started. */
export function useRefresh(): { refresh: () => Promise<void>; isRefreshing: boolean } {
    const { requestSync } = useServices();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const refresh = useCallback(async () => {
        setIsRefreshing(true);
        await requestSync();
        setIsRefreshing(false);
    }, [requestSync]);
    return { refresh, isRefreshing };
}
