import { eq, inArray, type SQL } from 'drizzle-orm';

import { getOnlyRow, type QueryExecutor } from '../../db/database.js';
import { activities, type ActivityRow, planDays } from '../../db/schema/index.js';
import { groupBy } from '../../groupBy.js';
import type { Activity, PlanDay } from './plans.schemas.js';

/** Loads the plan days that match `condition`, with their activities, in two queries. */
export async function loadPlanDays(executor: QueryExecutor, condition: SQL | undefined): Promise<PlanDay[]> {
    const rows = await executor.select().from(planDays).where(condition).orderBy(planDays.date);
    if (rows.length === 0) {
        return [];
    }
    const ids = rows.map((row) => row.id);
    const activityRows = await executor
        .select()
        .from(activities)
        .where(inArray(activities.planDayId, ids))
        .orderBy(activities.order);

    const activityRowsByDayId = groupBy(activityRows, (activity) => activity.planDayId);
    return rows.map(({ id, profileId, date }) => ({
        id,
        profileId,
        date,
        activities: serializeActivities(activityRowsByDayId.get(id) ?? []),
    }));
}

/** Does not check ownership, so `planDayId` must come from a row of the account. */
export async function loadPlanDay(executor: QueryExecutor, planDayId: string): Promise<PlanDay> {
    return getOnlyRow(await loadPlanDays(executor, eq(planDays.id, planDayId)));
}

function serializeActivities(rows: ActivityRow[]): Activity[] {
    const currentIndex = rows.findIndex((row) => row.completedAt === null && !row.isCanceled);

    function getState(row: ActivityRow, index: number): Activity['state'] {
        if (index === currentIndex) {
            return 'current';
        }
        const isAfterCurrent = currentIndex !== -1 && index > currentIndex;
        return isAfterCurrent && row.completedAt === null ? 'locked' : 'done';
    }

    return rows.map((row, index) => ({
        id: row.id,
        // The stored order has gaps after a deletion.
        order: index,
        title: row.title,
        creationId: row.creationId,
        imageKey: row.imageKey,
        time: row.time,
        timerSeconds: row.timerSeconds,
        state: getState(row, index),
        completedAt: row.completedAt?.toISOString() ?? null,
        isSkipped: row.isSkipped,
        isCanceled: row.isCanceled,
        replacedActivity: row.replacedActivity,
        choiceOptions: row.choiceOptions,
        // One device can choose an option while another removes it.
        chosenOptionId: row.choiceOptions.find((option) => option.id === row.chosenOptionId)?.id ?? null,
    }));
}
