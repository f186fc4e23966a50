import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { limits } from '../../src/limits.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpPlan } from './setUpPlan.js';

const server = await setUpTestServer();

describe('PUT /profiles/:id/plan-days/:date/order', () => {
    it('syncs the new order with exactly one current activity', async () => {
        const plan = await setUpPlan(server);

        await plan.user.api.put(`${plan.dayPath}/order`).send({ activityIds: plan.ids.toReversed() });

        expect(await plan.syncField('title')).toEqual(['Park', 'School', 'Breakfast']);
        expect(await plan.syncField('state')).toEqual(['current', 'locked', 'locked']);
    });

    it('keeps unlisted activities at the end', async () => {
        const plan = await setUpPlan(server);

        await plan.user.api.put(`${plan.dayPath}/order`).send({ activityIds: [plan.ids[2]] });

        expect(await plan.syncField('title')).toEqual(['Park', 'Breakfast', 'School']);
    });

    it('ignores an activity that another device deleted', async () => {
        const plan = await setUpPlan(server);
        await plan.user.api.delete(`/activities/${plan.ids[1]}`);

        await plan.user.api.put(`${plan.dayPath}/order`).send({ activityIds: plan.ids.toReversed() });

        expect(await plan.syncField('title')).toEqual(['Park', 'Breakfast']);
    });
});

describe('POST /profiles/:id/plan-days/:date/reset', () => {
    it('clears all progress', async () => {
        const plan = await setUpPlan(server);
        const { planDays } = await plan.user.sync();
        await plan.completeActivity(plan.ids[0]);
        await plan.completeActivity(plan.ids[1], { isSkipped: true });

        const response = await plan.user.api.post(`${plan.dayPath}/reset`);

        expect(response.body).toEqual(planDays[0]);
    });
});

describe('POST /profiles/:id/plan-days/:date/activities', () => {
    it('replaces only the listed activities', async () => {
        const plan = await setUpPlan(server);

        await plan.user.api.post(`${plan.dayPath}/activities`).send({
            activities: ['Dinner', 'Bath'].map((title) => ({ id: randomUUID(), title })),
            replacedActivityIds: plan.ids.slice(0, 2),
        });

        expect(await plan.syncField('title')).toEqual(['Park', 'Dinner', 'Bath']);
    });

    it('changes nothing when the day would exceed the limit', async () => {
        const plan = await setUpPlan(server);

        const response = await plan.user.api.post(`${plan.dayPath}/activities`).send({
            activities: Array.from({ length: limits.activityMaxCount - 1 }, () => ({
                id: randomUUID(),
                title: 'Read',
            })),
            replacedActivityIds: [plan.ids[0]],
        });

        expect(response.body.code).toBe('activity_limit_exceeded');
        expect(await plan.syncField('title')).toEqual([]);
    });
});
