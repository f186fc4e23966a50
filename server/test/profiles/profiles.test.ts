import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createSilentWav } from '../../dev/fake-ai/minimalRenderers.js';
import { profiles } from '../../src/db/schema/index.js';
import { limits } from '../../src/limits.js';
import {
    createActivity,
    createProfile,
    createWorldItem,
    insertApprovedCreation,
    uploadMedia,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function setUpProfile(overrides = {}) {
    const user = await server.createUser();
    const profile = await createProfile(user, overrides);
    const updateProfile = (fields = {}) =>
        user.api
            .put(`/profiles/${profile.id}`)
            .send({ name: profile.name, photoKey: profile.photoKey, ...fields });
    return { user, profile, updateProfile };
}

describe('PUT /profiles/:id', () => {
    it('syncs a profile that has only a name and a photo', async () => {
        const { user, profile } = await setUpProfile();

        expect((await user.sync()).profiles).toEqual([profile]);
        expect(profile).toMatchObject({
            ownerId: user.id,
            name: 'Sam',
            pronouns: null,
            birthYear: null,
            playerSettings: { textSize: 'standard', dayVisibility: 'all', canSkipActivities: false },
        });
    });

    it('keeps the stored value of an omitted field', async () => {
        const { updateProfile } = await setUpProfile({ defaultOutfit: 'red hoodie' });

        const response = await updateProfile({ name: 'Sammy' });

        expect(response.body).toMatchObject({ name: 'Sammy', defaultOutfit: 'red hoodie' });
    });

    it.each([null, '', '   '])('clears the outfit when it is %j', async (defaultOutfit) => {
        const { updateProfile } = await setUpProfile({ defaultOutfit: 'red hoodie' });

        const response = await updateProfile({ defaultOutfit });

        expect(response.body.defaultOutfit).toBeNull();
    });

    it.each([
        ['an emoji', 'Sam 🦖', 'Sam 🦖'],
        ['40 emoji', '🦖'.repeat(40), '🦖'.repeat(40)],
        ['padding', '  Sam \n', 'Sam'],
        ['a decomposed accent', 'Zoe\u0308', 'Zoë'],
        ['a NUL character', 'Sa\0m', 'Sam'],
    ])('saves a name with %s', async (_description, name, expectedName) => {
        const { updateProfile } = await setUpProfile();

        const response = await updateProfile({ name });

        expect(response.body.name).toBe(expectedName);
    });

    it.each([
        ['name', '   '],
        ['name', 'a'.repeat(41)],
        ['photoKey', undefined],
        ['photoKey', 'file:///photos/sam.jpg'],
        ['birthYear', 1899],
        ['birthYear', 2999],
        ['defaultOutfit', 'a'.repeat(201)],
    ])('names the field when %s is %j', async (field, value) => {
        const { updateProfile } = await setUpProfile();

        const response = await updateProfile({ [field]: value });

        expect(response.status).toBe(400);
        expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
    });

    it('rejects a recording as the photo', async () => {
        const { user, updateProfile } = await setUpProfile();
        const photoKey = await uploadMedia(user, await createSilentWav(1));

        await updateProfile({ photoKey }).expect(400);
    });

    it('does not recreate a deleted profile', async () => {
        const { user, profile, updateProfile } = await setUpProfile();
        await user.api.delete(`/profiles/${profile.id}`);

        const response = await updateProfile();

        expect(response.status).toBe(410);
        expect(response.body.code).toBe('record_deleted');
    });

    describe('at the profile limit', () => {
        async function setUpFullAccount() {
            const context = await setUpProfile();
            const { ownerId, name, photoKey } = context.profile;
            const createRow = () => ({ id: randomUUID(), ownerId, name, photoKey, syncSequence: 1 });
            await server.db
                .insert(profiles)
                .values(Array.from({ length: limits.profileMaxCount - 1 }, createRow));
            return context;
        }

        it('rejects a new profile', async () => {
            const { user, profile } = await setUpFullAccount();

            const response = await user.api.put(`/profiles/${randomUUID()}`).send(profile);

            expect(response.body.code).toBe('profile_limit_exceeded');
        });

        it('accepts an edit', async () => {
            const { updateProfile } = await setUpFullAccount();

            await updateProfile({ name: 'Sammy' }).expect(200);
        });
    });
});

describe('DELETE /profiles/:id', () => {
    it('syncs a deletion for the profile and for each of its records', async () => {
        const { user, profile } = await setUpProfile();
        const worldItem = await createWorldItem(user, profile.id);
        const creation = await insertApprovedCreation(user, profile.id);
        await createActivity(user, profile.id);
        const { cursor, planDays } = await user.sync();

        await user.api.delete(`/profiles/${profile.id}`).expect(204);

        expect(new Set((await user.sync(cursor)).deletions)).toEqual(
            new Set([
                { recordType: 'profile', id: profile.id },
                { recordType: 'worldItem', id: worldItem.id },
                { recordType: 'creation', id: creation.id },
                { recordType: 'planDay', id: planDays[0].id },
            ]),
        );
    });

    it('succeeds when it is repeated', async () => {
        const { user, profile } = await setUpProfile();
        await user.api.delete(`/profiles/${profile.id}`);

        await user.api.delete(`/profiles/${profile.id}`).expect(204);
    });
});
