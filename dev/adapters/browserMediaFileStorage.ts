import { clear, createStore, del, entries, set } from 'idb-keyval';

import { throwStorageError } from '@/dev/adapters/browserStorage';
import type { DownloadRequest, MediaFileStorage } from '@/domain/adapters';
import { AppError, createDownloadError } from '@/domain/errors';

function throwNetworkError(): never {
    throw new AppError('network');
}

async function downloadBlob({ url, headers }: DownloadRequest): Promise<Blob> {
    // The HTTP cache would hide a file that the app failed to store.
    const response = await fetch(url, { headers, cache: 'no-store' }).catch(throwNetworkError);
    if (!response.ok) {
        throw createDownloadError(response.status);
    }
    return response.blob().catch(throwNetworkError);
}

async function readLocalBlob(uri: string): Promise<Blob> {
    return (await fetch(uri)).blob();
}

/** Keeps files as IndexedDB blobs and hands out object URLs. */
export function createBrowserMediaFileStorage(): MediaFileStorage {
    const store = createStore('dayleaf-media', 'files');
    let files = new Map<string, { blob: Blob; objectUrl?: string }>();

    async function storeBlob(fileName: string, blob: Blob): Promise<string> {
        await set(fileName, blob, store).catch(throwStorageError);
        files.set(fileName, { blob });
        return fileName;
    }

    function releaseFile(fileName: string): void {
        URL.revokeObjectURL(files.get(fileName)?.objectUrl ?? '');
        files.delete(fileName);
    }

    return {
        async listFileNames() {
            const storedFiles = await entries<string, Blob>(store);
            files = new Map(storedFiles.map(([fileName, blob]) => [fileName, { blob }]));
            return [...files.keys()];
        },
        getUri(fileName) {
            const file = files.get(fileName);
            if (!file) {
                throw new Error(`No stored file has the name ${fileName}.`);
            }
            file.objectUrl ??= URL.createObjectURL(file.blob);
            return file.objectUrl;
        },
        importFile: async (sourceUri, baseName) => storeBlob(baseName, await readLocalBlob(sourceUri)),
        downloadFile: async (request, baseName) => storeBlob(baseName, await downloadBlob(request)),
        downloadTemporaryFile: async (request) => URL.createObjectURL(await downloadBlob(request)),
        async deleteFile(fileName) {
            releaseFile(fileName);
            await del(fileName, store);
        },
        async clear() {
            [...files.keys()].forEach(releaseFile);
            await clear(store);
        },
        async appendFile(form, uri) {
            form.append('file', await readLocalBlob(uri), 'upload');
        },
    };
}
