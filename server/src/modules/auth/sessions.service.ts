import { randomUUID } from 'node:crypto';

import { addDays, fromUnixTime } from 'date-fns';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { sessions, type UserRow, users, websiteSessions } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { createAccountDeletedError } from '../../errors.js';
import { hashText } from '../../hashText.js';
import { getActiveUser, serializeUser } from '../account/account.records.js';
import type { AuthResponse } from './auth.schemas.js';
import { createInvalidTokenError, signAccessToken, signRefreshToken, verifyToken } from './tokens.js';

/** Counted from the latest refresh. */
const SESSION_LIFETIME_DAYS = 180;

export async function startSession(dependencies: Dependencies, user: UserRow): Promise<AuthResponse> {
    const sessionId = randomUUID();
    const refreshToken = await signRefreshToken(
        dependencies.tokenKey,
        { userId: user.id, sessionId },
        randomUUID(),
    );
    await dependencies.db.insert(sessions).values({
        id: sessionId,
        userId: user.id,
        refreshTokenHash: hashText(refreshToken),
        expiresAt: addDays(new Date(), SESSION_LIFETIME_DAYS),
    });
    return createAuthResponse(dependencies, user, sessionId, refreshToken);
}

/**
 * The next token is derived from `refreshToken`, so a client that lost the response can repeat the request
 * and receive the same token. `refreshToken` stops working once that next token is used.
 */
export async function refreshSession(
    dependencies: Dependencies,
    refreshToken: string,
): Promise<AuthResponse> {
    const { db, tokenKey } = dependencies;
    const claims = await verifyToken(tokenKey, 'refresh', refreshToken);
    const user = await getActiveUser(db, claims.userId);

    const tokenHash = hashText(refreshToken);
    const nextToken = await signRefreshToken(tokenKey, claims, tokenHash);
    const nextTokenHash = hashText(nextToken);
    const { rowCount } = await db
        .update(sessions)
        .set({ refreshTokenHash: nextTokenHash, expiresAt: addDays(new Date(), SESSION_LIFETIME_DAYS) })
        .where(
            and(
                eq(sessions.id, claims.sessionId),
                inArray(sessions.refreshTokenHash, [tokenHash, nextTokenHash]),
                gt(sessions.expiresAt, new Date()),
            ),
        );
    if (rowCount === 0) {
        throw createInvalidTokenError();
    }
    return createAuthResponse(dependencies, user, claims.sessionId, nextToken);
}

export async function endSession({ db, tokenKey }: Dependencies, refreshToken: string): Promise<void> {
    // An invalid token has no session to end, which is the outcome that the caller asked for.
    const claims = await verifyToken(tokenKey, 'refresh', refreshToken).catch(() => null);
    if (claims) {
        await db.delete(sessions).where(eq(sessions.id, claims.sessionId));
    }
}

export async function endAllSessions(executor: QueryExecutor, userId: string): Promise<void> {
    await executor.delete(sessions).where(eq(sessions.userId, userId));
    await executor.delete(websiteSessions).where(eq(websiteSessions.userId, userId));
}

/** The returned function runs on every request, so its one query is prepared. */
export function createAccessTokenVerifier({
    db,
    tokenKey,
}: Dependencies): (accessToken: string) => Promise<{ user: UserRow; expiresAt: Date }> {
    const sessionQuery = db
        .select({ user: users, sessionId: sessions.id })
        .from(users)
        .leftJoin(sessions, eq(sessions.id, sql.placeholder('sessionId')))
        .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
        .prepare('select_session_user');

    return async (accessToken) => {
        const {
            userId,
            sessionId,
            expiresAtSeconds = 0,
        } = await verifyToken(tokenKey, 'access', accessToken);
        const [row] = await sessionQuery.execute({ userId, sessionId });
        if (!row) {
            throw createAccountDeletedError();
        }
        if (row.sessionId === null) {
            throw createInvalidTokenError();
        }
        return { user: row.user, expiresAt: fromUnixTime(expiresAtSeconds) };
    };
}

async function createAuthResponse(
    { config, tokenKey }: Dependencies,
    user: UserRow,
    sessionId: string,
    refreshToken: string,
): Promise<AuthResponse> {
    const claims = { userId: user.id, sessionId };
    const accessToken = await signAccessToken(tokenKey, claims, config.ACCESS_TOKEN_LIFETIME_SECONDS);
    return { accessToken, refreshToken, user: serializeUser(user, config) };
}
