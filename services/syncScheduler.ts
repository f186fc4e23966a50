import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import type { Adapters, Unsubscribe } from '@/domain/adapters';
import { getErrorCode } from '@/domain/errors';
import { hasPendingJob } from '@/domain/sync/replica';
import type { ApiClient } from '@/services/apiClient';
import { coalesceRuns } from '@/services/coalesceRuns';
import type { SessionService } from '@/services/sessionService';
import { syncReplica } from '@/services/syncService';
import type { Stores } from '@/stores/createStores';

const SYNC_QUERY_KEY = ['sync'];
const JOB_POLL_INTERVAL_MS = 2_000;
const FAILURE_POLL_INTERVAL_MS = 10_000;

interface SyncSchedulerDependencies {
    api: ApiClient;
    stores: Stores;
    adapters: Adapters;
    session: SessionService;
    queryClient: QueryClient;
}

interface SyncScheduler {
    /** Resolves when a sync has ended. A failure is published in the connection store. */
    requestSync: () => Promise<void>;
    /** Syncs now, and then on foreground, on reconnect, on a push event and while polling is needed. */
    startSync: (onSynced: () => void) => Unsubscribe;
}

export function createSyncScheduler({
    api,
    stores,
    adapters,
    session,
    queryClient,
}: SyncSchedulerDependencies): SyncScheduler {
    const { push, keyValueStorage, crashReporter } = adapters;
    let isPushConnected = false;

    const runSync = coalesceRuns(async () => {
        const signal = session.getSignal();
        try {
            await syncReplica({ http: api.http, stores, keyValueStorage }, signal);
            stores.connection.setState({ syncErrorCode: null });
        } catch (error) {
            const isSignedIn = stores.session.getState().tokens !== null;
            stores.connection.setState({
                syncErrorCode: isSignedIn && !signal.aborted ? getErrorCode(error) : null,
            });
            if (getErrorCode(error) === 'unknown') {
                crashReporter.recordError(error);
            }
            throw error;
        }
    });

    function requestSync(): Promise<void> {
        return queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY });
    }

    function getPollInterval(): number | false {
        if (stores.connection.getState().syncErrorCode !== null) {
            return FAILURE_POLL_INTERVAL_MS;
        }
        return !isPushConnected && hasPendingJob(stores.replica.getState().data)
            ? JOB_POLL_INTERVAL_MS
            : false;
    }

    function handleConnectionChange(isConnected: boolean): void {
        // A sync after a disconnect finds out whether the server is gone, and starts the polling.
        const shouldSync = isConnected || isPushConnected;
        isPushConnected = isConnected;
        if (shouldSync) {
            void requestSync();
        }
    }

    function startSync(onSynced: () => void): Unsubscribe {
        const observer = new QueryObserver(queryClient, {
            queryKey: SYNC_QUERY_KEY,
            queryFn: async () => {
                await runSync();
                onSynced();
                return null;
            },
            // Without data, an invalidation during the first fetch would not start another one.
            initialData: null,
            refetchOnMount: 'always',
            refetchOnReconnect: 'always',
            refetchOnWindowFocus: 'always',
            refetchInterval: getPollInterval,
        });
        const stopQuery = observer.subscribe(() => undefined);
        const stopEvents = push.onEvent(() => void requestSync());
        const unregisterPush = push.register({
            url: api.http.getUri({ url: '/events' }),
            getAccessToken: api.getAccessToken,
            renewAccessToken: api.renewAccessToken,
            onConnectionChange: handleConnectionChange,
        });
        return () => {
            unregisterPush();
            stopEvents();
            stopQuery();
            isPushConnected = false;
            queryClient.removeQueries({ queryKey: SYNC_QUERY_KEY });
        };
    }

    return { requestSync, startSync };
}
