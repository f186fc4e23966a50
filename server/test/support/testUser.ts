import { randomUUID } from 'node:crypto';

import { hash } from '@node-rs/argon2';
import supertest from 'supertest';

import { users } from '../../src/db/schema/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { startSession } from '../../src/modules/auth/sessions.service.js';
import type { SyncResponse } from '../../src/modules/sync/sync.schemas.js';

const PASSWORD = 'correct horse battery';
const passwordHash = await hash(PASSWORD);

export type UserOverrides = Partial<typeof users.$inferInsert>;
export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Inserts a signed-in user who has accepted the disclaimer and consented to the AI service. */
export async function createTestUser(
    dependencies: Dependencies,
    serverUrl: string,
    overrides: UserOverrides = {},
) {
    const [row] = await dependencies.db
        .insert(users)
        .values({
            email: `${randomUUID()}@example.com`,
            displayName: 'Dana',
            passwordHash,
            hasAcceptedDisclaimer: true,
            hasAiConsent: true,
            ...overrides,
        })
        .returning();
    const { accessToken, refreshToken } = await startSession(dependencies, row);
    const api = supertest.agent(serverUrl).set('Authorization', `Bearer ${accessToken}`);

    /** Returns one page of changes. Without `since`, that is the first page of a full sync. */
    async function sync(since?: string): Promise<SyncResponse> {
        return (await api.get('/sync').query({ since }).expect(200)).body;
    }

    return {
        id: row.id,
        email: row.email,
        password: PASSWORD,
        accessToken,
        refreshToken,
        api,
        sync,
        dependencies,
    };
}
