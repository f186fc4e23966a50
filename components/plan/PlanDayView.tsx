import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SceneFan } from '@/components/feedback/SceneFan';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { ScreenColumn, ScreenScrollView } from '@/components/ui/Screen';
import { getPlanDayKey } from '@/domain/planDays';
import type { Profile } from '@/domain/records';
import { usePlanDay } from '@/hooks/usePlanDays';
import { useStartPlayerMode } from '@/hooks/usePlayerMode';

import { WeekStrip } from './calendar/WeekStrip';
import { DayHeader } from './DayHeader';
import { DayStatusRow } from './DayStatusRow';
import { Timeline } from './timeline/Timeline';
import { useSelectedDate } from './useSelectedDate';

export function PlanDayView({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const { date, selectDate } = useSelectedDate();
    const planDay = usePlanDay(profile.id, date);
    const startPlayerMode = useStartPlayerMode();
    const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
    const day = { profileId: profile.id, date };
    const hasActivities = planDay !== null && planDay.activities.length > 0;
    const openNewActivity = (): void => router.navigate({ pathname: '/activities/new', params: { date } });

    return (
        <>
            <ScreenScrollView
                ref={scrollViewRef}
                refreshControl={<SyncRefreshControl />}
                className="gap-0 pt-0"
            >
                <View className="gap-1.5">
                    <DayHeader day={day} activities={planDay?.activities ?? []} onSelect={selectDate} />
                    <WeekStrip day={day} onSelect={selectDate} />
                </View>
                <DayStatusRow day={day} onSelect={selectDate} />
                {hasActivities ? (
                    <Timeline key={getPlanDayKey(day)} planDay={planDay} scrollViewRef={scrollViewRef} />
                ) : (
                    <EmptyState
                        className="grow pb-8"
                        picture={<SceneFan scenes={['teeth', 'park', 'school']} />}
                        title={t('plan.empty.title')}
                        message={t('plan.empty.message', { name: profile.name })}
                    />
                )}
            </ScreenScrollView>
            {hasActivities ? (
                <ScreenColumn className="flex-row gap-3 py-3">
                    <Button
                        variant="secondary"
                        icon={Plus}
                        label={t('common.add')}
                        accessibilityLabel={t('plan.addActivity')}
                        onPress={openNewActivity}
                    />
                    <Button
                        icon={Play}
                        label={t('plan.start')}
                        onPress={() => startPlayerMode({ kind: 'plan', ...day })}
                        className="flex-1"
                    />
                </ScreenColumn>
            ) : (
                <ScreenColumn className="py-3">
                    <Button icon={Plus} label={t('plan.addActivity')} onPress={openNewActivity} />
                </ScreenColumn>
            )}
        </>
    );
}
