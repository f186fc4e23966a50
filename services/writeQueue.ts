import { compact } from 'es-toolkit/array';
import { limitAsync } from 'es-toolkit/promise';
import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/domain/adapters';
import { resolveAppend, rebaseNextSave } from '@/domain/writes/mergeWrites';
import { isProgressWrite, type QueuedWrite } from '@/domain/writes/queuedWrite';
import { writeSchema, type Write } from '@/domain/writes/writeSchema';
import type { Stores } from '@/stores/createStores';
import { encodeQueuedWrite, encodeWriteRemovals } from '@/stores/writeQueueStorage';

export interface WriteQueue {
    /** Shows `write` synchronously and resolves once it is on disk. If storing fails, undoes it and rejects. */
    enqueueWrite: (write: Write) => Promise<void>;
    markSent: (writeId: string) => void;
    recordResult: (
        writeId: string,
        result: Pick<QueuedWrite, 'status' | 'errorCode' | 'errorFields'>,
    ) => void;
    retryWrite: (writeId: string) => void;
    discardWrite: (writeId: string) => void;
}

export function createWriteQueue(stores: Stores, { keyValueStorage, crashReporter }: Adapters): WriteQueue {
    const getEntries = (): QueuedWrite[] => stores.writeQueue.getState().entries;
    const findEntry = (writeId: string): QueuedWrite | undefined =>
        getEntries().find(({ id }) => id === writeId);

    function updateEntries(changedEntries: QueuedWrite[], removedIds: string[] = []): void {
        const entries = getEntries()
            .filter(({ id }) => !removedIds.includes(id))
            .map((entry) => changedEntries.find(({ id }) => id === entry.id) ?? entry);
        stores.writeQueue.setState({ entries });
    }

    const storeEntry = limitAsync(async (writeId: string): Promise<void> => {
        const entry = findEntry(writeId);
        if (!entry) {
            return;
        }
        const earlierEntries = getEntries().filter(({ sequence }) => sequence < entry.sequence);
        const { write, superseded } = resolveAppend(earlierEntries, entry.write);
        const storedEntry: QueuedWrite = { ...entry, write, status: 'unsent' };
        const supersededIds = superseded.map(({ id }) => id);
        // The sender must not start a request for a write that is being merged.
        updateEntries(
            superseded
                .filter(({ status }) => status === 'unsent')
                .map((merged) => ({ ...merged, status: 'storing' })),
        );
        try {
            await keyValueStorage.writeBatch({
                ...encodeWriteRemovals(supersededIds),
                ...encodeQueuedWrite(storedEntry),
            });
        } catch (error) {
            // Done must work on a full disk, so progress stays in memory and is sent from there.
            if (!isProgressWrite(write)) {
                updateEntries(compact([...superseded, rebaseNextSave(getEntries(), entry.write)]), [writeId]);
                throw error;
            }
        }
        updateEntries([storedEntry], supersededIds);
    }, 1);

    async function enqueueWrite(write: Write): Promise<void> {
        // A screen that saves while it unmounts after sign-out must leave nothing on the phone.
        if (!stores.session.getState().owner) {
            return;
        }
        const entry: QueuedWrite = {
            id: randomUUID(),
            sequence: (getEntries().at(-1)?.sequence ?? 0) + 1,
            createdAt: new Date().toISOString(),
            // Removes undefined and unknown fields, so the write is the same before and after a restart.
            write: writeSchema.parse(JSON.parse(JSON.stringify(write))),
            status: 'storing',
            errorCode: null,
        };
        stores.writeQueue.setState({ entries: [...getEntries(), entry] });
        await storeEntry(entry.id);
    }

    /** A result that cannot be stored is not lost: after a restart, the repeated request yields it again. */
    const recordResult: WriteQueue['recordResult'] = (writeId, result) => {
        const entry = findEntry(writeId);
        if (entry) {
            keyValueStorage
                .writeBatch(encodeQueuedWrite({ ...entry, ...result }))
                .catch(crashReporter.recordError);
            updateEntries([{ ...entry, ...result }]);
        }
    };

    return {
        enqueueWrite,
        recordResult,
        markSent(writeId) {
            const entry = findEntry(writeId);
            updateEntries(entry ? [{ ...entry, status: 'sent' }] : []);
        },
        retryWrite(writeId) {
            if (findEntry(writeId)?.status === 'failed') {
                recordResult(writeId, { status: 'sent', errorCode: null });
            }
        },
        discardWrite(writeId) {
            const entry = findEntry(writeId);
            const rebased = entry && rebaseNextSave(getEntries(), entry.write);
            const batch = { ...encodeWriteRemovals([writeId]), ...(rebased && encodeQueuedWrite(rebased)) };
            keyValueStorage.writeBatch(batch).catch(crashReporter.recordError);
            updateEntries(compact([rebased]), [writeId]);
        },
    };
}
