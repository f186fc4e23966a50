import { subtle, type webcrypto } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import { ApiError } from '../../errors.js';

const ALGORITHM = 'HS256';

export type TokenKey = webcrypto.CryptoKey;
type TokenKind = 'access' | 'refresh';

export interface SessionClaims {
    userId: string;
    sessionId: string;
}

export async function importTokenKey(secret: string): Promise<TokenKey> {
    return subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
        'sign',
        'verify',
    ]);
}

export function createInvalidTokenError(): ApiError {
    return new ApiError('invalid_token', 'The token is missing, invalid, expired or revoked.');
}

function createToken(kind: TokenKind, { userId, sessionId }: SessionClaims): SignJWT {
    return new SignJWT({ sub: userId, sid: sessionId, aud: kind }).setProtectedHeader({ alg: ALGORITHM });
}

export async function signAccessToken(
    key: TokenKey,
    claims: SessionClaims,
    lifetimeSeconds: number,
): Promise<string> {
    return createToken('access', claims).setExpirationTime(`${lifetimeSeconds}s`).sign(key);
}

/**
 * Equal arguments give an equal token, and the session row holds the expiry. The token is signed so that
 * it still identifies its account after that account's rows are deleted.
 */
export async function signRefreshToken(key: TokenKey, claims: SessionClaims, nonce: string): Promise<string> {
    return createToken('refresh', claims).setJti(nonce).sign(key);
}

export async function verifyToken(
    key: TokenKey,
    kind: TokenKind,
    token: string,
): Promise<SessionClaims & { expiresAtSeconds?: number }> {
    try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, key, {
            algorithms: [ALGORITHM],
            audience: kind,
        });
        return { userId: payload.sub, sessionId: payload.sid, expiresAtSeconds: payload.exp };
    } catch (error) {
        throw error instanceof errors.JOSEError ? createInvalidTokenError() : error;
    }
}
