import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { moveItem } from '@/domain/ordering';
import type { Activity, ActivityContent, PlanDay } from '@/domain/records';
import { usePlanActions } from '@/hooks/plan/usePlanDays';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';

interface ActivityCommands {
    openEditor: (mode: 'edit' | 'replace') => void;
    moveActivity: (targetIndex: number) => void;
    markNotDone: () => void;
    updateActivity: (changes: Partial<ActivityContent>) => void;
    confirmDeletion: () => Promise<void>;
}

/** Returns the commands of an activity's sheet. Each one calls `closeSheet` first. */
export function useActivityCommands(
    planDay: PlanDay,
    activity: Activity,
    closeSheet: () => unknown,
): ActivityCommands {
    const { t } = useTranslation();
    const actions = usePlanActions();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();

    return {
        openEditor(mode) {
            closeSheet();
            router.navigate({ pathname: `/activities/${activity.id}`, params: { date: planDay.date, mode } });
        },
        moveActivity(targetIndex) {
            closeSheet();
            const activityIds = moveItem(planDay.activities, activity.id, targetIndex).map(({ id }) => id);
            actions.reorderActivities(planDay, activityIds).catch(showError);
        },
        markNotDone() {
            closeSheet();
            void actions.reopenActivity(planDay, activity.id);
            if (activity.chosenOptionId) void actions.chooseOption(planDay, activity.id, null);
        },
        updateActivity(changes) {
            closeSheet();
            actions
                .saveActivity(planDay, activity.id, { title: activity.title, ...changes })
                .catch(showError);
        },
        async confirmDeletion() {
            closeSheet();
            const isConfirmed = await requestConfirmation({
                title: t('plan.actions.deleteTitle', { title: activity.title }),
                message: t('plan.actions.deleteMessage'),
                confirmLabel: t('common.delete'),
                cancelLabel: t('plan.actions.keep'),
                isDestructive: true,
            });
            if (isConfirmed) await actions.deleteActivity(planDay, activity.id).catch(showError);
        },
    };
}
