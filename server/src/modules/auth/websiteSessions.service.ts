import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';

import { type UserRow, users, websiteSessions } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { hashText } from '../../hashText.js';

const SESSION_LIFETIME_DAYS = 14;

export async function startWebsiteSession(
    { db }: Dependencies,
    userId: string,
): Promise<{ token: string; expiresAt: Date }> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS);
    await db.insert(websiteSessions).values({ tokenHash: hashText(token), userId, expiresAt });
    return { token, expiresAt };
}

export async function findWebsiteSessionUser(
    { db }: Dependencies,
    token: string,
): Promise<UserRow | undefined> {
    const [session] = await db
        .select({ user: users })
        .from(websiteSessions)
        .innerJoin(users, and(eq(users.id, websiteSessions.userId), isNull(users.deletedAt)))
        .where(
            and(eq(websiteSessions.tokenHash, hashText(token)), gt(websiteSessions.expiresAt, new Date())),
        );
    return session?.user;
}

export async function endWebsiteSession({ db }: Dependencies, token: string): Promise<void> {
    await db.delete(websiteSessions).where(eq(websiteSessions.tokenHash, hashText(token)));
}
