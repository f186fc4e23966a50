import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { worldItems } from '../../src/db/schema/index.js';
import { limits } from '../../src/limits.js';
import { createProfile, createWorldItem } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function setUpWorldItem() {
    const user = await server.createUser();
    const item = await createWorldItem(user, (await createProfile(user)).id);
    return { user, item, itemPath: `/world-items/${item.id}` };
}

describe('PUT /world-items/:id', () => {
    it('syncs an edit', async () => {
        const { user, item, itemPath } = await setUpWorldItem();
        const { cursor } = await user.sync();

        await user.api.put(itemPath).send({ ...item, label: 'Rex' });

        expect((await user.sync(cursor)).worldItems).toEqual([{ ...item, label: 'Rex' }]);
    });

    it.each([0, 4])('rejects %i photos', async (photoCount) => {
        const { user, item, itemPath } = await setUpWorldItem();

        const response = await user.api
            .put(itemPath)
            .send({ ...item, photoKeys: Array(photoCount).fill(item.photoKeys[0]) });

        expect(Object.keys(response.body.fieldErrors)).toEqual(['photoKeys']);
    });

    it.each([
        ['a file URI', 'file:///photos/max.jpg', 400],
        ['a key that was not uploaded', randomUUID(), 404],
    ])('rejects %s as a photo', async (_description, photoKey, expectedStatus) => {
        const { user, item, itemPath } = await setUpWorldItem();

        await user.api
            .put(itemPath)
            .send({ ...item, photoKeys: [photoKey] })
            .expect(expectedStatus);
    });

    it('rejects an item above the limit of the profile', async () => {
        const { user, item } = await setUpWorldItem();
        const createRow = () => ({
            ...item,
            id: randomUUID(),
            ownerId: user.id,
            syncSequence: 1,
            createdAt: new Date(),
        });
        await server.db
            .insert(worldItems)
            .values(Array.from({ length: limits.worldItemMaxCount - 1 }, createRow));

        const response = await user.api.put(`/world-items/${randomUUID()}`).send(item);

        expect(response.body.code).toBe('world_item_limit_exceeded');
    });

    it('does not recreate a deleted item', async () => {
        const { user, item, itemPath } = await setUpWorldItem();
        await user.api.delete(itemPath);

        await user.api.put(itemPath).send(item).expect(410);
    });
});

describe('DELETE /world-items/:id', () => {
    it('syncs the deletion', async () => {
        const { user, item, itemPath } = await setUpWorldItem();
        const { cursor } = await user.sync();

        await user.api.delete(itemPath).expect(204);

        expect((await user.sync(cursor)).deletions).toEqual([{ recordType: 'worldItem', id: item.id }]);
    });

    it('removes the photos', async () => {
        const { user, item, itemPath } = await setUpWorldItem();

        await user.api.delete(itemPath);

        await user.api.get(`/media/${item.photoKeys[0]}`).expect(404);
    });
});
