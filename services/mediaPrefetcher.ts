import type { AccountData } from '@/domain/accountData';
import { getErrorCode, isServerUnreachable } from '@/domain/errors';
import { getPrefetchKeys, type MediaRef } from '@/domain/media/mediaKeys';
import { isMediaSaved } from '@/domain/media/savedContent';
import { getBackoffDelay } from '@/domain/sync/backoff';
import { coalesceRuns } from '@/services/coalesceRuns';
import type { MediaService } from '@/services/mediaService';
import type { Stores } from '@/stores/createStores';

/** Below the media service's limit, which leaves capacity for the pictures that are on screen. */
const WORKER_COUNT = 3;

/** One broken file must not stop a pass, and an outage must not cause a request for every file. */
const MAX_FAILURES_PER_PASS = 10;

interface MediaPrefetcher {
    /** Recomputes the list of missing files and downloads them, most urgent first. */
    prefetchMedia: () => void;
    stop: () => void;
}

export function startMediaPrefetcher(stores: Stores, media: MediaService): MediaPrefetcher {
    let pendingRefs: MediaRef[] = [];
    // The creations as they were when no file was last missing. Only the others need another check.
    let savedCreations: AccountData['creations'] = {};
    let isStopped = false;
    let failureCount = 0;
    let failedPassCount = 0;
    let backoffTimer: ReturnType<typeof setTimeout> | undefined;

    async function runWorker(): Promise<void> {
        for (
            let ref = pendingRefs.shift();
            ref && failureCount < MAX_FAILURES_PER_PASS;
            ref = pendingRefs.shift()
        ) {
            try {
                await media.downloadMedia(ref);
            } catch (error) {
                if (isServerUnreachable(error) || getErrorCode(error) === 'storage_full') {
                    failureCount += 1;
                }
            }
        }
    }

    const runPass = coalesceRuns(async () => {
        if (pendingRefs.length === 0) {
            return;
        }
        clearTimeout(backoffTimer);
        failureCount = 0;
        await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
        failedPassCount = failureCount > 0 ? failedPassCount + 1 : 0;
        if (failedPassCount > 0 && !isStopped) {
            backoffTimer = setTimeout(prefetchMedia, getBackoffDelay(failedPassCount));
        }
    });

    function prefetchMedia(): void {
        if (isStopped || !stores.connection.getState().isOnline) {
            return;
        }
        const index = stores.media.getState();
        const data = stores.accountData.getState();
        const missingKeys = getPrefetchKeys(data, savedCreations, new Date()).filter(
            (key) => !isMediaSaved(key, index),
        );
        if (missingKeys.length === 0) {
            savedCreations = data.creations;
        }
        // Running workers continue with the new list, so a new plan does not wait for a long first download.
        pendingRefs = [
            ...media.getRetainedMedia(),
            ...missingKeys.map((key): MediaRef => ({ key, size: 'full' })),
        ];
        void runPass();
    }

    const stopTierSubscription = stores.replica.subscribe(({ data }, previous) => {
        if (data.user?.tier !== previous.data.user?.tier) {
            savedCreations = {};
            stores.media.setState({ deniedKeys: new Set() });
        }
    });

    return {
        prefetchMedia,
        stop() {
            isStopped = true;
            pendingRefs = [];
            clearTimeout(backoffTimer);
            stopTierSubscription();
        },
    };
}
