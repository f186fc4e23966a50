import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { StartupError } from '../../errors.js';

const VARIANTS = ['original', 'thumbnail'] as const;
export type MediaVariant = (typeof VARIANTS)[number];

/** Both values must be validated UUIDs, because they become path segments. */
interface MediaAddress {
    ownerId: string;
    key: string;
}

/** Stores the files of each account in a directory of its own. */
export class MediaStorage {
    private constructor(private readonly rootDirectory: string) {}

    static async open(rootDirectory: string): Promise<MediaStorage> {
        try {
            await mkdir(rootDirectory, { recursive: true });
            await access(rootDirectory, constants.W_OK);
        } catch (error) {
            throw new StartupError(`MEDIA_DIRECTORY is not a writable directory. ${String(error)}`);
        }
        return new MediaStorage(rootDirectory);
    }

    getFilePath({ ownerId, key }: MediaAddress, variant: MediaVariant): string {
        return path.join(this.rootDirectory, ownerId, `${key}.${variant}`);
    }

    async writeFile(address: MediaAddress, variant: MediaVariant, bytes: Buffer): Promise<void> {
        const filePath = this.getFilePath(address, variant);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, bytes, { flush: true });
    }

    async readFile(address: MediaAddress, variant: MediaVariant): Promise<Buffer> {
        return readFile(this.getFilePath(address, variant));
    }

    async deleteFiles(address: MediaAddress): Promise<void> {
        await Promise.all(VARIANTS.map((variant) => rm(this.getFilePath(address, variant), { force: true })));
    }

    async deleteAccountFiles(ownerId: string): Promise<void> {
        await rm(path.join(this.rootDirectory, ownerId), { recursive: true, force: true });
    }
}
