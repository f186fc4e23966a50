import {
    create as createAxios,
    isAxiosError,
    isCancel,
    type AxiosInstance,
    type AxiosResponse,
    type InternalAxiosRequestConfig,
} from 'axios';

import { AppError, getErrorCode, getErrorStatus } from '@/domain/errors';
import type { ApiSchemas } from '@/domain/records';
import type { SessionService } from '@/services/sessionService';
import type { Stores } from '@/stores/createStores';

declare module 'axios' {
    interface AxiosRequestConfig {
        /** The access token that the request was sent with. */
        accessToken?: string;
        /** True for the single repetition of a request after a token refresh. */
        isRepetition?: boolean;
    }
}

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiClient {
    /** Adds the access token, refreshes it on a 401, and rejects with an `AppError`. */
    http: AxiosInstance;
    /** Throws `invalid_token` when there is no session. */
    getAccessToken: () => string;
    /** Concurrent calls share one refresh, and a `rejectedToken` that was already replaced starts none. */
    renewAccessToken: (rejectedToken: string) => Promise<void>;
}

export function isPublicPath(path: string): boolean {
    return path.startsWith('/auth/') || path.startsWith('/shared/');
}

function toAppError(error: unknown): unknown {
    // Requests are canceled only by the end of their session.
    if (isCancel(error)) {
        return new AppError('invalid_token', { status: 401 });
    }
    if (!isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error)) {
        return error;
    }
    // A response without a code comes from a proxy or a captive portal, and says nothing about the request.
    const body = error.response?.data;
    return body?.code
        ? new AppError(body.code, { status: error.response?.status, fieldErrors: body.fieldErrors })
        : new AppError(error.response?.status === 413 ? 'payload_too_large' : 'network');
}

/** A captive portal answers every request with status 200 and its own page, which the API never does. */
function rejectWebPage(response: AxiosResponse): AxiosResponse {
    if (String(response.headers['content-type']).startsWith('text/html')) {
        throw new AppError('network');
    }
    return response;
}

export function createApiClient(baseUrl: string, stores: Stores, session: SessionService): ApiClient {
    const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
    const refreshesByToken = new Map<string, Promise<void>>();

    function getAccessToken(): string {
        const { tokens } = stores.session.getState();
        if (!tokens) {
            throw new AppError('invalid_token', { status: 401 });
        }
        return tokens.accessToken;
    }

    async function refreshTokens(refreshToken: string): Promise<void> {
        const signal = session.getSignal();
        try {
            const { data } = await http.post<ApiSchemas['AuthResponse']>(
                '/auth/refresh',
                { refreshToken },
                { signal },
            );
            await session.replaceTokens(data);
        } catch (error) {
            if (getErrorStatus(error) !== 401) {
                // The session may still be valid, so callers must treat this as a failure to connect.
                throw new AppError('network');
            }
            if (!signal.aborted) {
                await session.expireSession();
            }
            throw error;
        }
    }

    async function renewAccessToken(rejectedToken: string): Promise<void> {
        const { tokens } = stores.session.getState();
        if (tokens?.accessToken === rejectedToken && !refreshesByToken.has(rejectedToken)) {
            const refresh = refreshTokens(tokens.refreshToken).finally(() =>
                refreshesByToken.delete(rejectedToken),
            );
            refreshesByToken.set(rejectedToken, refresh);
        }
        await refreshesByToken.get(rejectedToken);
    }

    function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
        if (!isPublicPath(config.url ?? '')) {
            config.accessToken = getAccessToken();
            config.headers.setAuthorization(`Bearer ${config.accessToken}`);
            config.signal ??= session.getSignal();
        }
        return config;
    }

    async function handleFailure(error: unknown): Promise<unknown> {
        const appError = toAppError(error);
        const config = isAxiosError(error) && !isCancel(error) ? error.config : undefined;
        if (getErrorCode(appError) === 'account_deleted') {
            await session.removeAccount({ wasAccountDeleted: true });
        } else if (getErrorStatus(appError) === 401 && config?.accessToken && !config.isRepetition) {
            await renewAccessToken(config.accessToken);
            return http.request({ ...config, isRepetition: true });
        }
        throw appError;
    }

    http.interceptors.request.use(authorizeRequest);
    http.interceptors.response.use(rejectWebPage, handleFailure);
    return { http, getAccessToken, renewAccessToken };
}
