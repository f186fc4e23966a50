import { and, eq, isNull } from 'drizzle-orm';

import type { Config } from '../../config.js';
import type { QueryExecutor } from '../../db/database.js';
import { type UserRow, users } from '../../db/schema/index.js';
import { createAccountDeletedError } from '../../errors.js';
import type { User } from './account.schemas.js';

export function serializeUser(user: UserRow, config: Config): User {
    return {
        id: user.id,
        email: user.email,
        displayName: user.displayName,
        tier: user.tier,
        freeCreationsUsed: user.freeCreationsUsed,
        defaultVoiceId: user.defaultVoiceId,
        hasAcceptedDisclaimer: user.hasAcceptedDisclaimer,
        hasAiConsent: user.hasAiConsent,
        aiProviderName: config.AI_PROVIDER_NAME,
        subscription: user.subscription,
        createdAt: user.createdAt.toISOString(),
    };
}

/** Throws `account_deleted`, which also ends a job without a retry. */
export async function getActiveUser(executor: QueryExecutor, userId: string): Promise<UserRow> {
    const [user] = await executor
        .select()
        .from(users)
        .where(and(eq(users.id, userId), isNull(users.deletedAt)));
    if (!user) {
        throw createAccountDeletedError();
    }
    return user;
}

export async function findUserByEmail(executor: QueryExecutor, email: string): Promise<UserRow | undefined> {
    const [user] = await executor
        .select()
        .from(users)
        .where(and(eq(users.email, email), isNull(users.deletedAt)));
    return user;
}
