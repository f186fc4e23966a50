import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { pages } from '../../src/db/schema/index.js';
import { deleteExpiredData } from '../../src/jobs/deleteExpiredData.js';
import { deleteUnreferencedMedia } from '../../src/modules/media/mediaCleanup.js';
import { setUpStory } from '../creations/setUpStory.js';
import { createGeneratedCreation, editPage, regenerateFirstImage } from '../support/creationFactories.js';
import {
    createActivity,
    createProfile,
    createWorldItem,
    insertApprovedCreation,
    uploadPhoto,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

const server = await setUpTestServer();

/** Returns the keys that have a file once the deletion jobs have run. */
async function listStoredKeys(user: TestUser) {
    await server.waitForJobs();
    const fileNames = await readdir(path.join(server.env.MEDIA_DIRECTORY, user.id));
    return [...new Set(fileNames.map((fileName) => path.parse(fileName).name))];
}

describe('deleting a creation', () => {
    it('removes its replaced images and narration', async () => {
        const user = await server.createUser({ tier: 'standard' });
        const profile = await createProfile(user);
        const creation = await createGeneratedCreation(user, { profileId: profile.id });
        await regenerateFirstImage(user, await regenerateFirstImage(user, creation));
        await server.waitForJobs();
        await editPage(user, creation, 0, { text: 'I find the sink.' });
        await server.waitForJobs();

        await user.api.delete(`/creations/${creation.id}`);

        expect(await listStoredKeys(user)).toEqual([profile.photoKey]);
    });

    it('removes an uploaded photo that was undone', async () => {
        const { user, story } = await setUpStory(server);
        const imageKey = await uploadPhoto(user);
        await user.api.put(`/pages/${story.pages[0].id}/photo`).send({ imageKey }).expect(200);
        await user.api.post(`/pages/${story.pages[0].id}/image/undo`).expect(200);

        await user.api.delete(`/creations/${story.id}`);

        expect(await listStoredKeys(user)).not.toContain(imageKey);
    });
});

describe('deleting a profile', () => {
    it('removes the files of all its records', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user);
        await createWorldItem(user, profile.id);
        await insertApprovedCreation(user, profile.id, { hasNarration: true });
        await createActivity(user, profile.id, { imageKey: await uploadPhoto(user) });

        await user.api.delete(`/profiles/${profile.id}`);

        expect(await listStoredKeys(user)).toEqual([]);
    });

    it('removes the photos that its records no longer use', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user);
        const item = await createWorldItem(user, profile.id);
        const activity = await createActivity(user, profile.id, { imageKey: await uploadPhoto(user) });
        const photoKey = await uploadPhoto(user);
        await user.api.put(`/profiles/${profile.id}`).send({ ...profile, photoKey });
        await user.api.put(`/world-items/${item.id}`).send({ ...item, photoKeys: [photoKey] });
        await user.api.delete(`/activities/${activity.id}`);

        await user.api.delete(`/profiles/${profile.id}`);

        expect(await listStoredKeys(user)).toEqual([]);
    });

    it('keeps a photo that another profile uses', async () => {
        const user = await server.createUser();
        const { id, photoKey } = await createProfile(user);
        await createWorldItem(user, (await createProfile(user)).id, { photoKeys: [photoKey] });

        await user.api.delete(`/profiles/${id}`);
        await server.waitForJobs();

        await user.api.get(`/media/${photoKey}`).expect(200);
    });

    it('keeps an upload whose record has not arrived yet', async () => {
        const user = await server.createUser();
        const key = await uploadPhoto(user);

        await user.api.delete(`/profiles/${(await createProfile(user)).id}`);

        await user.api.get(`/media/${key}`).expect(200);
    });
});

describe('the daily cleanup', () => {
    function runCleanupAfterRetention() {
        return deleteUnreferencedMedia(server.db, addDays(new Date(), 1));
    }

    it('keeps a recent upload that nothing refers to', async () => {
        const user = await server.createUser();
        const key = await uploadPhoto(user);

        await deleteExpiredData(server.dependencies);

        await user.api.get(`/media/${key}`).expect(200);
    });

    it('removes a replaced photo', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user);
        await user.api.put(`/profiles/${profile.id}`).send({ ...profile, photoKey: await uploadPhoto(user) });

        await deleteExpiredData(server.dependencies);

        expect(await listStoredKeys(user)).not.toContain(profile.photoKey);
    });

    it('removes an upload that stays unreferenced', async () => {
        const user = await server.createUser();
        const key = await uploadPhoto(user);

        await runCleanupAfterRetention();

        await user.api.get(`/media/${key}`).expect(404);
    });

    it('keeps a picture that only the approved content still uses', async () => {
        const user = await server.createUser();
        const creation = await insertApprovedCreation(user, (await createProfile(user)).id);
        await server.db.delete(pages).where(eq(pages.creationId, creation.id));

        await runCleanupAfterRetention();

        await user.api.get(`/media/${creation.pages[0].imageKey}`).expect(200);
    });

    it.each([
        ['an activity', (imageKey: string) => ({ imageKey })],
        ['a replaced activity', (imageKey: string) => ({ replacedActivity: { title: 'Park', imageKey } })],
        [
            'a choice option',
            (imageKey: string) => ({
                choiceOptions: ['Park', 'Pool'].map((title) => ({ id: randomUUID(), title, imageKey })),
            }),
        ],
    ])('keeps the picture of %s', async (_description, getContent) => {
        const user = await server.createUser();
        const key = await uploadPhoto(user);
        await createActivity(user, (await createProfile(user)).id, getContent(key));

        await runCleanupAfterRetention();

        await user.api.get(`/media/${key}`).expect(200);
    });
});

describe('a late edit that names a removed photo', () => {
    it('keeps the current photo of a profile', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user);
        const photoKey = await uploadPhoto(user);
        await user.api.put(`/profiles/${profile.id}`).send({ ...profile, photoKey });
        await deleteExpiredData(server.dependencies);

        const response = await user.api.put(`/profiles/${profile.id}`).send({ ...profile, name: 'Sammy' });

        expect(response.body).toMatchObject({ name: 'Sammy', photoKey });
    });

    it('keeps the current photos of a world item', async () => {
        const user = await server.createUser();
        const item = await createWorldItem(user, (await createProfile(user)).id);
        const photoKeys = [await uploadPhoto(user)];
        await user.api.put(`/world-items/${item.id}`).send({ ...item, photoKeys });
        await deleteExpiredData(server.dependencies);

        const response = await user.api.put(`/world-items/${item.id}`).send({ ...item, label: 'Rex' });

        expect(response.body).toMatchObject({ label: 'Rex', photoKeys });
    });
});
