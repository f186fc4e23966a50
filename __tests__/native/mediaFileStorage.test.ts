import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Image } from 'expo-image';

import { nodeFileSystem, rootDirectory } from '@/__tests__/native/nodeFileSystem';
import { createMediaFileStorage } from '@/native/mediaFileStorage';

jest.mock(
    '@/node_modules/expo-file-system/src/ExpoFileSystem',
    () => jest.requireActual<{ nodeFileSystem: object }>('./nodeFileSystem').nodeFileSystem,
);

const request = { url: 'https://dayleaf.test/media/key', headers: { Authorization: 'Bearer token' } };

/** Like the native modules, names the file after the response. With `error`, fails after the first bytes. */
function respondWithFile(fileName: string, error?: Error): void {
    nodeFileSystem.downloadFileAsync.mockImplementation((_url, directory) => {
        const path = join(directory.path, fileName);
        fs.writeFileSync(path, 'content');
        return error ? Promise.reject(error) : Promise.resolve(pathToFileURL(path).href);
    });
}

function createPickedFile(): string {
    const path = join(rootDirectory, 'cache/ImagePicker/My clip (1).mov');
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, 'content');
    return pathToFileURL(path).href;
}

function listAllFiles(): string[] {
    const entries = fs.readdirSync(rootDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

beforeEach(() => {
    fs.mkdirSync(rootDirectory, { recursive: true });
    nodeFileSystem.availableDiskSpace = 1e9;
});

afterEach(() => {
    jest.restoreAllMocks();
    fs.rmSync(rootDirectory, { recursive: true });
});

describe('media file storage', () => {
    it('lists no file on the first launch', async () => {
        expect(await createMediaFileStorage().listFileNames()).toEqual([]);
    });

    it("stores a download in the document directory with the response's extension", async () => {
        const storage = createMediaFileStorage();
        respondWithFile('response.wav');

        const fileName = await storage.downloadFile(request, 'key');

        expect(storage.getUri(fileName)).toBe(`${nodeFileSystem.documentDirectory}media/key.wav`);
        expect(listAllFiles()).toEqual(['key.wav']);
    });

    it('sends the request headers', async () => {
        respondWithFile('Story.pdf');

        await createMediaFileStorage().downloadTemporaryFile(request);

        expect(nodeFileSystem.downloadFileAsync).toHaveBeenLastCalledWith(request.url, expect.anything(), {
            headers: request.headers,
        });
    });

    it('leaves no file when a download is cut off halfway', async () => {
        respondWithFile('key.jpg', new Error('unexpected end of stream'));

        await expect(createMediaFileStorage().downloadFile(request, 'key')).rejects.toMatchObject({
            code: 'network',
        });

        expect(listAllFiles()).toEqual([]);
    });

    it.each(['response has status 401', 'response has status: 401'])(
        'reads the status from "%s"',
        async (reason) => {
            nodeFileSystem.downloadFileAsync.mockRejectedValue(
                new Error(`Unable to download a file: ${reason}`),
            );

            await expect(createMediaFileStorage().downloadFile(request, 'key')).rejects.toMatchObject({
                status: 401,
            });
        },
    );

    it('reports a failed download on a full disk as storage_full', async () => {
        nodeFileSystem.availableDiskSpace = 4_096;
        respondWithFile('key.jpg', new Error('write failed: ENOSPC'));

        await expect(createMediaFileStorage().downloadFile(request, 'key')).rejects.toMatchObject({
            code: 'storage_full',
        });
    });

    it("keeps an imported file after the picker's copy is purged", async () => {
        const storage = createMediaFileStorage();
        const pickedUri = createPickedFile();

        const fileName = await storage.importFile(pickedUri, 'key');
        fs.rmSync(fileURLToPath(pickedUri));

        expect(fs.readFileSync(fileURLToPath(storage.getUri(fileName)), 'utf8')).toBe('content');
    });

    it('finds its files after an update moves the document directory', async () => {
        await createMediaFileStorage().importFile(createPickedFile(), 'key');
        const movedDirectory = pathToFileURL(join(rootDirectory, 'moved/')).href;
        fs.renameSync(fileURLToPath(nodeFileSystem.documentDirectory), fileURLToPath(movedDirectory));
        jest.replaceProperty(nodeFileSystem, 'documentDirectory', movedDirectory);

        const storage = createMediaFileStorage();

        expect((await storage.listFileNames()).map(storage.getUri)).toEqual([
            `${movedDirectory}media/key.mov`,
        ]);
    });

    it('clears stored, temporary and picked files, and the image caches', async () => {
        const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
        const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
        const storage = createMediaFileStorage();
        respondWithFile('response.jpg');
        await storage.downloadFile(request, 'key');
        await storage.downloadTemporaryFile(request);
        createPickedFile();

        await storage.clear();

        expect(listAllFiles()).toEqual([]);
        expect(clearMemoryCache).toHaveBeenCalled();
        expect(clearDiskCache).toHaveBeenCalled();
    });
});
