import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit/function';

import type { ApiSchemas } from '@/domain/records';
import type { SessionService } from '@/services/sessionService';
import type { Stores } from '@/stores/createStores';

export interface AuthService {
    signIn: (request: ApiSchemas['LoginRequest']) => Promise<void>;
    register: (request: ApiSchemas['RegisterRequest']) => Promise<void>;
    requestPasswordReset: (request: ApiSchemas['StartPasswordResetRequest']) => Promise<void>;
    confirmPasswordReset: (request: ApiSchemas['ConfirmPasswordResetRequest']) => Promise<void>;
    /** Rejects with `invalid_password`. */
    verifyPassword: (password: string) => Promise<void>;
    /** Works offline, and discards unsent writes. */
    signOut: () => Promise<void>;
    deleteAccount: (password: string) => Promise<void>;
}

export function createAuthService(http: AxiosInstance, stores: Stores, session: SessionService): AuthService {
    async function authenticate(path: string, body: object): Promise<void> {
        const { data } = await http.post<ApiSchemas['AuthResponse']>(path, body);
        await session.startSession(data);
    }

    return {
        signIn: (request) => authenticate('/auth/login', request),
        register: (request) => authenticate('/auth/register', request),
        async requestPasswordReset(request) {
            await http.post('/auth/password-reset', request);
        },
        async confirmPasswordReset(request) {
            await http.post('/auth/password-reset/confirm', request);
        },
        async verifyPassword(password) {
            await http.post('/account/password-verification', { password });
        },
        async signOut() {
            const { tokens } = stores.session.getState();
            if (tokens) {
                // Sign-out does not wait for the server; an unrevoked token is forgotten and expires.
                http.post('/auth/logout', { refreshToken: tokens.refreshToken }).catch(noop);
            }
            await session.removeAccount();
        },
        async deleteAccount(password) {
            await http.delete('/account', { data: { password } });
            await session.removeAccount({ wasAccountDeleted: true });
        },
    };
}
