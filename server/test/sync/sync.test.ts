import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { runAccountWrite } from '../../src/db/accountWrite.js';
import { accountWrites, profiles, users } from '../../src/db/schema/index.js';
import { SYNC_PAGE_SIZE } from '../../src/modules/sync/sync.service.js';
import { createProfile } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

// Without a worker, every query on the pool comes from a request.
const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

async function insertProfilesInOneWrite(user: TestUser, profileCount: number) {
    await runAccountWrite(server.db, { userId: user.id }, async ({ tx, ownerId, syncSequence }) => {
        const createRow = () => ({
            id: randomUUID(),
            ownerId,
            syncSequence,
            name: 'Sam',
            photoKey: randomUUID(),
        });
        await tx.insert(profiles).values(Array.from({ length: profileCount }, createRow));
    });
}

describe('GET /sync', () => {
    it('starts with a full sync that holds the stock voices', async () => {
        const user = await server.createUser();

        const { isFullSync, voices } = await user.sync();

        expect(isFullSync).toBe(true);
        expect(voices.map((voice) => voice.name)).toEqual([
            'Willow',
            'Rowan',
            'Hazel',
            'Alder',
            'Fern',
            'Aspen',
        ]);
    });

    it('returns only the records that changed after the cursor', async () => {
        const user = await server.createUser();
        await createProfile(user);
        const { cursor } = await user.sync();
        const profile = await createProfile(user);

        expect(await user.sync(cursor)).toMatchObject({ isFullSync: false, profiles: [profile], voices: [] });
    });

    it('answers an unchanged cursor with one query', async () => {
        const user = await server.createUser();
        await createProfile(user);
        const { cursor } = await user.sync();
        const recordConnectionUse = vi.fn();
        server.db.$client.on('acquire', recordConnectionUse);

        const response = await user.sync(cursor);

        expect(response).toMatchObject({ cursor, hasMore: false, profiles: [] });
        expect(recordConnectionUse).toHaveBeenCalledOnce();
    });

    it('answers an unchanged cursor in under 1 KB, headers included', async () => {
        const user = await server.createUser({
            tier: 'standard',
            subscription: {
                billingStore: 'google_play',
                expiresAt: new Date().toISOString(),
                isInGracePeriod: false,
            },
        });
        const { cursor } = await user.sync();

        const { res, text } = await user.api.get('/sync').query({ since: cursor });

        const responseText = ['HTTP/1.1 200 OK', ...res.rawHeaders, '', text].join('\r\n');
        expect(Buffer.byteLength(responseText)).toBeLessThan(1000);
    });

    it('ends a page only between two writes', async () => {
        const user = await server.createUser();
        await insertProfilesInOneWrite(user, SYNC_PAGE_SIZE - 1);
        await insertProfilesInOneWrite(user, 5);
        await insertProfilesInOneWrite(user, 2);

        const firstPage = await user.sync();
        const secondPage = await user.sync(firstPage.cursor);

        expect(
            [firstPage, secondPage].map((page) => [page.profiles.length, page.hasMore, page.isFullSync]),
        ).toEqual([
            [SYNC_PAGE_SIZE + 4, true, true],
            [2, false, false],
        ]);
    });

    it('misses no record of concurrent writers', async () => {
        const user = await server.createUser();
        const receivedIds = new Set<string>();
        let { cursor } = await user.sync();
        let pendingWriteCount = 40;
        const writes = Array.from({ length: 40 }, () =>
            insertProfilesInOneWrite(user, 1).finally(() => pendingWriteCount--),
        );

        for (let isLastSync = false; !isLastSync;) {
            isLastSync = pendingWriteCount === 0;
            const page = await user.sync(cursor);
            page.profiles.forEach((profile) => receivedIds.add(profile.id));
            cursor = page.cursor;
        }
        await Promise.all(writes);

        expect(receivedIds.size).toBe(40);
    });

    it.each([0, 1, 3])('forces a full sync after a backup restore and %i new writes', async (writeCount) => {
        const user = await server.createUser();
        const [backupRow] = await server.db.select().from(users).where(eq(users.id, user.id));
        await insertProfilesInOneWrite(user, 1);
        const { cursor } = await user.sync();
        await server.db.update(users).set(backupRow).where(eq(users.id, user.id));
        await server.db.delete(accountWrites).where(eq(accountWrites.ownerId, user.id));
        await Promise.all(Array.from({ length: writeCount }, () => insertProfilesInOneWrite(user, 1)));

        expect((await user.sync(cursor)).isFullSync).toBe(true);
    });

    it.each(['', '12', 'not a cursor'])('starts a full sync for the cursor %j', async (cursor) => {
        const user = await server.createUser();

        expect((await user.sync(cursor)).isFullSync).toBe(true);
    });
});
