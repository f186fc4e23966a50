import type { Activity } from '../../src/modules/plans/plans.schemas.js';
import { createActivity, createProfile, PLAN_DATE } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';

/** Creates a user whose plan day has the activities Breakfast, School and Park. */
export async function setUpPlan(server: TestServer) {
    const user = await server.createUser();
    const profile = await createProfile(user);
    const ids: string[] = [];
    for (const title of ['Breakfast', 'School', 'Park']) {
        ids.push((await createActivity(user, profile.id, { title })).id);
    }
    const { cursor } = await user.sync();

    return {
        user,
        profile,
        ids,
        dayPath: `/profiles/${profile.id}/plan-days/${PLAN_DATE}`,
        saveActivity: (id: string, fields = {}) =>
            user.api
                .put(`/activities/${id}`)
                .send({ profileId: profile.id, date: PLAN_DATE, title: 'Edited', ...fields }),
        completeActivity: (id: string, fields = {}) =>
            user.api
                .put(`/activities/${id}/completion`)
                .send({ completedAt: new Date().toISOString(), ...fields }),
        /** Returns one field of each activity, as another device receives it in its next sync. */
        async syncField<Field extends keyof Activity>(field: Field) {
            const { planDays } = await user.sync(cursor);
            return planDays.flatMap((planDay) => planDay.activities).map((activity) => activity[field]);
        },
    };
}
