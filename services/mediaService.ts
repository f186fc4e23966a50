import { noop } from 'es-toolkit/function';
import { limitAsync } from 'es-toolkit/promise';
import { randomUUID } from 'expo-crypto';

import type { MediaFileStorage, Unsubscribe } from '@/domain/adapters';
import { AppError, getErrorCode } from '@/domain/errors';
import { getBaseName, type MediaRef } from '@/domain/media/mediaKeys';
import { isMediaSaved } from '@/domain/media/savedContent';
import type { FileTransfer } from '@/services/fileTransfer';
import type { SessionService } from '@/services/sessionService';
import type { WriteQueue } from '@/services/writeQueue';
import type { Stores } from '@/stores/createStores';

const MAX_CONCURRENT_DOWNLOADS = 6;

/** A timeout covers the whole request, and a 50 MB video cannot cross a mobile network in 30 seconds. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

interface MediaServiceDependencies {
    stores: Stores;
    mediaFileStorage: MediaFileStorage;
    fileTransfer: FileTransfer;
    session: SessionService;
    writeQueue: WriteQueue;
}

export interface MediaService {
    /** Copies a picked file into permanent storage, queues its upload and resolves with its media key. */
    importMedia: (sourceUri: string) => Promise<string>;
    uploadMedia: (key: string, headers: Record<string, string>) => Promise<void>;
    /** Resolves at once when the file is on the phone. Concurrent calls share one download. */
    downloadMedia: (ref: MediaRef) => Promise<void>;
    /** Downloads `refs` and protects them from cleanup until the returned function is called. */
    retainMedia: (refs: MediaRef[]) => Unsubscribe;
    getRetainedMedia: () => MediaRef[];
    deleteMedia: (baseNames: string[]) => Promise<void>;
}

export function createMediaService({
    stores,
    mediaFileStorage,
    fileTransfer,
    session,
    writeQueue,
}: MediaServiceDependencies): MediaService {
    const downloadsByBaseName = new Map<string, Promise<void>>();
    const retainedGroups = new Set<MediaRef[]>();

    /** Changes the map in place, because a copy per file makes a first download of thousands quadratic. */
    function indexFile(baseName: string, fileName: string): void {
        stores.media.setState(({ fileNames }) => ({
            fileNames: fileNames.set(baseName, fileName),
            isStorageFull: false,
        }));
    }

    function recordDownloadFailure(key: string, error: unknown): void {
        if (getErrorCode(error) === 'tier_required') {
            stores.media.setState(({ deniedKeys }) => ({ deniedKeys: new Set(deniedKeys).add(key) }));
        } else if (getErrorCode(error) === 'storage_full') {
            stores.media.setState({ isStorageFull: true });
        }
    }

    const transferMedia = limitAsync(async (ref: MediaRef, signal: AbortSignal): Promise<void> => {
        const path = `/media/${ref.key}${ref.size === 'thumbnail' ? '?size=thumbnail' : ''}`;
        try {
            const fileName = await fileTransfer.downloadFile(path, getBaseName(ref));
            // A native download cannot be canceled, so it can finish after sign-out.
            if (signal.aborted) {
                await mediaFileStorage.deleteFile(fileName);
            } else {
                indexFile(getBaseName(ref), fileName);
            }
        } catch (error) {
            recordDownloadFailure(ref.key, error);
            throw error;
        }
    }, MAX_CONCURRENT_DOWNLOADS);

    async function downloadMedia(ref: MediaRef): Promise<void> {
        const baseName = getBaseName(ref);
        const index = stores.media.getState();
        // The full-size file also serves as the thumbnail.
        if (isMediaSaved(ref.key, index) || index.fileNames.has(baseName)) {
            return;
        }
        if (!downloadsByBaseName.has(baseName)) {
            const download = transferMedia(ref, session.getSignal()).finally(() =>
                downloadsByBaseName.delete(baseName),
            );
            downloadsByBaseName.set(baseName, download);
        }
        await downloadsByBaseName.get(baseName);
    }

    async function deleteMedia(baseNames: string[]): Promise<void> {
        const fileNames = new Map(stores.media.getState().fileNames);
        const deletedFileNames = baseNames.flatMap((baseName) => fileNames.get(baseName) ?? []);
        for (const baseName of baseNames) {
            fileNames.delete(baseName);
        }
        stores.media.setState({ fileNames });
        await Promise.all(deletedFileNames.map((fileName) => mediaFileStorage.deleteFile(fileName)));
    }

    return {
        downloadMedia,
        deleteMedia,
        async importMedia(sourceUri) {
            const mediaKey = randomUUID();
            indexFile(mediaKey, await mediaFileStorage.importFile(sourceUri, mediaKey));
            await writeQueue.enqueueWrite({ type: 'uploadMedia', mediaKey });
            return mediaKey;
        },
        async uploadMedia(key, headers) {
            const fileName = stores.media.getState().fileNames.get(key);
            if (fileName === undefined) {
                throw new AppError('not_found');
            }
            const options = { fields: { key }, headers, timeout: UPLOAD_TIMEOUT_MS };
            await fileTransfer.uploadFile('/media', mediaFileStorage.getUri(fileName), options);
        },
        retainMedia(refs) {
            retainedGroups.add(refs);
            for (const ref of refs) {
                // The prefetcher repeats a failed download of retained media.
                downloadMedia(ref).catch(noop);
            }
            return () => retainedGroups.delete(refs);
        },
        getRetainedMedia: () => [...retainedGroups].flat(),
    };
}
