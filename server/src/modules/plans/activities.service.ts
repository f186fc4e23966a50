import { eq } from 'drizzle-orm';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { activities, type ActivityRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { requireRecord } from '../../errors.js';
import { deleteActivities, findPlanDayId, locateActivities, upsertActivity } from './activityWrites.js';
import { markPlanDayChanged, upsertPlanDay } from './planDayWrites.js';
import { loadPlanDay } from './plans.records.js';
import type { PlanDay, SaveActivityRequest, SetActivityCompletionRequest } from './plans.schemas.js';

export async function saveActivity(
    { db }: Dependencies,
    actor: Actor,
    activityId: string,
    { profileId, date, ...content }: SaveActivityRequest,
): Promise<PlanDay> {
    return runAccountWrite(db, actor, async (write) => {
        const planDayId = await upsertPlanDay(write, { profileId, date });
        await upsertActivity(write, planDayId, activityId, content);
        return loadPlanDay(write.tx, planDayId);
    });
}

export async function deleteActivity(
    { db }: Dependencies,
    actor: Actor,
    activityId: string,
): Promise<PlanDay> {
    return runAccountWrite(db, actor, async (write) => {
        const [location] = await locateActivities(write, [activityId]);
        const { planDayId } = requireRecord(location, 'activity');
        await deleteActivities(write, planDayId, [activityId]);
        await markPlanDayChanged(write, planDayId);
        return loadPlanDay(write.tx, planDayId);
    });
}

/** Accepts a locked activity too, because the writing phone may not have seen the latest order. */
export async function setActivityCompletion(
    dependencies: Dependencies,
    actor: Actor,
    activityId: string,
    { completedAt, isSkipped = false }: SetActivityCompletionRequest,
): Promise<PlanDay> {
    const progress = completedAt
        ? { completedAt: new Date(completedAt), isSkipped }
        : { completedAt: null, isSkipped: false };
    return updateProgress(dependencies, actor, activityId, progress);
}

export async function setActivityChoice(
    dependencies: Dependencies,
    actor: Actor,
    activityId: string,
    chosenOptionId: string | null,
): Promise<PlanDay> {
    return updateProgress(dependencies, actor, activityId, { chosenOptionId });
}

async function updateProgress(
    { db }: Dependencies,
    actor: Actor,
    activityId: string,
    progress: Partial<Pick<ActivityRow, 'completedAt' | 'isSkipped' | 'chosenOptionId'>>,
): Promise<PlanDay> {
    return runAccountWrite(db, actor, async (write) => {
        const planDayId = requireRecord(await findPlanDayId(write, activityId), 'activity');
        await write.tx.update(activities).set(progress).where(eq(activities.id, activityId));
        await markPlanDayChanged(write, planDayId);
        return loadPlanDay(write.tx, planDayId);
    });
}
