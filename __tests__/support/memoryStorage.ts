import { toMemoryRequest, type SendRequest } from '@/__tests__/support/memoryTransport';
import type { DeviceAdapters, DownloadRequest } from '@/domain/adapters';
import { AppError, createDownloadError } from '@/domain/errors';

/** What survives a restart of the app. */
export interface MemoryDisk {
    tokens: string | null;
    entries: Map<string, string>;
    fileNames: Set<string>;
    /** While true, everything that needs space rejects with `storage_full`. */
    isFull: boolean;
}

type StorageAdapters = Pick<DeviceAdapters, 'tokenStorage' | 'keyValueStorage' | 'mediaFileStorage'>;

/** Runs `operation` while the app's process lives; after a kill, the promise never settles. */
export type RunInProcess = <T>(operation: () => T | Promise<T>) => Promise<T>;

/** Returns the URI that `useMediaUri` gives for a full-size file. */
export function getMediaUri(fileName: string): string {
    return `file:///documents/media/${fileName}`;
}

export function createMemoryStorage(
    disk: MemoryDisk,
    sendRequest: SendRequest,
    runInProcess: RunInProcess,
): StorageAdapters {
    function requireSpace(): void {
        if (disk.isFull) {
            throw new AppError('storage_full');
        }
    }

    function storeFile(fileName: string): string {
        requireSpace();
        disk.fileNames.add(fileName);
        return fileName;
    }

    async function requestFile({ url, headers }: DownloadRequest): Promise<void> {
        const response = await sendRequest(toMemoryRequest('GET', url, headers));
        if (response?.status !== 200) {
            throw response ? createDownloadError(response.status) : new AppError('network');
        }
    }

    return {
        tokenStorage: {
            read: () => runInProcess(() => disk.tokens),
            write: (value) =>
                runInProcess(() => {
                    disk.tokens = value;
                }),
            clear: () =>
                runInProcess(() => {
                    disk.tokens = null;
                }),
        },
        keyValueStorage: {
            readAll: () => runInProcess(() => new Map(disk.entries)),
            writeBatch: (batch) =>
                runInProcess(() => {
                    if (Object.values(batch).some((value) => value !== null)) {
                        requireSpace();
                    }
                    for (const [key, value] of Object.entries(batch)) {
                        if (value === null) {
                            disk.entries.delete(key);
                        } else {
                            disk.entries.set(key, value);
                        }
                    }
                }),
        },
        mediaFileStorage: {
            listFileNames: () => runInProcess(() => [...disk.fileNames]),
            getUri: getMediaUri,
            importFile: (_sourceUri, baseName) => runInProcess(() => storeFile(baseName)),
            downloadFile: (request, baseName) =>
                requestFile(request).then(() => runInProcess(() => storeFile(baseName))),
            downloadTemporaryFile: (request) =>
                requestFile(request).then(() => `file:///cache${new URL(request.url).pathname}`),
            deleteFile: (fileName) =>
                runInProcess(() => {
                    disk.fileNames.delete(fileName);
                }),
            clear: () =>
                runInProcess(() => {
                    disk.fileNames.clear();
                }),
            appendFile: (form, uri) =>
                runInProcess(() => {
                    form.append('file', uri);
                }),
        },
    };
}
