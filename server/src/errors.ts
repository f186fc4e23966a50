export const statusByErrorCode = {
    validation_failed: 400,
    invalid_reset_code: 400,
    profile_limit_exceeded: 400,
    world_item_limit_exceeded: 400,
    activity_limit_exceeded: 400,
    invalid_page_count: 400,
    invalid_credentials: 401,
    invalid_token: 401,
    account_deleted: 401,
    quota_exceeded: 402,
    ai_consent_required: 403,
    tier_required: 403,
    invalid_password: 403,
    not_found: 404,
    email_taken: 409,
    stale_edit: 409,
    invalid_status: 409,
    not_approved: 409,
    purchase_pending: 409,
    purchase_owned_by_another_account: 409,
    record_deleted: 410,
    share_revoked: 410,
    payload_too_large: 413,
    photo_too_large: 413,
    audio_too_large: 413,
    video_too_large: 413,
    video_too_long: 413,
    unsupported_media: 415,
    range_not_satisfiable: 416,
    safety: 422,
    pages_incomplete: 422,
    outline_missing: 422,
    invalid_sample_duration: 422,
    invalid_purchase: 422,
    rate_limited: 429,
    daily_limit_exceeded: 429,
    internal_error: 500,
    service_unavailable: 503,
    ai_unavailable: 503,
    billing_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;

interface ApiErrorDetails {
    /** Maps a field path, such as `pages.2.text`, to a message. */
    fieldErrors?: Record<string, string>;
    retryAfterSeconds?: number;
}

/** An expected failure. Its `message` is sent to the client, so it must not contain personal data. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly status: number;

    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly details: ApiErrorDetails = {},
    ) {
        super(message);
        this.status = statusByErrorCode[code];
    }
}

/** Returns `record`, or throws the 404 that also hides the records of other accounts. */
export function requireRecord<T>(record: T | undefined, recordName: string): T {
    if (record === undefined) {
        throw new ApiError('not_found', `The ${recordName} does not exist.`);
    }
    return record;
}

export function createAccountDeletedError(): ApiError {
    return new ApiError('account_deleted', 'The account has been deleted.');
}

export function isAccountDeletedError(error: unknown): boolean {
    return error instanceof ApiError && error.code === 'account_deleted';
}

/** A setup problem that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {
    override readonly name = 'StartupError';
}
