import { limitAsync } from 'es-toolkit/promise';

import type { Adapters } from '@/domain/adapters';
import type { ApiSchemas } from '@/domain/records';
import { EMPTY_REPLICA } from '@/domain/sync/replica';
import { ACCOUNT_KEY_PREFIX, encodeStoredValue } from '@/domain/sync/storedValues';
import type { Stores } from '@/stores/createStores';
import { encodeReplicaChanges } from '@/stores/replicaStorage';
import { OWNER_KEY } from '@/stores/sessionStore';

type AuthResponse = ApiSchemas['AuthResponse'];

export interface SessionService {
    /** Aborts when the current session ends, so that its late responses cannot reach the next session. */
    getSignal: () => AbortSignal;
    startSession: (response: AuthResponse) => Promise<void>;
    replaceTokens: (response: AuthResponse) => Promise<void>;
    /** Forgets the tokens and keeps the account's data and queued writes. */
    expireSession: () => Promise<void>;
    /** Forgets the tokens and removes everything that belongs to the account from the phone. */
    removeAccount: (options?: { wasAccountDeleted: boolean }) => Promise<void>;
}

export function createSessionService(stores: Stores, adapters: Adapters): SessionService {
    const { tokenStorage, keyValueStorage, mediaFileStorage, crashReporter } = adapters;
    // A sign-in must not store anything while a removal is still deleting.
    const runExclusively = limitAsync((task: () => Promise<void>) => task(), 1);
    let abortController = new AbortController();

    function abortRequests(): void {
        abortController.abort();
        abortController = new AbortController();
    }

    function resetStores(wasAccountDeleted: boolean): void {
        abortRequests();
        stores.session.setState({ owner: null, tokens: null, wasAccountDeleted });
        stores.writeQueue.setState({ entries: [] });
        stores.replica.setState(EMPTY_REPLICA);
        stores.media.setState({ fileNames: new Map(), deniedKeys: new Set(), isStorageFull: false });
        stores.connection.setState({ syncErrorCode: null });
        stores.persisted.resetAccountStores();
    }

    async function deleteStoredEntries(): Promise<void> {
        const keys = [...(await keyValueStorage.readAll()).keys()];
        const accountKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
        await keyValueStorage.writeBatch(Object.fromEntries(accountKeys.map((key) => [key, null])));
    }

    /** Media goes before the entries: on a full disk, SQLite needs the freed space to delete rows. */
    async function deleteStoredData(): Promise<void> {
        await tokenStorage.clear().catch(crashReporter.recordError);
        await mediaFileStorage.clear().catch(crashReporter.recordError);
        await deleteStoredEntries();
    }

    async function storeSession({ user, accessToken, refreshToken }: AuthResponse): Promise<void> {
        if (stores.session.getState().owner?.userId !== user.id) {
            resetStores(false);
            await deleteStoredData();
        }
        const owner = { userId: user.id, email: user.email };
        const tokens = { userId: user.id, accessToken, refreshToken };
        const replica = stores.replica.getState();
        const data = { ...replica.data, user };
        await tokenStorage.write(encodeStoredValue(tokens));
        await keyValueStorage.writeBatch({
            [OWNER_KEY]: encodeStoredValue(owner),
            ...encodeReplicaChanges(replica, { ...replica, data }),
        });
        stores.replica.setState({ data });
        stores.session.setState({ owner, tokens, wasAccountDeleted: false });
    }

    return {
        getSignal: () => abortController.signal,
        startSession: (response) => runExclusively(() => storeSession(response)),
        async replaceTokens({ user, accessToken, refreshToken }) {
            const tokens = { userId: user.id, accessToken, refreshToken };
            stores.session.setState({ tokens });
            await tokenStorage.write(encodeStoredValue(tokens)).catch(crashReporter.recordError);
        },
        async expireSession() {
            abortRequests();
            stores.session.setState({ tokens: null });
            await runExclusively(tokenStorage.clear);
        },
        async removeAccount({ wasAccountDeleted } = { wasAccountDeleted: false }) {
            resetStores(wasAccountDeleted);
            await runExclusively(deleteStoredData);
        },
    };
}
