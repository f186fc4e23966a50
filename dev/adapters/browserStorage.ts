import { createStore, entries, promisifyRequest } from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '@/domain/adapters';
import { AppError } from '@/domain/errors';

const TOKENS_KEY = 'dayleaf.tokens';

export function throwStorageError(error: unknown): never {
    throw error instanceof DOMException && error.name === 'QuotaExceededError'
        ? new AppError('storage_full')
        : error;
}

export function createBrowserTokenStorage(): TokenStorage {
    return {
        read: () => Promise.resolve(localStorage.getItem(TOKENS_KEY)),
        write(value) {
            localStorage.setItem(TOKENS_KEY, value);
            return Promise.resolve();
        },
        clear() {
            localStorage.removeItem(TOKENS_KEY);
            return Promise.resolve();
        },
    };
}

export function createBrowserKeyValueStorage(): KeyValueStorage {
    const runTransaction = createStore('dayleaf-entries', 'entries');
    return {
        readAll: async () => new Map(await entries<string, string>(runTransaction)),
        writeBatch: (batch) =>
            runTransaction('readwrite', (store) => {
                for (const [key, value] of Object.entries(batch)) {
                    if (value === null) {
                        store.delete(key);
                    } else {
                        store.put(value, key);
                    }
                }
                return promisifyRequest(store.transaction);
            }).catch(throwStorageError),
    };
}
