import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'dayleaf-'));

class FileSystemEntry {
    uri: string;

    constructor(uri: string) {
        this.uri = uri;
    }

    get path(): string {
        return fileURLToPath(this.uri);
    }

    get exists(): boolean {
        return fs.existsSync(this.path);
    }

    validatePath(): void {
        fileURLToPath(this.uri);
    }

    info(): { files: string[] } {
        return { files: fs.readdirSync(this.path) };
    }

    create(options: { intermediates?: boolean; idempotent?: boolean } = {}): void {
        if (!options.idempotent) {
            this.requireAbsence();
        }
        fs.mkdirSync(this.path, { recursive: options.intermediates });
    }

    copy(destination: FileSystemEntry): void {
        destination.requireAbsence();
        fs.copyFileSync(this.path, destination.path);
    }

    move(destination: FileSystemEntry): void {
        destination.requireAbsence();
        fs.renameSync(this.path, destination.path);
        this.uri = destination.uri;
    }

    delete(): void {
        fs.rmSync(this.path, { recursive: true });
    }

    requireAbsence(): void {
        if (this.exists) {
            throw new Error('Destination already exists');
        }
    }
}

/** The native half of expo-file-system on a temporary directory, so that its JavaScript half runs unchanged. */
export const nodeFileSystem = {
    FileSystemFile: FileSystemEntry,
    FileSystemDirectory: FileSystemEntry,
    documentDirectory: pathToFileURL(join(rootDirectory, 'documents/')).href,
    cacheDirectory: pathToFileURL(join(rootDirectory, 'cache/')).href,
    availableDiskSpace: 0,
    downloadFileAsync: jest.fn<Promise<string>, [url: string, directory: FileSystemEntry, options: object]>(),
};
