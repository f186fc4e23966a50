import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime } from '@/components/format/formatTime';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shiftDate } from '@/domain/plan/planDates';
import type { PlanDayRef } from '@/domain/plan/planDays';
import { summarizePlan } from '@/domain/plan/planSummary';
import type { Activity } from '@/domain/records';
import { usePlanDay } from '@/hooks/plan/usePlanDays';
import { useStartPlayerMode } from '@/hooks/player/usePlayerMode';

import { ActivityPicture } from './ActivityPicture';

/** In a wide window, the button is beside the headline. */
const STATE_CLASS_NAME = 'gap-3 sm:flex-row sm:items-center';

export function EmptyDay(): ReactElement {
    const { t } = useTranslation();
    return (
        <View className={STATE_CLASS_NAME}>
            <Headline
                picture={<IconTile icon={CalendarDays} size="large" />}
                title={t('plan.empty.title')}
                message={t('plan.card.emptyMessage')}
            />
            <Button
                variant="secondary"
                icon={Plus}
                label={t('plan.card.planToday')}
                onPress={() => router.navigate('/plan')}
            />
        </View>
    );
}

interface UnfinishedDayProps {
    day: PlanDayRef;
    currentActivity: Activity;
    nextActivity: Activity | undefined;
    hasStarted: boolean;
}

export function UnfinishedDay({
    day,
    currentActivity,
    nextActivity,
    hasStarted,
}: UnfinishedDayProps): ReactElement {
    const { t } = useTranslation();
    const startPlayerMode = useStartPlayerMode();
    const { title, time } = currentActivity;
    const badgeParts = compact([
        t(hasStarted ? 'plan.status.now' : 'plan.card.first'),
        time && formatTime(time),
    ]);
    return (
        <View className={STATE_CLASS_NAME}>
            <Touchable onPress={() => router.navigate('/plan')} className="sm:flex-1 sm:flex-row">
                <Headline
                    picture={
                        <ActivityPicture activity={currentActivity} className="size-23 rounded-[20px]" />
                    }
                    badge={<Badge tone="accent" label={badgeParts.join(' · ')} />}
                    title={title}
                    message={
                        nextActivity
                            ? t('plan.card.next', { title: nextActivity.title })
                            : t('plan.card.last')
                    }
                />
            </Touchable>
            <Button
                icon={Play}
                label={t(hasStarted ? 'plan.card.continue' : 'plan.card.start')}
                onPress={() => startPlayerMode({ kind: 'plan', ...day })}
            />
        </View>
    );
}

export function FinishedDay({ day }: { day: PlanDayRef }): ReactElement {
    const { t } = useTranslation();
    const tomorrow = shiftDate(day.date, 1);
    const { currentActivity: firstActivity } = summarizePlan(
        usePlanDay(day.profileId, tomorrow)?.activities ?? [],
    );
    return (
        <View className={STATE_CLASS_NAME}>
            <Headline
                picture={<IconTile icon={Check} tone="success" size="large" />}
                title={t('plan.card.finishedTitle')}
                message={
                    firstActivity
                        ? t('plan.card.tomorrowFirst', { title: firstActivity.title })
                        : t('plan.card.tomorrowEmpty')
                }
            />
            <Button
                variant="secondary"
                label={t(firstActivity ? 'plan.card.seeTomorrow' : 'plan.card.planTomorrow')}
                onPress={() => router.navigate({ pathname: '/plan', params: { date: tomorrow } })}
            />
        </View>
    );
}

interface HeadlineProps {
    picture: ReactNode;
    badge?: ReactNode;
    title: string;
    message: string;
}

function Headline({ picture, badge, title, message }: HeadlineProps): ReactElement {
    return (
        <View className="flex-row items-center gap-3.5 sm:flex-1">
            {picture}
            <View className="flex-1 gap-0.5">
                {badge}
                <Text variant="heading" numberOfLines={2}>
                    {title}
                </Text>
                <Text variant="secondary" numberOfLines={2}>
                    {message}
                </Text>
            </View>
        </View>
    );
}
