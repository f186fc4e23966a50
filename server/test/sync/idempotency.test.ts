import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpStory } from '../creations/setUpStory.js';
import { buildEdit } from '../support/creationFactories.js';
import { dumpDatabase } from '../support/dumpDatabase.js';
import { createProfile, createWorldItem } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

describe('Idempotency-Key', () => {
    function renameAccount(user: TestUser, displayName: string, idempotencyKey: string) {
        return user.api
            .patch('/account')
            .set('Idempotency-Key', idempotencyKey)
            .send({ displayName })
            .expect(200);
    }

    it('does not let a replay undo a later write', async () => {
        const user = await server.createUser();
        await renameAccount(user, 'First', 'key-1');
        await renameAccount(user, 'Second', 'key-2');

        await renameAccount(user, 'First', 'key-1');

        expect((await user.sync()).user.displayName).toBe('Second');
    });

    it('leaves the cursor unchanged on a replay', async () => {
        const user = await server.createUser();
        await renameAccount(user, 'First', 'key-1');
        const { cursor } = await user.sync();

        await renameAccount(user, 'First', 'key-1');

        expect((await user.sync()).cursor).toBe(cursor);
    });

    it('applies only one of two concurrent requests', async () => {
        const user = await server.createUser();

        const [first, second] = await Promise.all([
            renameAccount(user, 'First', 'key-1'),
            renameAccount(user, 'Second', 'key-1'),
        ]);

        expect(first.body).toEqual(second.body);
    });

    it('does not store the key of a rejected write', async () => {
        const user = await server.createUser();
        await user.api
            .patch('/account')
            .set('Idempotency-Key', 'key-1')
            .send({ defaultVoiceId: randomUUID() })
            .expect(404);

        const response = await renameAccount(user, 'First', 'key-1');

        expect(response.body.displayName).toBe('First');
    });

    it('is scoped to its account', async () => {
        await renameAccount(await server.createUser(), 'First', 'key-1');

        const response = await renameAccount(await server.createUser(), 'Second', 'key-1');

        expect(response.body.displayName).toBe('Second');
    });
});

describe('a stored response', () => {
    function putWithKey(user: TestUser, path: string, body: object) {
        return user.api.put(path).set('Idempotency-Key', 'key-1').send(body).expect(200);
    }

    it.each([
        ['creations', 'id'],
        ['profiles', 'profileId'],
    ] as const)('holds no story text after DELETE /%s/:id', async (resource, idField) => {
        const { user, story } = await setUpStory(server);
        const title = randomUUID();
        await putWithKey(user, `/creations/${story.id}`, buildEdit(story, { title }));

        await user.api.delete(`/${resource}/${story[idField]}`).expect(204);

        expect((await dumpDatabase(server)).includes(title)).toBe(false);
    });

    it('holds no label after DELETE /world-items/:id', async () => {
        const user = await server.createUser();
        const item = await createWorldItem(user, (await createProfile(user)).id);
        const label = randomUUID();
        await putWithKey(user, `/world-items/${item.id}`, { ...item, label });

        await user.api.delete(`/world-items/${item.id}`).expect(204);

        expect((await dumpDatabase(server)).includes(label)).toBe(false);
    });

    it('is replayed as an empty object after its record is deleted', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user);
        await putWithKey(user, `/profiles/${profile.id}`, profile);
        await user.api.delete(`/profiles/${profile.id}`).expect(204);

        const response = await putWithKey(user, `/profiles/${profile.id}`, profile);

        expect(response.body).toEqual({});
    });
});
