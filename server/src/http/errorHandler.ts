import type { NextFunction, Request, Response } from 'express';

import { ApiError } from '../errors.js';
import { AiError } from '../integrations/ai/ai.errors.js';
import { limits } from '../limits.js';

export function rejectUnknownRoute(): never {
    throw new ApiError('not_found', 'The route does not exist.');
}

/** Also converts the errors of Express and its body parser, which carry an HTTP `status`. */
export function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    if (error instanceof AiError) {
        return new ApiError('ai_unavailable', 'The AI service could not complete the request.');
    }
    if (error instanceof SyntaxError && 'status' in error) {
        return new ApiError('validation_failed', 'The request body is not a valid JSON object.');
    }
    switch (error instanceof Error && 'status' in error ? error.status : undefined) {
        case 400:
        case 412:
        case 415:
            return new ApiError('validation_failed', 'The URL, a header or the body encoding is invalid.');
        case 404:
            return new ApiError('not_found', 'The file does not exist.');
        case 413:
            return new ApiError(
                'payload_too_large',
                `The request body exceeds ${limits.jsonBodyMaxBytes / 1024} KB.`,
            );
        case 416:
            return new ApiError('range_not_satisfiable', 'The Range header is outside the file.');
        default:
            return new ApiError('internal_error', 'An unexpected error occurred.');
    }
}

export function handleError(error: unknown, _request: Request, response: Response, next: NextFunction): void {
    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500) {
        // The request logger reads this property.
        response.err = error instanceof Error ? error : undefined;
    }
    if (response.headersSent) {
        // Express prints the error and closes the connection.
        next(new Error(`${code} after the response had started`));
        return;
    }
    if (details.retryAfterSeconds !== undefined) {
        response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response
        .status(status)
        .set('Cache-Control', 'no-store')
        .type('json')
        .json({ code, message, fieldErrors: details.fieldErrors });
}
