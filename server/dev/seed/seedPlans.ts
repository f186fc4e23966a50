import { randomUUID } from 'node:crypto';

import {
    addDays,
    addMinutes,
    eachDayOfInterval,
    formatISO,
    isWeekend,
    min,
    parseISO,
    subDays,
} from 'date-fns';

import type { Activity, PlanDay } from '../../src/modules/plans/plans.schemas.js';
import { buildActivityContent, type ProfileContext } from './activityContent.js';
import { fetchRecords, type ApiClient } from './apiClient.js';
import type { DemoActivity } from './demoTypes.js';

/** Six past days cover the current week, whichever weekday it starts on. */
const PAST_DAY_COUNT = 6;
const FUTURE_DAY_COUNT = 7;
const COMPLETED_TODAY_COUNT = 2;
const ACTIVITY_DURATION_MINUTES = 12;

/** The idempotency key keeps a later run from repeating a change that a developer has undone. */
async function sendIdempotentPut(client: ApiClient, path: string, body: object): Promise<void> {
    await client.sendRequest('PUT', path, body, client.deriveId(path));
}

async function completeActivities(client: ApiClient, date: string, activities: Activity[]): Promise<void> {
    for (const { id, time } of activities) {
        const plannedEnd = addMinutes(parseISO(`${date}T${time ?? '18:30'}`), ACTIVITY_DURATION_MINUTES);
        await sendIdempotentPut(client, `/activities/${id}/completion`, {
            completedAt: min([plannedEnd, new Date()]),
        });
    }
}

async function applyChangesOfPlan(
    context: ProfileContext,
    day: PlanDay,
    plan: DemoActivity[],
): Promise<void> {
    const { profileId, date } = day;
    for (const { id, title, imageKey } of day.activities) {
        const demo = plan.find((activity) => activity.title === title);
        if (demo?.isCanceledToday) {
            await sendIdempotentPut(context.client, `/activities/${id}`, {
                profileId,
                date,
                title,
                isCanceled: true,
            });
        }
        if (demo?.replacementToday) {
            const content = await buildActivityContent(context, demo.replacementToday, []);
            const body = { ...content, profileId, date, replacedActivity: { title, imageKey } };
            await sendIdempotentPut(context.client, `/activities/${id}`, body);
        }
    }
}

/** Plans each date around `now` that has no plan day yet, and gives today its progress and changes. */
export async function seedPlans(context: ProfileContext, now: Date): Promise<void> {
    const { client, profileId, profile } = context;
    const { creations, planDays } = await fetchRecords(client);
    const today = formatISO(now, { representation: 'date' });

    async function createPlanDay(date: string, plan: DemoActivity[]): Promise<PlanDay> {
        const contents = await Promise.all(
            plan.map((demo) => buildActivityContent(context, demo, creations)),
        );
        const response = await client.sendRequest(
            'POST',
            `/profiles/${profileId}/plan-days/${date}/activities`,
            {
                activities: contents.map((content) => ({ ...content, id: randomUUID() })),
                replacedActivityIds: [],
            },
        );
        const planDay = (await response.json()) as PlanDay;
        if (date < today) {
            await completeActivities(client, date, planDay.activities);
        }
        return planDay;
    }

    for (const day of eachDayOfInterval({
        start: subDays(now, PAST_DAY_COUNT),
        end: addDays(now, FUTURE_DAY_COUNT),
    })) {
        const date = formatISO(day, { representation: 'date' });
        const plan = isWeekend(day) ? profile.weekendPlan : profile.weekdayPlan;
        const storedDay = planDays.find(
            (planDay) => planDay.profileId === profileId && planDay.date === date,
        );
        const planDay = storedDay ?? (await createPlanDay(date, plan));
        if (date === today) {
            await completeActivities(client, date, planDay.activities.slice(0, COMPLETED_TODAY_COUNT));
            await applyChangesOfPlan(context, planDay, plan);
        }
    }
}
