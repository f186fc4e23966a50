import type { AxiosInstance } from 'axios';

import { AppError, getErrorCode } from '@/domain/errors';
import { getBackoffDelay } from '@/domain/sync/backoff';
import type { QueuedWrite } from '@/domain/writes/queuedWrite';
import { getSendableWrites } from '@/domain/writes/writeOrder';
import { getFailureOutcome } from '@/domain/writes/writeOutcome';
import { coalesceRuns } from '@/services/coalesceRuns';
import type { MediaService } from '@/services/mediaService';
import type { WriteQueue } from '@/services/writeQueue';
import { toJsonRequest } from '@/services/writeRequests';
import type { Stores } from '@/stores/createStores';

interface WriteSenderDependencies {
    http: AxiosInstance;
    stores: Stores;
    writeQueue: WriteQueue;
    media: MediaService;
    requestSync: () => Promise<void>;
}

interface WriteSender {
    /** Ends the current backoff delay, for when the server is known to be reachable again. */
    retryNow: () => void;
    stop: () => void;
}

/** Sends the queued writes one at a time, in order, until `stop` is called. */
export function startWriteSender({
    http,
    stores,
    writeQueue,
    media,
    requestSync,
}: WriteSenderDependencies): WriteSender {
    let isStopped = false;
    let failureCount = 0;
    let backoffTimer: ReturnType<typeof setTimeout> | undefined;

    function setFailureCount(count: number): void {
        failureCount = count;
        stores.connection.setState({ isRetryingWrite: count > 0 });
    }

    function findNextWrite(): QueuedWrite | undefined {
        if (isStopped || backoffTimer !== undefined || !stores.connection.getState().isOnline) {
            return undefined;
        }
        const [entry] = getSendableWrites(stores.writeQueue.getState().entries);
        return entry?.status === 'storing' ? undefined : entry;
    }

    /** Resolves with false when the request must be repeated. */
    async function sendWrite({ id, write }: QueuedWrite): Promise<boolean> {
        const headers = { 'Idempotency-Key': id };
        writeQueue.markSent(id);
        try {
            await (write.type === 'uploadMedia'
                ? media.uploadMedia(write.mediaKey, headers)
                : http.request({ ...toJsonRequest(write), headers }));
            writeQueue.recordResult(id, { status: 'accepted', errorCode: null });
        } catch (error) {
            const outcome = getFailureOutcome(write, error);
            if (outcome === 'retry') {
                return false;
            }
            const errorFields = error instanceof AppError ? Object.keys(error.fieldErrors) : [];
            writeQueue.recordResult(id, { status: outcome, errorCode: getErrorCode(error), errorFields });
        }
        return true;
    }

    const sendWrites = coalesceRuns(async () => {
        let hasResponse = false;
        for (let entry = findNextWrite(); entry; entry = findNextWrite()) {
            if (await sendWrite(entry)) {
                hasResponse = true;
                setFailureCount(0);
            } else if (!isStopped) {
                setFailureCount(failureCount + 1);
                backoffTimer = setTimeout(retryNow, getBackoffDelay(failureCount));
            }
        }
        if (hasResponse) {
            void requestSync();
        }
    });

    function retryNow(): void {
        clearTimeout(backoffTimer);
        backoffTimer = undefined;
        void sendWrites();
    }

    const stopQueueSubscription = stores.writeQueue.subscribe(() => void sendWrites());
    const stopConnectionSubscription = stores.connection.subscribe(({ isOnline }, previous) => {
        if (isOnline && !previous.isOnline) {
            retryNow();
        }
    });
    void sendWrites();

    return {
        retryNow,
        stop() {
            isStopped = true;
            clearTimeout(backoffTimer);
            stopQueueSubscription();
            stopConnectionSubscription();
            setFailureCount(0);
        },
    };
}
