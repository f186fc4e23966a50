import { fileTypeFromBuffer } from 'file-type';

import { ApiError } from '../../errors.js';
import { createUnsupportedMediaError, type ProcessedMedia } from './processedMedia.js';
import { processImage } from './processImage.js';
import { processRecording } from './processRecording.js';

const IMAGE_TYPE_PATTERN = /^image\/(jpeg|a?png|webp|gif|avif)$/;
const RECORDING_TYPE_PATTERN = /^(audio|video)\//;

/** Detects the type from the bytes, enforces its limits and removes private metadata. */
export async function processMedia(bytes: Buffer): Promise<ProcessedMedia> {
    try {
        const contentType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
        if (IMAGE_TYPE_PATTERN.test(contentType)) {
            return await processImage(bytes);
        }
        if (RECORDING_TYPE_PATTERN.test(contentType)) {
            return await processRecording(bytes);
        }
    } catch (error) {
        // The decoders report a damaged file as a plain `Error`.
        if (error instanceof ApiError) {
            throw error;
        }
    }
    throw createUnsupportedMediaError();
}
