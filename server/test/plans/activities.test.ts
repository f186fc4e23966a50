import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createProfile, createWorldItem, insertApprovedCreation } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpPlan } from './setUpPlan.js';

const server = await setUpTestServer();

function createChoiceOptions() {
    return ['Swings', 'Slide'].map((title) => ({ id: randomUUID(), title, imageKey: null }));
}

describe('PUT /activities/:id', () => {
    it('appends a new activity as locked', async () => {
        const plan = await setUpPlan(server);

        await plan.saveActivity(randomUUID(), { time: '06:00' });

        expect(await plan.syncField('state')).toEqual(['current', 'locked', 'locked', 'locked']);
    });

    it('keeps the position and the progress of an edited activity', async () => {
        const plan = await setUpPlan(server);
        await plan.completeActivity(plan.ids[0]);

        const response = await plan.saveActivity(plan.ids[0], { title: 'Pancakes', completedAt: null });

        expect(response.body.activities[0]).toMatchObject({ title: 'Pancakes', state: 'done' });
    });

    it('syncs both days when the date changes', async () => {
        const plan = await setUpPlan(server);

        await plan.saveActivity(plan.ids[0], { title: 'Breakfast', date: '2027-03-02' });

        expect(await plan.syncField('title')).toEqual(['School', 'Park', 'Breakfast']);
    });

    it.each([
        [0, ['done', 'current', 'locked']],
        [1, ['current', 'locked', 'locked']],
    ])('derives the states when the activity at index %i is canceled', async (index, expectedStates) => {
        const plan = await setUpPlan(server);

        await plan.saveActivity(plan.ids[index], { isCanceled: true });

        expect(await plan.syncField('state')).toEqual(expectedStates);
    });

    it.each([
        ['title', ' '],
        ['date', '2027-02-30'],
        ['date', '0000-01-01'],
        ['time', '24:00'],
        ['timerSeconds', 0],
        ['choiceOptions', createChoiceOptions().slice(1)],
    ])('rejects an invalid %s', async (field, value) => {
        const plan = await setUpPlan(server);

        const response = await plan.saveActivity(plan.ids[0], { [field]: value });

        expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
    });

    it("rejects a link to another profile's creation", async () => {
        const plan = await setUpPlan(server);
        const creation = await insertApprovedCreation(plan.user, (await createProfile(plan.user)).id);

        await plan.saveActivity(plan.ids[0], { creationId: creation.id }).expect(404);
    });

    it('saves an edit without its link when another device deleted the creation', async () => {
        const plan = await setUpPlan(server);
        const creation = await insertApprovedCreation(plan.user, plan.profile.id);
        await plan.user.api.delete(`/creations/${creation.id}`);

        const response = await plan.saveActivity(plan.ids[0], {
            title: 'Park story',
            creationId: creation.id,
        });

        expect(response.body.activities[0]).toMatchObject({ title: 'Park story', creationId: null });
    });

    it('saves an edit without its picture when another device deleted that picture', async () => {
        const plan = await setUpPlan(server);
        const item = await createWorldItem(plan.user, plan.profile.id);
        await plan.user.api.delete(`/world-items/${item.id}`);

        const response = await plan.saveActivity(plan.ids[0], {
            title: 'Walk Max',
            imageKey: item.photoKeys[0],
        });

        expect(response.body.activities[0]).toMatchObject({ title: 'Walk Max', imageKey: null });
    });

    it('does not recreate a deleted activity', async () => {
        const plan = await setUpPlan(server);
        await plan.user.api.delete(`/activities/${plan.ids[0]}`);

        await plan.saveActivity(plan.ids[0]).expect(410);
    });
});

describe('DELETE /activities/:id', () => {
    it('makes the next activity current', async () => {
        const plan = await setUpPlan(server);

        await plan.user.api.delete(`/activities/${plan.ids[0]}`);

        expect(await plan.syncField('state')).toEqual(['current', 'locked']);
    });

    it('returns the same plan day when it is repeated', async () => {
        const plan = await setUpPlan(server);
        const { body } = await plan.user.api.delete(`/activities/${plan.ids[0]}`);

        await plan.user.api.delete(`/activities/${plan.ids[0]}`).expect(200, body);
    });
});

describe('PUT /activities/:id/completion', () => {
    it('unlocks only the next activity', async () => {
        const plan = await setUpPlan(server);

        await plan.completeActivity(plan.ids[0]);

        expect(await plan.syncField('state')).toEqual(['done', 'current', 'locked']);
    });

    it('finishes a day whose last activity is canceled', async () => {
        const plan = await setUpPlan(server);
        await plan.saveActivity(plan.ids[2], { isCanceled: true });
        await plan.completeActivity(plan.ids[0]);

        await plan.completeActivity(plan.ids[1]);

        expect(await plan.syncField('state')).toEqual(['done', 'done', 'done']);
    });

    it('records a skipped activity as done', async () => {
        const plan = await setUpPlan(server);

        const response = await plan.completeActivity(plan.ids[0], { isSkipped: true });

        expect(response.body.activities[0]).toMatchObject({ state: 'done', isSkipped: true });
    });

    it('undoes a skip when completedAt is null', async () => {
        const plan = await setUpPlan(server);
        await plan.completeActivity(plan.ids[0], { isSkipped: true });

        const response = await plan.completeActivity(plan.ids[0], { completedAt: null });

        expect(response.body.activities[0]).toMatchObject({ state: 'current', isSkipped: false });
    });
});

describe('PUT /activities/:id/choice', () => {
    async function setUpChoice() {
        const plan = await setUpPlan(server);
        const choiceOptions = createChoiceOptions();
        const chosenOptionId = choiceOptions[1].id;
        await plan.saveActivity(plan.ids[0], { choiceOptions });
        await plan.user.api.put(`/activities/${plan.ids[0]}/choice`).send({ chosenOptionId });
        return { plan, chosenOptionId };
    }

    it('syncs the chosen option', async () => {
        const { plan, chosenOptionId } = await setUpChoice();

        expect(await plan.syncField('chosenOptionId')).toEqual([chosenOptionId, null, null]);
    });

    it('clears the choice when its option is removed', async () => {
        const { plan } = await setUpChoice();

        await plan.saveActivity(plan.ids[0], { choiceOptions: createChoiceOptions() });

        expect(await plan.syncField('chosenOptionId')).toEqual([null, null, null]);
    });
});
