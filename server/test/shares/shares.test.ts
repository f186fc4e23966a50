import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { media } from '../../src/db/schema/index.js';
import { createDraftCreation, editCreation } from '../support/creationFactories.js';
import { insertApprovedCreation, uploadPhoto } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpShare } from './setUpShare.js';

const server = await setUpTestServer();

type ShareFixture = Awaited<ReturnType<typeof setUpShare>>;

function requestEveryShareRoute({ share: { token }, creation }: ShareFixture) {
    const paths = [
        `/s/${token}`,
        `/shared/${token}`,
        `/shared/${token}/pdf`,
        `/shared/${token}/media/${creation.pages[0].imageKey}`,
    ];
    return Promise.all(paths.map((path) => server.api.get(path)));
}

describe('POST /shares', () => {
    it('returns a link with a 128-bit token', async () => {
        const { share } = await setUpShare(await server.createUser());

        expect(share.url).toMatch(/^http:\/\/dayleaf\.test\/s\/[\da-f]{32}$/);
    });

    it('returns the same share for a repeated id', async () => {
        const { user, share } = await setUpShare(await server.createUser());

        const response = await user.api.post('/shares').send({ id: share.id, creationId: share.creationId });

        expect(response.body).toEqual(share);
    });

    it('rejects a creation that was never approved', async () => {
        const user = await server.createUser();
        const draft = await createDraftCreation(user);

        const response = await user.api.post('/shares').send({ id: randomUUID(), creationId: draft.id });

        expect(response.body.code).toBe('not_approved');
    });
});

describe('a share token', () => {
    it('reads the approved content and no other field', async () => {
        const { creation, share } = await setUpShare(await server.createUser({ tier: 'standard' }), {
            hasNarration: true,
        });

        const response = await server.api.get(`/shared/${share.token}`);

        expect(response.body).toEqual({ type: 'story', ...creation.approvedContent });
    });

    it('does not read an edit before its approval', async () => {
        const { user, creation, share } = await setUpShare(await server.createUser());
        await editCreation(user, creation, { title: 'Unfinished' });

        const response = await server.api.get(`/shared/${share.token}`);

        expect(response.body.title).toBe(creation.title);
    });

    it.each<[string, (fixture: ShareFixture) => Promise<string>]>([
        ['the profile photo', async ({ profile }) => profile.photoKey],
        [
            "another creation's picture",
            async ({ user, profile }) => (await insertApprovedCreation(user, profile.id)).pages[0].imageKey,
        ],
        [
            'a picture that is not approved yet',
            async ({ user, creation }) => {
                const imageKey = await uploadPhoto(user);
                await user.api.put(`/pages/${creation.pages[0].id}/photo`).send({ imageKey }).expect(200);
                return imageKey;
            },
        ],
    ])('does not read %s', async (_description, getMediaKey) => {
        const fixture = await setUpShare(await server.createUser());
        const key = await getMediaKey(fixture);

        const response = await server.api.get(`/shared/${fixture.share.token}/media/${key}`);

        expect(response.status).toBe(404);
    });

    it('is served as no-store, noindex and no-referrer on every route', async () => {
        const responses = await requestEveryShareRoute(await setUpShare(await server.createUser()));

        const headers = {
            'cache-control': 'no-store',
            'x-robots-tag': 'noindex',
            'referrer-policy': 'no-referrer',
        };
        expect(responses).toMatchObject(Array(4).fill({ status: 200, headers }));
    });

    it('stays out of the log', async () => {
        const fixture = await setUpShare(await server.createUser());

        await requestEveryShareRoute(fixture);

        expect(server.logLines.join('')).not.toContain(fixture.share.token);
    });

    it.each<[string, (fixture: ShareFixture) => PromiseLike<unknown>]>([
        ['revocation', ({ user, share }) => user.api.delete(`/shares/${share.id}`)],
        ['deletion of the creation', ({ user, creation }) => user.api.delete(`/creations/${creation.id}`)],
        ['deletion of the profile', ({ user, profile }) => user.api.delete(`/profiles/${profile.id}`)],
        [
            'deletion of the account',
            ({ user }) => user.api.delete('/account').send({ password: user.password }),
        ],
    ])('reads nothing after %s', async (_description, endShare) => {
        const fixture = await setUpShare(await server.createUser());
        await endShare(fixture);

        const responses = await requestEveryShareRoute(fixture);

        expect(responses.map((response) => response.status)).toEqual([410, 410, 410, 410]);
    });
});

describe.each([
    ['free', 'standard'],
    ['standard', 'voice'],
] as const)('shared narration of a %s account that requires the %s tier', (tier, requiredTier) => {
    async function setUpLockedNarration() {
        const { creation, share } = await setUpShare(await server.createUser({ tier }), {
            hasNarration: true,
        });
        const { audioKey } = creation.pages[0];
        await server.db.update(media).set({ requiredTier }).where(eq(media.key, audioKey));
        return { token: share.token, audioKey };
    }

    it('is omitted from the content', async () => {
        const { token } = await setUpLockedNarration();

        const response = await server.api.get(`/shared/${token}`);

        expect(response.body.pages[0].audioKey).toBeNull();
    });

    it('is refused by the media route', async () => {
        const { token, audioKey } = await setUpLockedNarration();

        const response = await server.api.get(`/shared/${token}/media/${audioKey}`);

        expect(response.body.code).toBe('tier_required');
    });
});

describe('DELETE /shares/:id', () => {
    it('reaches other devices through sync', async () => {
        const { user, share } = await setUpShare(await server.createUser());
        const { cursor } = await user.sync();

        await user.api.delete(`/shares/${share.id}`).expect(204);

        expect((await user.sync(cursor)).shares).toEqual([{ ...share, revoked: true }]);
    });

    it('succeeds after the creation was deleted', async () => {
        const { user, share } = await setUpShare(await server.createUser());
        await user.api.delete(`/creations/${share.creationId}`);

        const response = await user.api.delete(`/shares/${share.id}`);

        expect(response.status).toBe(204);
    });
});
