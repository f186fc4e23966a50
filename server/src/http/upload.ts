import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import type { WeakRequestHandler } from 'express-zod-safe';
import multer from 'multer';

import { ApiError } from '../errors.js';
import { formatMegabytes, limits } from '../limits.js';

const parseMultipartBody = promisify(
    multer({ limits: { fileSize: limits.videoMaxBytes, files: 1, fields: 4, fieldSize: 1024 } }).single(
        'file',
    ),
);

/** Buffers the multipart `file` part. The limit of each media kind applies once the kind is known. */
export const parseUpload: WeakRequestHandler = async (request, response, next) => {
    try {
        await parseMultipartBody(request as Request, response as Response);
    } catch (error) {
        if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
            throw new ApiError(
                'payload_too_large',
                `The file exceeds ${formatMegabytes(limits.videoMaxBytes)}.`,
            );
        }
        throw new ApiError('validation_failed', 'Expected a multipart body with one file part named "file".');
    }
    next();
};

export function getUploadedBytes({ file }: Pick<Request, 'file'>): Buffer {
    if (!file) {
        throw new ApiError('validation_failed', 'file: Required', { fieldErrors: { file: 'Required' } });
    }
    return file.buffer;
}
