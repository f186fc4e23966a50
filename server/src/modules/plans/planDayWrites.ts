import { randomUUID } from 'node:crypto';

import { eq, inArray } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import { getOnlyRow } from '../../db/database.js';
import { activities, planDays } from '../../db/schema/index.js';
import { getWritableProfile } from '../profiles/profiles.records.js';

export interface PlanDayAddress {
    profileId: string;
    date: string;
}

/** Creates the plan day if it is missing, marks it as changed and returns its id. */
export async function upsertPlanDay(
    write: AccountWrite,
    { profileId, date }: PlanDayAddress,
): Promise<string> {
    const { tx, ownerId, syncSequence } = write;
    await getWritableProfile(write, profileId);
    const rows = await tx
        .insert(planDays)
        .values({ id: randomUUID(), ownerId, profileId, date, syncSequence })
        .onConflictDoUpdate({ target: [planDays.profileId, planDays.date], set: { syncSequence } })
        .returning({ id: planDays.id });
    return getOnlyRow(rows).id;
}

export async function markPlanDayChanged(
    { tx, syncSequence }: AccountWrite,
    planDayId: string,
): Promise<void> {
    await tx.update(planDays).set({ syncSequence }).where(eq(planDays.id, planDayId));
}

/** Call before deleting a creation: the foreign key clears the links, and this makes that change sync. */
export async function markLinkedPlanDaysChanged(
    { tx, syncSequence }: AccountWrite,
    creationId: string,
): Promise<void> {
    const linkedDayIds = tx
        .select({ id: activities.planDayId })
        .from(activities)
        .where(eq(activities.creationId, creationId));
    await tx.update(planDays).set({ syncSequence }).where(inArray(planDays.id, linkedDayIds));
}
