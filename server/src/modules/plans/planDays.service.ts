import { eq } from 'drizzle-orm';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { activities } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteActivities, locateActivities, upsertActivity } from './activityWrites.js';
import { type PlanDayAddress, upsertPlanDay } from './planDayWrites.js';
import { loadPlanDay } from './plans.records.js';
import type { AddActivitiesRequest, PlanDay } from './plans.schemas.js';

/** Ignores ids that are not in the day, and keeps unlisted activities at the end in their stored order. */
export async function reorderActivities(
    { db }: Dependencies,
    actor: Actor,
    address: PlanDayAddress,
    activityIds: string[],
): Promise<PlanDay> {
    return runAccountWrite(db, actor, async (write) => {
        const planDayId = await upsertPlanDay(write, address);
        await locateActivities(write, activityIds);

        const storedIds = (await loadPlanDay(write.tx, planDayId)).activities.map((activity) => activity.id);
        const orderedIds = new Set([...activityIds.filter((id) => storedIds.includes(id)), ...storedIds]);
        for (const [order, id] of [...orderedIds].entries()) {
            await write.tx.update(activities).set({ order }).where(eq(activities.id, id));
        }
        return loadPlanDay(write.tx, planDayId);
    });
}

export async function resetPlanDay(
    { db }: Dependencies,
    actor: Actor,
    address: PlanDayAddress,
): Promise<PlanDay> {
    return runAccountWrite(db, actor, async (write) => {
        const planDayId = await upsertPlanDay(write, address);
        await write.tx
            .update(activities)
            .set({ completedAt: null, isSkipped: false, chosenOptionId: null })
            .where(eq(activities.planDayId, planDayId));
        return loadPlanDay(write.tx, planDayId);
    });
}

export async function addActivities(
    { db }: Dependencies,
    actor: Actor,
    address: PlanDayAddress,
    request: AddActivitiesRequest,
): Promise<PlanDay> {
    return runAccountWrite(db, actor, async (write) => {
        const planDayId = await upsertPlanDay(write, address);
        await locateActivities(write, request.replacedActivityIds);

        await deleteActivities(write, planDayId, request.replacedActivityIds);
        for (const { id, ...content } of request.activities) {
            await upsertActivity(write, planDayId, id, content);
        }
        return loadPlanDay(write.tx, planDayId);
    });
}
