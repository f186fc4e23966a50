import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { ignoreStatus, type ApiClient } from './apiClient.js';

const PHOTO_SIZE = 768;

/** `path` is relative to this directory. An SVG is rasterized, because the API accepts photos only. */
export async function readMediaFile(path: string): Promise<Buffer> {
    const bytes = await readFile(new URL(path, import.meta.url));
    return path.endsWith('.svg') ? sharp(bytes).resize(PHOTO_SIZE).jpeg({ quality: 92 }).toBuffer() : bytes;
}

/** Returns the media key of `name`. Calls `loadBytes` only when the server does not have that key. */
export async function seedMedia(
    client: ApiClient,
    name: string,
    loadBytes: (name: string) => Promise<Buffer> = readMediaFile,
): Promise<string> {
    const key = client.deriveId(`media/${name}`);
    const existingMedia = await ignoreStatus(404, client.sendRequest('HEAD', `/media/${key}`));
    if (!existingMedia) {
        const form = new FormData();
        form.set('key', key);
        form.set('file', new Blob([new Uint8Array(await loadBytes(name))]));
        await client.sendRequest('POST', '/media', form);
    }
    return key;
}
