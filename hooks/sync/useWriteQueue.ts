import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppErrorCode } from '@/domain/errors';
import { isAwaitingResponse, type QueuedWrite } from '@/domain/writes/queuedWrite';
import { getTargetId } from '@/domain/writes/writeOrder';
import type { Write } from '@/domain/writes/writeSchema';
import { useServices } from '@/hooks/useServices';

interface FailedWrite {
    id: string;
    write: Write;
    errorCode: AppErrorCode;
    retry: () => void;
    discard: () => void;
}

export interface DroppedRequest {
    id: string;
    type: Write['type'];
    creationId: string;
    pageId: string | null;
    errorCode: AppErrorCode;
    /** The index of the page that made the server refuse a request for the whole creation. */
    refusedPageIndex: number | null;
    /** The text of a dropped chat message. */
    text: string | null;
    dismiss: () => void;
}

/** Returns 2 for the field path `pages.2.sceneDescription`. */
function parsePageIndex(fieldPath = ''): number | null {
    const [collection, index] = fieldPath.split('.');
    return collection === 'pages' && index !== undefined ? Number(index) : null;
}

function useQueueSelection<Selection>(select: (entries: QueuedWrite[]) => Selection): Selection {
    return useStore(
        useServices().stores.writeQueue,
        useShallow(({ entries }) => select(entries)),
    );
}

/** Counts the writes that sign-out would lose. */
export function useUnsentWriteCount(): number {
    return useQueueSelection(
        (entries) => entries.filter((entry) => isAwaitingResponse(entry) || entry.status === 'failed').length,
    );
}

/** True while a write to the profile, world item, creation or activity `recordId` awaits its response. */
export function useHasPendingWrite(recordId: string | null | undefined): boolean {
    return useQueueSelection((entries) =>
        entries.some((entry) => isAwaitingResponse(entry) && getTargetId(entry.write) === recordId),
    );
}

export function useFailedWrites(): FailedWrite[] {
    const { writeQueue } = useServices();
    const failedEntries = useQueueSelection((entries) => entries.filter(({ status }) => status === 'failed'));
    return useMemo(
        () =>
            failedEntries.map(({ id, write, errorCode }) => ({
                id,
                write,
                errorCode: errorCode ?? 'unknown',
                retry: () => {
                    writeQueue.retryWrite(id);
                },
                discard: () => {
                    writeQueue.discardWrite(id);
                },
            })),
        [failedEntries, writeQueue],
    );
}

/**
 * Returns the refused requests of one creation, or of all when `creationId` is omitted. Each stays until it
 * is dismissed or the same request is made again.
 */
export function useDroppedRequests(creationId?: string): DroppedRequest[] {
    const { writeQueue } = useServices();
    const droppedEntries = useQueueSelection((entries) =>
        entries.filter(
            ({ status, write }) =>
                status === 'dropped' && (creationId === undefined || getTargetId(write) === creationId),
        ),
    );
    return useMemo(
        () =>
            droppedEntries.map(({ id, write, errorCode, errorFields }) => ({
                id,
                type: write.type,
                creationId: getTargetId(write),
                pageId: 'pageId' in write ? write.pageId : null,
                errorCode: errorCode ?? 'unknown',
                refusedPageIndex: 'pageId' in write ? null : parsePageIndex(errorFields?.[0]),
                text: write.type === 'sendChatMessage' ? write.body.text : null,
                dismiss: () => {
                    writeQueue.discardWrite(id);
                },
            })),
        [droppedEntries, writeQueue],
    );
}
