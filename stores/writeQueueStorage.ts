import { compact, sortBy } from 'es-toolkit/array';

import type { StorageBatch, StoredEntries } from '@/domain/adapters';
import { ACCOUNT_KEY_PREFIX, decodeStoredValue, encodeStoredValue } from '@/domain/sync/storedValues';
import { isAwaitingResponse, queuedWriteSchema, type QueuedWrite } from '@/domain/writes/queuedWrite';

const WRITE_KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}writes/`;

export function decodeWriteQueue(storedEntries: StoredEntries): QueuedWrite[] {
    const entries = [...storedEntries]
        .filter(([key]) => key.startsWith(WRITE_KEY_PREFIX))
        .map(([, text]) => decodeStoredValue(text, queuedWriteSchema));
    // Starting a request is not recorded on disk, so any restored write may have reached the server.
    return sortBy(compact(entries), ['sequence']).map((entry) =>
        isAwaitingResponse(entry) ? { ...entry, status: 'sent' } : entry,
    );
}

export function encodeQueuedWrite(entry: QueuedWrite): StorageBatch {
    return { [`${WRITE_KEY_PREFIX}${entry.id}`]: encodeStoredValue(entry) };
}

export function encodeWriteRemovals(writeIds: string[]): StorageBatch {
    return Object.fromEntries(writeIds.map((id) => [`${WRITE_KEY_PREFIX}${id}`, null]));
}
