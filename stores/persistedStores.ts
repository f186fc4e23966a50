import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters, StoredEntries } from '@/domain/adapters';
import { ACCOUNT_KEY_PREFIX, decodeStoredValue, encodeStoredValue } from '@/domain/sync/storedValues';

const KEY_PREFIXES = { account: `${ACCOUNT_KEY_PREFIX}stores/`, device: 'device/stores/' };

/** Describes a small zustand store of JSON data that survives a restart. */
export interface PersistedStoreDefinition<State> {
    name: string;
    /** State that was stored under another version, or that fails `schema`, is replaced by `initialState`. */
    version: number;
    /** An `account` store is reset when the account's data is removed; a `device` store is kept. */
    scope: keyof typeof KEY_PREFIXES;
    schema: z.ZodType<State>;
    initialState: State;
}

export interface PersistedStores {
    getStore: <State>(definition: PersistedStoreDefinition<State>) => StoreApi<State>;
    resetAccountStores: () => void;
}

/** Each store is created on first use from the entries read at launch, so it never shows a default first. */
export function createPersistedStores(
    storedEntries: StoredEntries,
    { keyValueStorage, crashReporter }: Adapters,
): PersistedStores {
    const selectEntries = (prefix: string): Map<string, string> =>
        new Map([...storedEntries].filter(([key]) => key.startsWith(prefix)));
    const launchEntries = {
        account: selectEntries(KEY_PREFIXES.account),
        device: selectEntries(KEY_PREFIXES.device),
    };
    const storesByKey = new Map<string, unknown>();
    const accountResets: (() => void)[] = [];

    function restoreStore<State>(key: string, definition: PersistedStoreDefinition<State>): StoreApi<State> {
        const { version, scope, schema, initialState } = definition;
        const store = createStore<State>(
            () => decodeStoredValue(launchEntries[scope].get(key), schema, version) ?? initialState,
        );
        store.subscribe((state) => {
            const value = state === initialState ? null : encodeStoredValue(state, version);
            keyValueStorage.writeBatch({ [key]: value }).catch(crashReporter.recordError);
        });
        if (scope === 'account') {
            accountResets.push(() => {
                store.setState(initialState, true);
            });
        }
        return store;
    }

    return {
        getStore<State>(definition: PersistedStoreDefinition<State>) {
            const key = `${KEY_PREFIXES[definition.scope]}${definition.name}`;
            if (!storesByKey.has(key)) {
                storesByKey.set(key, restoreStore(key, definition));
            }
            return storesByKey.get(key) as StoreApi<State>;
        },
        resetAccountStores() {
            launchEntries.account.clear();
            for (const resetStore of accountResets) {
                resetStore();
            }
        },
    };
}
