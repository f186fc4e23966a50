import { limitAsync } from 'es-toolkit/promise';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

import type { KeyValueStorage, StorageBatch, StoredEntries } from '@/domain/adapters';
import { toStorageError } from '@/native/diskSpace';

/** kv-store cannot set and remove keys in one transaction, so a removal first sets this value. */
const TOMBSTONE = '';

export function createSqliteKeyValueStorage(): KeyValueStorage {
    const storage = new SQLiteStorage('dayleaf.db');
    // Each transaction opens its own connection, and a concurrent one fails with "database is locked".
    const runExclusively = limitAsync(<T>(task: () => Promise<T>) => task(), 1);

    async function readAll(): Promise<StoredEntries> {
        const entries = await storage.multiGet(await storage.getAllKeys());
        return new Map(
            entries.flatMap(([key, value]) => (value === null || value === TOMBSTONE ? [] : [[key, value]])),
        );
    }

    async function writeBatch(batch: StorageBatch): Promise<void> {
        try {
            await storage.multiSet(Object.entries(batch).map(([key, value]) => [key, value ?? TOMBSTONE]));
        } catch (error) {
            throw toStorageError(error);
        }
        const removedKeys = Object.keys(batch).filter((key) => batch[key] === null);
        if (removedKeys.length > 0) {
            // The batch is committed, and `readAll` skips a tombstone that stays behind.
            await storage.multiRemove(removedKeys).catch(() => undefined);
        }
    }

    return {
        readAll: () => runExclusively(readAll),
        writeBatch: (batch) => runExclusively(() => writeBatch(batch)),
    };
}
