import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import { summarizePlan } from '@/domain/plan/planSummary';
import type { Profile } from '@/domain/records';
import { usePlanDay } from '@/hooks/plan/usePlanDays';
import { useToday } from '@/hooks/plan/useToday';

import { EmptyDay, FinishedDay, UnfinishedDay } from './TodayPlanStates';

export function TodayPlanCard({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const day = { profileId: profile.id, date: useToday() };
    const planDay = usePlanDay(day.profileId, day.date);
    const { totalCount, completedCount, currentActivity, nextActivity } = summarizePlan(
        planDay?.activities ?? [],
    );
    const hasStarted = completedCount > 0;
    const progress = t('plan.card.progress', { completedCount, totalCount });

    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="title" className="shrink">
                    {t('plan.card.title', { name: profile.name })}
                </Text>
                {totalCount > 0 && (
                    <Text variant="secondary">
                        {hasStarted ? progress : t('plan.card.activityCount', { count: totalCount })}
                    </Text>
                )}
            </View>
            {totalCount === 0 ? (
                <EmptyDay />
            ) : (
                <SegmentedProgress
                    totalCount={totalCount}
                    completedCount={completedCount}
                    accessibilityLabel={progress}
                />
            )}
            {currentActivity && (
                <UnfinishedDay
                    day={day}
                    currentActivity={currentActivity}
                    nextActivity={nextActivity}
                    hasStarted={hasStarted}
                />
            )}
            {!currentActivity && hasStarted && <FinishedDay day={day} />}
        </Card>
    );
}
