import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { DownloadRequest, MediaFileStorage } from '@/domain/adapters';
import { AppError, createDownloadError } from '@/domain/errors';
import { toStorageError } from '@/native/diskSpace';

declare global {
    interface FormData {
        /** React Native streams such a part from the file at `uri`. */
        append(name: string, file: { uri: string; name: string; type: string }): void;
    }
}

/** expo-file-system reports the status only in its message: "status 404" on iOS, "status: 404" on Android. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

/** The cache directories in which the picker, the image manipulator and the recorder leave personal files. */
const CAPTURE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'ExpoAudio', 'Audio'];

function toDownloadError(error: unknown): unknown {
    const status = STATUS_PATTERN.exec(String(error))?.[1];
    return status ? createDownloadError(Number(status)) : toStorageError(new AppError('network'));
}

function deleteIfPresent(entry: File | Directory): void {
    if (entry.exists) {
        entry.delete();
    }
}

/** Gives a synchronous file operation the promise that `MediaFileStorage` specifies. */
function runFileOperation<T>(operation: () => T): Promise<T> {
    return Promise.resolve()
        .then(operation)
        .catch((error: unknown) => {
            throw toStorageError(error);
        });
}

export function createMediaFileStorage(): MediaFileStorage {
    // The system purges the cache directory when space is low, so offline media cannot be kept there.
    const mediaDirectory = new Directory(Paths.document, 'media');
    const temporaryDirectory = new Directory(Paths.cache, 'downloads');

    /** AVPlayer picks its decoder by extension, so the stored file keeps the one of `source`. */
    function prepareDestination(source: File, baseName: string): File {
        mediaDirectory.create({ intermediates: true, idempotent: true });
        const destination = new File(mediaDirectory, `${baseName}${source.extension}`);
        deleteIfPresent(destination);
        return destination;
    }

    /** Given a directory, the platform derives the file's name and extension from the response headers. */
    async function downloadToTemporaryDirectory({ url, headers }: DownloadRequest): Promise<File> {
        const directory = new Directory(temporaryDirectory, randomUUID());
        try {
            directory.create({ intermediates: true });
            return await File.downloadFileAsync(url, directory, { headers });
        } catch (error) {
            const downloadError = toDownloadError(error);
            deleteIfPresent(directory);
            throw downloadError;
        }
    }

    return {
        // `list()` would create a native object for each of several thousand files.
        listFileNames: () =>
            runFileOperation(() => (mediaDirectory.exists ? (mediaDirectory.info().files ?? []) : [])),
        getUri: (fileName) => Paths.join(mediaDirectory, fileName),
        importFile: (sourceUri, baseName) =>
            runFileOperation(() => {
                const source = new File(sourceUri);
                const destination = prepareDestination(source, baseName);
                source.copy(destination);
                return destination.name;
            }),
        async downloadFile(request, baseName) {
            const file = await downloadToTemporaryDirectory(request);
            return runFileOperation(() => {
                const directory = file.parentDirectory;
                const destination = prepareDestination(file, baseName);
                file.move(destination);
                directory.delete();
                return destination.name;
            });
        },
        downloadTemporaryFile: async (request) => (await downloadToTemporaryDirectory(request)).uri,
        deleteFile: (fileName) =>
            runFileOperation(() => {
                deleteIfPresent(new File(mediaDirectory, fileName));
            }),
        async clear() {
            deleteIfPresent(mediaDirectory);
            deleteIfPresent(temporaryDirectory);
            for (const name of CAPTURE_DIRECTORY_NAMES) {
                deleteIfPresent(new Directory(Paths.cache, name));
            }
            await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
        },
        appendFile: (form, uri) =>
            runFileOperation(() => {
                // Android refuses a part without a type; the server detects the real one from the bytes.
                form.append('file', { uri, name: Paths.basename(uri), type: 'application/octet-stream' });
            }),
    };
}
