import type { Response } from 'express';

import type { MediaFile } from '../modules/media/media.service.js';

/** Streams the file and answers Range requests. */
export function sendMediaFile(
    response: Response,
    { path, contentType }: MediaFile,
    cacheControl: string,
): void {
    response.sendFile(path, {
        // MEDIA_DIRECTORY may be below a directory whose name starts with a dot.
        dotfiles: 'allow',
        headers: { 'Content-Type': contentType, 'Cache-Control': cacheControl },
    });
}
