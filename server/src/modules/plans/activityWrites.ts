import { and, count, eq, inArray, max, sql } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import { getOnlyRow } from '../../db/database.js';
import { activities, creations, deletedActivities, planDays } from '../../db/schema/index.js';
import { hasTombstone } from '../../db/tombstones.js';
import { ApiError, requireRecord } from '../../errors.js';
import { limits } from '../../limits.js';
import { attachImageUnlessDeleted } from '../media/mediaAttachment.js';
import { markPlanDayChanged } from './planDayWrites.js';
import type { ActivityContent } from './plans.schemas.js';

interface ActivityLocation {
    planDayId: string;
    isDeleted: boolean;
}

/** Finds existing and deleted activities. Skips an unknown id, and throws `not_found` for another account's. */
export async function locateActivities(
    { tx, ownerId }: AccountWrite,
    activityIds: string[],
): Promise<ActivityLocation[]> {
    const dayColumns = { planDayId: planDays.id, ownerId: planDays.ownerId };
    const existingQuery = tx
        .select({ ...dayColumns, isDeleted: sql<boolean>`false` })
        .from(activities)
        .innerJoin(planDays, eq(planDays.id, activities.planDayId))
        .where(inArray(activities.id, activityIds));
    const deletedQuery = tx
        .select({ ...dayColumns, isDeleted: sql<boolean>`true` })
        .from(deletedActivities)
        .innerJoin(planDays, eq(planDays.id, deletedActivities.planDayId))
        .where(inArray(deletedActivities.id, activityIds));

    const locations = await existingQuery.unionAll(deletedQuery);
    if (locations.some((location) => location.ownerId !== ownerId)) {
        throw new ApiError('not_found', 'The activity does not exist.');
    }
    return locations;
}

/** Returns the id of the activity's plan day, or undefined for a new activity. Throws for a deleted one. */
export async function findPlanDayId(write: AccountWrite, activityId: string): Promise<string | undefined> {
    const [location] = await locateActivities(write, [activityId]);
    if (location?.isDeleted) {
        throw new ApiError('record_deleted', 'The activity has been deleted.');
    }
    return location?.planDayId;
}

/** Writes the content and never the progress. A new activity, or one from another day, is appended. */
export async function upsertActivity(
    write: AccountWrite,
    planDayId: string,
    activityId: string,
    requestedContent: ActivityContent,
): Promise<void> {
    const storedDayId = await findPlanDayId(write, activityId);
    const content = await resolveReferences(write, planDayId, requestedContent);
    if (storedDayId === planDayId) {
        await write.tx.update(activities).set(content).where(eq(activities.id, activityId));
        return;
    }

    if (storedDayId) {
        await markPlanDayChanged(write, storedDayId);
    }
    const values = { ...content, planDayId, order: await getNextOrder(write, planDayId) };
    await write.tx
        .insert(activities)
        .values({ id: activityId, ...values })
        .onConflictDoUpdate({ target: activities.id, set: values });
}

export async function deleteActivities(
    { tx }: AccountWrite,
    planDayId: string,
    activityIds: string[],
): Promise<void> {
    const rows = await tx
        .delete(activities)
        .where(and(eq(activities.planDayId, planDayId), inArray(activities.id, activityIds)))
        .returning({ id: activities.id, planDayId: activities.planDayId });
    if (rows.length > 0) {
        await tx.insert(deletedActivities).values(rows);
    }
}

async function getNextOrder({ tx }: AccountWrite, planDayId: string): Promise<number> {
    const { activityCount, maxOrder } = getOnlyRow(
        await tx
            .select({ activityCount: count(), maxOrder: max(activities.order) })
            .from(activities)
            .where(eq(activities.planDayId, planDayId)),
    );
    if (activityCount >= limits.activityMaxCount) {
        throw new ApiError(
            'activity_limit_exceeded',
            `The limit is ${limits.activityMaxCount} activities per day.`,
        );
    }
    return (maxOrder ?? -1) + 1;
}

/** Checks the ownership of the linked creation and of every picture, and clears those that were deleted. */
async function resolveReferences(
    write: AccountWrite,
    planDayId: string,
    requestedContent: ActivityContent,
): Promise<ActivityContent> {
    const content = structuredClone(requestedContent);
    if (content.creationId) {
        content.creationId = await resolveCreationId(write, planDayId, content.creationId);
    }
    for (const record of [content, content.replacedActivity, ...(content.choiceOptions ?? [])]) {
        if (record?.imageKey) {
            record.imageKey = await attachImageUnlessDeleted(write, record.imageKey);
        }
    }
    return content;
}

/** A plan links only to creations of its own profile, so Player mode never shows another person's. */
async function resolveCreationId(
    write: AccountWrite,
    planDayId: string,
    creationId: string,
): Promise<string | null> {
    if (await hasTombstone(write, 'creation', creationId)) {
        return null;
    }
    const [creation] = await write.tx
        .select({ id: creations.id })
        .from(creations)
        .innerJoin(planDays, eq(planDays.profileId, creations.profileId))
        .where(and(eq(creations.id, creationId), eq(planDays.id, planDayId)));
    return requireRecord(creation, 'creation').id;
}
