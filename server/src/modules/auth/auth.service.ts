import { hash, verify } from '@node-rs/argon2';

import { type UserRow, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { findUserByEmail } from '../account/account.records.js';
import type { LoginRequest, RegisterRequest } from './auth.schemas.js';
import { consumeRateLimit, type RateLimit, resetRateLimit } from './rateLimits.js';

/** Express reports no address for a socket that has already closed. */
export type ClientAddress = string | undefined;

export function getSignInLimit(email: string, clientAddress: ClientAddress): RateLimit {
    return getPasswordLimit('failed sign-ins', `${email} ${clientAddress ?? ''}`);
}

function getPasswordLimit(name: string, subject: string): RateLimit {
    return {
        name,
        subject,
        maxCount: limits.failedSignInMaxCount,
        windowMinutes: limits.failedSignInWindowMinutes,
    };
}

export async function registerUser(
    { db, config }: Dependencies,
    { email, password, displayName }: RegisterRequest,
    clientAddress: ClientAddress,
): Promise<UserRow> {
    await consumeRateLimit(db, {
        name: 'registrations',
        subject: clientAddress ?? '',
        maxCount: config.REGISTRATIONS_PER_HOUR,
        windowMinutes: 60,
    });

    const [user] = await db
        .insert(users)
        .values({ email, displayName, passwordHash: await hash(password) })
        .onConflictDoNothing()
        .returning();
    if (!user) {
        const message = 'An account with this email address exists.';
        throw new ApiError('email_taken', message, { fieldErrors: { email: message } });
    }
    return user;
}

export async function verifyCredentials(
    { db }: Dependencies,
    { email, password }: LoginRequest,
    clientAddress: ClientAddress,
): Promise<UserRow> {
    // The attempt is counted first, so that concurrent guesses cannot exceed the limit.
    const limit = getSignInLimit(email, clientAddress);
    await consumeRateLimit(db, limit);

    const user = await findUserByEmail(db, email);
    if (!user) {
        // Takes as long as a verification, so the response time does not reveal an unknown address.
        await hash(password);
    }
    if (!user || !(await verify(user.passwordHash, password))) {
        throw new ApiError('invalid_credentials', 'The email address or the password is incorrect.');
    }

    await resetRateLimit(db, limit);
    return user;
}

/** Confirms the password of a user who is already signed in. */
export async function verifyPassword({ db }: Dependencies, user: UserRow, password: string): Promise<void> {
    const limit = getPasswordLimit('failed password checks', user.id);
    await consumeRateLimit(db, limit);
    if (!(await verify(user.passwordHash, password))) {
        const message = 'The password is incorrect.';
        throw new ApiError('invalid_password', message, { fieldErrors: { password: message } });
    }
    await resetRateLimit(db, limit);
}
