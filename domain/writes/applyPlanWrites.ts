import type { AccountData } from '@/domain/accountData';
import { reorderItems } from '@/domain/ordering';
import { deriveActivityStates, getPlanDayKey } from '@/domain/plan/planDays';
import type { Activity, ActivityContent, PlanDay } from '@/domain/records';
import type { Write } from '@/domain/writes/writeSchema';

type PlanWrite = Extract<Write, { date: string }>;

const NO_PROGRESS = { completedAt: null, isSkipped: false, chosenOptionId: null };

function updateActivity(activities: Activity[], activityId: string, changes: Partial<Activity>): Activity[] {
    return activities.map((activity) =>
        activity.id === activityId ? { ...activity, ...changes } : activity,
    );
}

function upsertActivity(activities: Activity[], content: ActivityContent & { id: string }): Activity[] {
    if (activities.some(({ id }) => id === content.id)) {
        return updateActivity(activities, content.id, content);
    }
    const activity: Activity = {
        order: activities.length,
        state: 'locked',
        creationId: null,
        imageKey: null,
        time: null,
        timerSeconds: null,
        isCanceled: false,
        replacedActivity: null,
        choiceOptions: [],
        ...NO_PROGRESS,
        ...content,
    };
    return [...activities, activity];
}

function applyToActivities(activities: Activity[], write: PlanWrite): Activity[] {
    switch (write.type) {
        case 'saveActivity':
            return upsertActivity(activities, { ...write.content, id: write.activityId });
        case 'deleteActivity':
            return activities.filter(({ id }) => id !== write.activityId);
        case 'setActivityCompletion':
            return updateActivity(activities, write.activityId, { isSkipped: false, ...write.body });
        case 'setActivityChoice':
            return updateActivity(activities, write.activityId, write.body);
        case 'reorderActivities':
            return reorderItems(activities, write.body.activityIds);
        case 'resetPlanDay':
            return activities.map((activity) => ({ ...activity, ...NO_PROGRESS }));
        case 'addActivities': {
            const keptActivities = activities.filter(
                ({ id }) => !write.body.replacedActivityIds.includes(id),
            );
            return write.body.activities.reduce(upsertActivity, keptActivities);
        }
    }
}

function clearRemovedChoice(activity: Activity): Activity {
    const isOffered = activity.choiceOptions.some(({ id }) => id === activity.chosenOptionId);
    return isOffered ? activity : { ...activity, chosenOptionId: null };
}

export function applyPlanWrite(data: AccountData, write: PlanWrite): AccountData {
    const key = getPlanDayKey(write);
    const planDay: PlanDay = data.planDays[key] ?? {
        id: key,
        profileId: write.profileId,
        date: write.date,
        activities: [],
    };
    const activities = deriveActivityStates(
        applyToActivities(planDay.activities, write).map(clearRemovedChoice),
    );
    return { ...data, planDays: { ...data.planDays, [key]: { ...planDay, activities } } };
}
