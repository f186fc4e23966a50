import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { createSqliteKeyValueStorage } from '@/native/keyValueStorage';
import { createSecureTokenStorage } from '@/native/tokenStorage';

const mockRows = new Map<string, string>();
let isTransactionOpen = false;

/** Like kv-store's exclusive transactions, which fail when another one is open. */
async function runTransaction(apply: () => void): Promise<void> {
    if (isTransactionOpen) {
        throw new Error('database is locked');
    }
    isTransactionOpen = true;
    await Promise.resolve();
    apply();
    isTransactionOpen = false;
}

const mockSqlite = {
    getAllKeys: () => Promise.resolve([...mockRows.keys()]),
    multiGet: (keys: string[]) => Promise.resolve(keys.map((key) => [key, mockRows.get(key) ?? null])),
    multiSet: (entries: [string, string][]) =>
        runTransaction(() => {
            entries.forEach(([key, value]) => mockRows.set(key, value));
        }),
    multiRemove: (keys: string[]) =>
        runTransaction(() => {
            keys.forEach((key) => mockRows.delete(key));
        }),
};

jest.mock('expo-sqlite/kv-store', () => ({ SQLiteStorage: jest.fn(() => mockSqlite) }));

const mockSetKeychainValue = jest.fn((value: string, key: string) => mockRows.set(key, value));

// The library's JavaScript, which validates keys and values, runs on top of this native module.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: (key: string) => mockRows.get(key) ?? null,
    setValueWithKeyAsync: (...parameters: [string, string]) => mockSetKeychainValue(...parameters),
    deleteValueWithKeyAsync: (key: string) => mockRows.delete(key),
}));

beforeEach(() => {
    mockRows.clear();
});

describe('key-value storage', () => {
    it('applies concurrent calls in order', async () => {
        const storage = createSqliteKeyValueStorage();

        await Promise.all([
            storage.writeBatch({ a: '1', b: '1' }),
            storage.writeBatch({ a: null, b: '2' }),
            storage.writeBatch({ c: '3' }),
        ]);

        expect(Object.fromEntries(mockRows)).toEqual({ b: '2', c: '3' });
    });

    it('commits a removal together with the values of its batch', async () => {
        const storage = createSqliteKeyValueStorage();
        await storage.writeBatch({ removed: '1' });
        jest.spyOn(mockSqlite, 'multiRemove').mockRejectedValueOnce(new Error('disk I/O error'));

        await storage.writeBatch({ removed: null, added: '2' });

        expect(Object.fromEntries(await storage.readAll())).toEqual({ added: '2' });
    });

    it('reports a full disk as storage_full', async () => {
        jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
        jest.spyOn(mockSqlite, 'multiSet').mockRejectedValueOnce(
            new Error('cannot rollback - no transaction is active'),
        );

        await expect(createSqliteKeyValueStorage().writeBatch({ a: '1' })).rejects.toMatchObject({
            code: 'storage_full',
        });
    });
});

describe('token storage', () => {
    it('returns the written value in the next launch', async () => {
        await createSecureTokenStorage().write('tokens');

        expect(await createSecureTokenStorage().read()).toBe('tokens');
    });

    it('returns null after it is cleared', async () => {
        const storage = createSecureTokenStorage();
        await storage.write('tokens');

        await storage.clear();

        expect(await storage.read()).toBeNull();
    });

    it('keeps the value from being restored to another phone', async () => {
        await createSecureTokenStorage().write('tokens');

        expect(mockSetKeychainValue).toHaveBeenLastCalledWith('tokens', expect.any(String), {
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
    });
});
