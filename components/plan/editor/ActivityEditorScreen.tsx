import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePlanDay } from '@/hooks/plan/usePlanDays';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';

import { useSelectedDate } from '../useSelectedDate';
import { ActivityEditor } from './ActivityEditor';
import type { EditorTarget } from './useActivityEditor';

export function ActivityEditorScreen(): ReactElement {
    const { activityId, mode } = useLocalSearchParams<{ activityId: string; mode?: string }>();
    const { date } = useSelectedDate();
    const profile = useSelectedProfile();
    const activity = usePlanDay(profile?.id, date)?.activities.find(({ id }) => id === activityId);
    if (!profile || (!activity && activityId !== 'new')) return <NotFoundScreen />;

    const target: EditorTarget = activity
        ? { mode: mode === 'replace' ? 'replace' : 'edit', activity }
        : { mode: 'add' };
    return <ActivityEditor key={activityId} profile={profile} date={date} target={target} />;
}
