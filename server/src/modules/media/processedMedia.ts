import type { MediaRow } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import { formatMegabytes, limits } from '../../limits.js';

/** A validated file, in the form in which it is stored. */
export interface ProcessedMedia {
    kind: MediaRow['kind'];
    bytes: Buffer;
    contentType: string;
    extension: string;
    thumbnailBytes?: Buffer;
    durationSeconds?: number;
}

export function createUnsupportedMediaError(): ApiError {
    return new ApiError(
        'unsupported_media',
        'The file is damaged or has an unsupported type. Supported: JPEG, PNG, WebP, GIF and AVIF photos; ' +
            'M4A, MP3, WAV, Ogg and WebM audio; MP4, MOV and WebM video.',
    );
}

export function requireFileSize(bytes: Buffer, kind: 'photo' | 'audio' | 'video'): void {
    const maxBytes = limits[`${kind}MaxBytes`];
    if (bytes.length > maxBytes) {
        throw new ApiError(`${kind}_too_large`, `The ${kind} exceeds ${formatMegabytes(maxBytes)}.`);
    }
}
