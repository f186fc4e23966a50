import { useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

import { ReorderableList } from '@/components/ui/ReorderableList';
import type { Activity, PlanDay } from '@/domain/records';
import { usePlanActions } from '@/hooks/plan/usePlanDays';
import { useToday } from '@/hooks/plan/useToday';
import { useShowError } from '@/hooks/ui/useErrorMessage';

import { ActivityActionsSheet } from './ActivityActionsSheet';
import { ActivityRow } from './ActivityRow';

interface TimelineProps {
    planDay: PlanDay;
    scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export function Timeline({ planDay, scrollViewRef }: TimelineProps): ReactElement {
    const { reorderActivities } = usePlanActions();
    const showError = useShowError();
    const isToday = useToday() === planDay.date;
    // The id outlives `isOpen`, so that the sheet keeps its content while it closes.
    const [selection, setSelection] = useState({ activityId: '', isOpen: false });
    const selectedActivity = planDay.activities.find(({ id }) => id === selection.activityId);
    const hasTimeColumn = planDay.activities.some(({ time }) => time !== null);

    function saveOrder(activities: Activity[]): void {
        const activityIds = activities.map(({ id }) => id);
        reorderActivities(planDay, activityIds).catch(showError);
    }

    return (
        <>
            <ReorderableList
                items={planDay.activities}
                scrollViewRef={scrollViewRef}
                onReorder={saveOrder}
                renderItem={({ item }) => (
                    <ActivityRow
                        activity={item}
                        isNow={isToday && item.state === 'current'}
                        hasTimeColumn={hasTimeColumn}
                        onPress={() => setSelection({ activityId: item.id, isOpen: true })}
                    />
                )}
            />
            {selectedActivity && (
                <ActivityActionsSheet
                    isOpen={selection.isOpen}
                    onClose={() => setSelection({ ...selection, isOpen: false })}
                    planDay={planDay}
                    activity={selectedActivity}
                />
            )}
        </>
    );
}
