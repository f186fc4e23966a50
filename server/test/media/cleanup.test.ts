import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { pages } from '../../src/db/schema/index.js';
import { deleteExpiredData } from '../../src/jobs/deleteExpiredData.js';
import { deleteAbandonedMedia } from '../../src/modules/media/mediaCleanup.js';
import {
    createActivity,
    createProfile,
    createWorldItem,
    insertApprovedCreation,
    uploadPhoto,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('deleting a profile', () => {
    it('removes the files of all its records', async () => {
        const user = await server.createUser();
        const profile = await createProfile(user);
        await createWorldItem(user, profile.id);
        await insertApprovedCreation(user, profile.id, { hasNarration: true });
        await createActivity(user, profile.id, { imageKey: await uploadPhoto(user) });

        await user.api.delete(`/profiles/${profile.id}`);
        await server.waitForJobs();

        expect(await readdir(path.join(server.env.MEDIA_DIRECTORY, user.id))).toEqual([]);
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
        return deleteAbandonedMedia(server.db, addDays(new Date(), 1));
    }

    it('keeps a recent upload that nothing refers to', async () => {
        const user = await server.createUser();
        const key = await uploadPhoto(user);

        await deleteExpiredData(server.dependencies);

        await user.api.get(`/media/${key}`).expect(200);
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
