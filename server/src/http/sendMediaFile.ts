import type { Response } from 'express';

import type { MediaFile } from '../modules/media/media.service.js';

const EXTENSIONS_BY_CONTENT_TYPE: Record<string, string> = { 'audio/mpeg': 'mp3', 'audio/mp4': 'm4a' };

/** The app stores a download under this name's extension, and iOS selects its decoder by that. */
export function createContentDisposition(contentType: string): string {
    const [, subtype] = contentType.split(/[/;]/);
    return `inline; filename="media.${EXTENSIONS_BY_CONTENT_TYPE[contentType] ?? subtype}"`;
}

/** Streams the file and answers Range requests. */
export function sendMediaFile(
    response: Response,
    { path, contentType }: MediaFile,
    cacheControl: string,
): void {
    response.sendFile(path, {
        // MEDIA_DIRECTORY may be below a directory whose name starts with a dot.
        dotfiles: 'allow',
        headers: {
            'Content-Type': contentType,
            'Content-Disposition': createContentDisposition(contentType),
            'Cache-Control': cacheControl,
        },
    });
}
