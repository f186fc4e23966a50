import { randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { type Database, runTransaction } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { passwordResets, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { findUserByEmail } from '../account/account.records.js';
import type { ConfirmPasswordResetRequest } from './auth.schemas.js';
import { type ClientAddress, getSignInLimit } from './auth.service.js';
import { consumeRateLimit, resetRateLimit } from './rateLimits.js';
import { endAllSessions } from './sessions.service.js';

// Each new code allows more attempts, so the guesses for one account are also limited across codes.
const MAX_ATTEMPTS_PER_DAY = 50;

function createInvalidCodeError(): ApiError {
    const message = 'The code is incorrect or has expired.';
    return new ApiError('invalid_reset_code', message, { fieldErrors: { code: message } });
}

export async function requestPasswordReset(
    { db }: Dependencies,
    email: string,
    clientAddress: ClientAddress,
): Promise<void> {
    await consumeRateLimit(db, {
        name: 'password reset requests',
        subject: clientAddress ?? '',
        maxCount: limits.passwordResetsPerHour,
        windowMinutes: 60,
    });

    const user = await findUserByEmail(db, email);
    if (user) {
        await enqueueJob(
            db,
            'sendPasswordResetEmail',
            { userId: user.id },
            { jobKey: `password-reset:${user.id}` },
        );
    }
}

/** Returns a new code, which replaces any earlier one. */
export async function createResetCode(db: Database, userId: string): Promise<string> {
    const code = String(randomInt(10 ** limits.resetCodeLength)).padStart(limits.resetCodeLength, '0');
    const values = {
        codeHash: await hash(code),
        attemptCount: 0,
        expiresAt: addMinutes(new Date(), limits.resetCodeLifetimeMinutes),
    };
    await db
        .insert(passwordResets)
        .values({ userId, ...values })
        .onConflictDoUpdate({ target: passwordResets.userId, set: values });
    return code;
}

export async function confirmPasswordReset(
    { db }: Dependencies,
    { email, code, password }: ConfirmPasswordResetRequest,
    clientAddress: ClientAddress,
): Promise<void> {
    await consumeRateLimit(db, {
        name: 'reset code attempts',
        subject: email,
        maxCount: MAX_ATTEMPTS_PER_DAY,
        windowMinutes: 24 * 60,
    });

    const user = await findUserByEmail(db, email);
    const codeHash = user && (await consumeCodeAttempt(db, user.id));
    if (!codeHash || !(await verify(codeHash, code))) {
        throw createInvalidCodeError();
    }

    const passwordHash = await hash(password);
    await runTransaction(db, async (tx) => {
        const { rowCount } = await tx.delete(passwordResets).where(eq(passwordResets.userId, user.id));
        if (rowCount === 0) {
            throw createInvalidCodeError();
        }
        await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
        await endAllSessions(tx, user.id);
    });
    await resetRateLimit(db, getSignInLimit(email, clientAddress));
}

/** Returns the hash of the user's code, unless the code has expired or has no attempts left. */
async function consumeCodeAttempt(db: Database, userId: string): Promise<string | undefined> {
    const [reset] = await db
        .update(passwordResets)
        .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
        .where(
            and(
                eq(passwordResets.userId, userId),
                gt(passwordResets.expiresAt, new Date()),
                lt(passwordResets.attemptCount, limits.resetCodeMaxAttempts),
            ),
        )
        .returning();
    return reset?.codeHash;
}
