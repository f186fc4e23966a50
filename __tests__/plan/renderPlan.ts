import { buildPlanDay, buildProfile, PROFILE_ID } from '@/__tests__/support/factories';
import { renderApp, type TestApp } from '@/__tests__/support/renderApp';
import { getPlanDayKey, toPlanDate } from '@/domain/plan/planDays';
import type { Activity } from '@/domain/records';

export const TODAY = toPlanDate(new Date());

/** Opens the Plan tab of a profile whose plan for today has `activities`. */
export function renderPlan(
    activities: Partial<Activity>[],
    { planDays = [], ...options }: Parameters<typeof renderApp>[0] = {},
): Promise<TestApp> {
    return renderApp({
        url: '/plan',
        profiles: [buildProfile()],
        planDays: [buildPlanDay({ activities }), ...planDays],
        ...options,
    });
}

export function getServerActivities(app: TestApp, date = TODAY): Activity[] {
    return app.server.getData().planDays[getPlanDayKey({ profileId: PROFILE_ID, date })]?.activities ?? [];
}

export function getServerTitles(app: TestApp, date = TODAY): string[] {
    return getServerActivities(app, date).map(({ title }) => title);
}
