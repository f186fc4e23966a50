import sharp from 'sharp';

import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { type ProcessedMedia, requireFileSize } from './processedMedia.js';

const IMAGE_SIZE_PIXELS = 1024;
const THUMBNAIL_SIZE_PIXELS = 384;

/** Returns an upright JPEG without metadata, and its thumbnail. */
export async function processImage(sourceBytes: Buffer): Promise<ProcessedMedia> {
    requireFileSize(sourceBytes, 'photo');
    // Reads only the header, so the pixel limit is reported before any decoding.
    const { width, height } = await sharp(sourceBytes, { limitInputPixels: false }).metadata();
    if (width * height > limits.photoMaxPixels) {
        throw new ApiError('photo_too_large', `The photo exceeds ${limits.photoMaxPixels / 1e6} megapixels.`);
    }

    const bytes = await encodeJpeg(sourceBytes, IMAGE_SIZE_PIXELS);
    const thumbnailBytes = await encodeJpeg(bytes, THUMBNAIL_SIZE_PIXELS);
    return { kind: 'image', bytes, thumbnailBytes, contentType: 'image/jpeg', extension: 'jpg' };
}

async function encodeJpeg(bytes: Buffer, maxSizePixels: number): Promise<Buffer> {
    // Some phone cameras write JPEGs that decode correctly with warnings, which sharp rejects by default.
    return sharp(bytes, { limitInputPixels: limits.photoMaxPixels, failOn: 'error' })
        .autoOrient()
        .resize(maxSizePixels, maxSizePixels, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 85 })
        .toBuffer();
}
