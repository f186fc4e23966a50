import type { ReactElement } from 'react';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import type { PlanDayRef } from '@/domain/plan/planDays';
import { getPlayerDay } from '@/domain/player/playerDay';
import { usePlanActions, usePlanDay } from '@/hooks/plan/usePlanDays';
import { useActivityCompletion } from '@/hooks/player/useActivityCompletion';
import { usePlayback } from '@/hooks/player/usePlayback';

import { ActiveDay } from './ActiveDay';
import { FinishedDay } from './FinishedDay';

interface DayPlayerProps {
    dayRef: PlanDayRef;
    undoableActivityId: string | null;
}

export function DayPlayer({ dayRef, undoableActivityId }: DayPlayerProps): ReactElement {
    const { settings } = usePlayback();
    const { chooseOption } = usePlanActions();
    const { undoCompletion } = useActivityCompletion(dayRef);
    const activities = usePlanDay(dayRef.profileId, dayRef.date)?.activities ?? [];
    const day = getPlayerDay(activities, settings.dayVisibility);
    const { currentActivity } = day;

    /** Undo takes back the current activity's choice first, and then the last Done. */
    function getUndoHandler(): (() => void) | undefined {
        if (currentActivity?.chosenOptionId) return () => void chooseOption(dayRef, currentActivity.id, null);
        const activity = activities.find(({ id }) => id === undoableActivityId);
        return activity?.completedAt ? () => undoCompletion(activity.id) : undefined;
    }

    const dayProps = { day, weekday: formatPlanDate(dayRef.date, 'EEEE'), onUndo: getUndoHandler() };
    return currentActivity ? (
        <ActiveDay dayRef={dayRef} activity={currentActivity} {...dayProps} />
    ) : (
        <FinishedDay activities={activities} {...dayProps} />
    );
}
