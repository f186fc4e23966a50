import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountData } from '@/domain/accountData';
import type { Adapters } from '@/domain/adapters';
import type { AppErrorCode } from '@/domain/errors';
import type { MediaIndex } from '@/domain/media/savedContent';
import type { Replica } from '@/domain/sync/replica';
import { applyQueuedWrites } from '@/domain/writes/applyWrites';
import type { QueuedWrite } from '@/domain/writes/queuedWrite';
import { createPaywallStore, type PaywallRequest } from '@/stores/paywallStore';
import { createPersistedStores, type PersistedStores } from '@/stores/persistedStores';
import { decodeReplica } from '@/stores/replicaStorage';
import { createSessionStore, type SessionState } from '@/stores/sessionStore';
import { decodeWriteQueue } from '@/stores/writeQueueStorage';

interface ConnectionState {
    isOnline: boolean;
    /** Why the last sync failed; null when it succeeded. */
    syncErrorCode: AppErrorCode | null;
    /** True while the write queue waits to repeat a request that the server did not answer. */
    isRetryingWrite: boolean;
}

interface MediaState extends MediaIndex {
    /** Keeps its identity when a file is added, so select its values and never the map itself. */
    fileNames: Map<string, string>;
    /** True when the last download failed for lack of disk space. */
    isStorageFull: boolean;
}

export interface Stores {
    session: StoreApi<SessionState>;
    replica: StoreApi<Replica>;
    writeQueue: StoreApi<{ entries: QueuedWrite[] }>;
    /** What screens show: the replica with the queued writes applied. Derived; never set directly. */
    accountData: StoreApi<AccountData>;
    connection: StoreApi<ConnectionState>;
    media: StoreApi<MediaState>;
    paywall: StoreApi<PaywallRequest>;
    persisted: PersistedStores;
}

function createAccountDataStore(
    replica: Stores['replica'],
    writeQueue: Stores['writeQueue'],
): Stores['accountData'] {
    const computeData = (): AccountData =>
        applyQueuedWrites(replica.getState().data, writeQueue.getState().entries);
    const store = createStore(computeData);

    // Unchanged records and pages keep their identity, so only the components that show a change render.
    function updateData(): void {
        store.setState((previous) => replaceEqualDeep(previous, computeData()), true);
    }

    replica.subscribe(updateData);
    writeQueue.subscribe(updateData);
    return store;
}

function removeExtension(fileName: string): string {
    return fileName.replace(/\..*$/, '');
}

/** Creates the stores from what is persisted on the phone. */
export async function createStores(adapters: Adapters): Promise<Stores> {
    const { keyValueStorage, tokenStorage, mediaFileStorage, crashReporter } = adapters;
    const [storedEntries, fileNames, storedTokens] = await Promise.all([
        keyValueStorage.readAll(),
        mediaFileStorage.listFileNames(),
        // An unreadable keychain expires the session; it must not keep Player mode from opening.
        tokenStorage.read().catch(() => null),
    ]);

    const decoded = decodeReplica(storedEntries);
    if (decoded.repairBatch) {
        crashReporter.recordError(new Error('The stored replica has unreadable entries.'));
        await keyValueStorage.writeBatch(decoded.repairBatch).catch(crashReporter.recordError);
    }

    const replica = createStore(() => decoded.replica);
    const writeQueue = createStore(() => ({ entries: decodeWriteQueue(storedEntries) }));
    return {
        session: createSessionStore(storedEntries, storedTokens),
        replica,
        writeQueue,
        accountData: createAccountDataStore(replica, writeQueue),
        connection: createStore<ConnectionState>(() => ({
            isOnline: true,
            syncErrorCode: null,
            isRetryingWrite: false,
        })),
        media: createStore<MediaState>(() => ({
            fileNames: new Map(fileNames.map((fileName) => [removeExtension(fileName), fileName])),
            deniedKeys: new Set(),
            isStorageFull: false,
        })),
        paywall: createPaywallStore(),
        persisted: createPersistedStores(storedEntries, adapters),
    };
}
