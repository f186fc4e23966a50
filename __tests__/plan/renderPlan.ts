import { buildPlanDay, buildProfile } from '@/__tests__/support/factories';
import { renderApp, type RenderAppOptions, type TestApp } from '@/__tests__/support/renderApp';
import type { Activity } from '@/domain/records';

/** Opens the Plan tab of a profile whose plan for today has `activities`. */
export function renderPlan(
    activities: Partial<Activity>[],
    { planDays = [], ...options }: RenderAppOptions = {},
): Promise<TestApp> {
    return renderApp({
        url: '/plan',
        profiles: [buildProfile()],
        planDays: [buildPlanDay({ activities }), ...planDays],
        ...options,
    });
}
