import {
    createErrorResponse,
    type MemoryRequest,
    type MemoryResponse,
    type RouteHandlers,
} from '@/dev/memoryServer/http';
import type { RecordStore } from '@/dev/memoryServer/recordStore';
import type { ApiSchemas } from '@/domain/records';

export interface SessionControls {
    expireAccessTokens: () => void;
    /** Invalidates the refresh tokens too, so the app's session expires on its next request. */
    revokeSessions: () => void;
    deleteAccount: () => void;
}

interface Sessions {
    controls: SessionControls;
    routes: RouteHandlers;
    /** Returns the 401 response for a request without a valid access token, else null. */
    authenticate: (request: MemoryRequest) => MemoryResponse | null;
}

export function createSessions(store: RecordStore, initialPassword: string): Sessions {
    const accessTokens = new Set<unknown>();
    const refreshTokens = new Set<unknown>();
    let password: unknown = initialPassword;
    let rejectionCode: ApiSchemas['ErrorCode'] = 'invalid_token';

    function issueTokens(): MemoryResponse {
        const body: ApiSchemas['AuthResponse'] = {
            accessToken: crypto.randomUUID(),
            refreshToken: crypto.randomUUID(),
            user: store.getUser(),
        };
        accessTokens.add(body.accessToken);
        refreshTokens.add(body.refreshToken);
        return { status: 200, body };
    }

    const controls: SessionControls = {
        expireAccessTokens() {
            accessTokens.clear();
        },
        revokeSessions() {
            accessTokens.clear();
            refreshTokens.clear();
        },
        deleteAccount() {
            controls.revokeSessions();
            rejectionCode = 'account_deleted';
        },
    };

    const routes: RouteHandlers = {
        'POST /auth/register': ({ body }) => {
            password = body.password;
            store.putRecords({
                user: {
                    ...store.getUser(),
                    email: String(body.email),
                    displayName: String(body.displayName),
                },
            });
            return issueTokens();
        },
        'POST /auth/login': ({ body }) =>
            body.password === password ? issueTokens() : createErrorResponse(401, 'invalid_credentials'),
        'POST /auth/refresh': ({ body }) =>
            refreshTokens.has(body.refreshToken) ? issueTokens() : createErrorResponse(401, rejectionCode),
        'POST /auth/logout': () => ({ status: 204 }),
        'POST /auth/password-reset': () => ({ status: 202 }),
        'POST /auth/password-reset/confirm': ({ body }) => {
            password = body.password;
            return { status: 204 };
        },
        'POST /account/password-verification': ({ body }) =>
            body.password === password ? { status: 204 } : createErrorResponse(403, 'invalid_password'),
        'DELETE /account': ({ body }) => {
            if (body.password !== password) {
                return createErrorResponse(403, 'invalid_password');
            }
            controls.deleteAccount();
            return { status: 202 };
        },
    };

    return {
        controls,
        routes,
        authenticate: ({ headers }) =>
            accessTokens.has(headers.authorization?.replace('Bearer ', ''))
                ? null
                : createErrorResponse(401, rejectionCode),
    };
}
