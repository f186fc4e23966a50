import type { ApiSchemas } from '@/domain/records';

/** `network` covers no connection, a timeout, and a failure response that did not come from the API. */
export type AppErrorCode = ApiSchemas['ErrorCode'] | 'network' | 'storage_full' | 'unknown';

interface AppErrorDetails {
    status?: number;
    fieldErrors?: Record<string, string>;
}

/** An expected failure of a request or of storage. It holds no request data, so it is safe to report. */
export class AppError extends Error {
    override readonly name = 'AppError';
    readonly code: AppErrorCode;
    /** The HTTP status, or null when there was no response. */
    readonly status: number | null;
    readonly fieldErrors: Record<string, string>;

    constructor(code: AppErrorCode, details: AppErrorDetails = {}) {
        super(`The operation failed with code ${code}.`);
        this.code = code;
        this.status = details.status ?? null;
        this.fieldErrors = details.fieldErrors ?? {};
    }
}

export function getErrorCode(error: unknown): AppErrorCode {
    return error instanceof AppError ? error.code : 'unknown';
}

export function getErrorStatus(error: unknown): number | null {
    return error instanceof AppError ? error.status : null;
}

/** True for a network error, a timeout or a 5xx: the same request may succeed later. */
export function isServerUnreachable(error: unknown): boolean {
    return getErrorCode(error) === 'network' || (getErrorStatus(error) ?? 0) >= 500;
}

const DOWNLOAD_ERROR_CODES: Record<number, AppErrorCode> = {
    401: 'invalid_token',
    403: 'tier_required',
    404: 'not_found',
    409: 'not_approved',
    410: 'share_revoked',
    429: 'rate_limited',
};

/** A failed file download exposes its `status` and no response body. */
export function createDownloadError(status: number): AppError {
    return new AppError(DOWNLOAD_ERROR_CODES[status] ?? 'service_unavailable', { status });
}
