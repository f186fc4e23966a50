import { z } from 'zod';

import type { Collection } from '@/domain/accountData';
import type { StorageBatch, StoredEntries } from '@/domain/adapters';
import {
    approvedContentSchema,
    creationSchema,
    planDaySchema,
    profileSchema,
    shareSchema,
    userSchema,
    voiceSchema,
    worldItemSchema,
} from '@/domain/recordSchemas';
import type { Replica } from '@/domain/sync/replica';
import { ACCOUNT_KEY_PREFIX, decodeStoredValue, encodeStoredValue } from '@/domain/sync/storedValues';

const REPLICA_KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}replica/`;
const CURSOR_KEY = `${REPLICA_KEY_PREFIX}cursor`;
const USER_KEY = `${REPLICA_KEY_PREFIX}user`;
const COLLECTION_NAMES = ['profiles', 'worldItems', 'creations', 'planDays', 'voices', 'shares'] as const;

interface DecodedReplica {
    replica: Replica;
    /** Removes the unreadable entries and the cursor; null when every entry was readable. */
    repairBatch: StorageBatch | null;
}

/** Keeps every readable record. An unreadable one resets the cursor, so the next sync restores it. */
export function decodeReplica(storedEntries: StoredEntries): DecodedReplica {
    const unreadableKeys: string[] = [];

    function decodeEntry<T>(key: string, schema: z.ZodType<T>): T | null {
        const value = decodeStoredValue(storedEntries.get(key), schema);
        if (value === null && storedEntries.has(key)) {
            unreadableKeys.push(key);
        }
        return value;
    }

    function decodeCollection<T>(name: string, schema: z.ZodType<T>): Collection<T> {
        const prefix = `${REPLICA_KEY_PREFIX}${name}/`;
        const collection: Collection<T> = {};
        for (const key of storedEntries.keys()) {
            const record = key.startsWith(prefix) ? decodeEntry(key, schema) : null;
            if (record !== null) {
                collection[key.slice(prefix.length)] = record;
            }
        }
        return collection;
    }

    const replica: Replica = {
        cursor: decodeEntry(CURSOR_KEY, z.string()),
        fallbackContents: decodeCollection('fallbackContents', approvedContentSchema),
        data: {
            user: decodeEntry(USER_KEY, userSchema),
            profiles: decodeCollection('profiles', profileSchema),
            worldItems: decodeCollection('worldItems', worldItemSchema),
            creations: decodeCollection('creations', creationSchema),
            planDays: decodeCollection('planDays', planDaySchema),
            voices: decodeCollection('voices', voiceSchema),
            shares: decodeCollection('shares', shareSchema),
        },
    };
    if (unreadableKeys.length === 0) {
        return { replica, repairBatch: null };
    }
    const repairBatch = Object.fromEntries([...unreadableKeys, CURSOR_KEY].map((key) => [key, null]));
    return { replica: { ...replica, cursor: null }, repairBatch };
}

/** Returns the entries that differ between `previous` and `next`, compared by identity. */
export function encodeReplicaChanges(previous: Replica, next: Replica): StorageBatch {
    const batch: StorageBatch = {};

    function encodeEntry(key: string, previousValue: unknown, nextValue: unknown): void {
        if (previousValue !== nextValue) {
            batch[key] = nextValue ? encodeStoredValue(nextValue) : null;
        }
    }

    function encodeCollection(
        name: string,
        previousRecords: Collection<unknown>,
        nextRecords: Collection<unknown>,
    ): void {
        const recordKeys =
            previousRecords === nextRecords ? [] : Object.keys({ ...previousRecords, ...nextRecords });
        for (const key of recordKeys) {
            encodeEntry(`${REPLICA_KEY_PREFIX}${name}/${key}`, previousRecords[key], nextRecords[key]);
        }
    }

    encodeEntry(CURSOR_KEY, previous.cursor, next.cursor);
    encodeEntry(USER_KEY, previous.data.user, next.data.user);
    encodeCollection('fallbackContents', previous.fallbackContents, next.fallbackContents);
    for (const name of COLLECTION_NAMES) {
        encodeCollection(name, previous.data[name], next.data[name]);
    }
    return batch;
}
