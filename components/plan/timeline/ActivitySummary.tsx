import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit/array';
import { cn } from 'heroui-native/utils';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@/components/format/formatDuration';
import { formatTime } from '@/components/format/formatTime';
import { Text } from '@/components/ui/Text';
import { toClockTime } from '@/domain/plan/clockTime';
import type { Activity, Creation } from '@/domain/records';
import { useCreation } from '@/hooks/creations/useCreations';

import { ActivityPicture } from '../ActivityPicture';
import { describeCreation } from '../describeCreation';

function describeChoice({ choiceOptions, chosenOptionId }: Activity, t: TFunction): string {
    const chosenOption = choiceOptions.find(({ id }) => id === chosenOptionId);
    return chosenOption
        ? t('plan.status.chosen', { title: chosenOption.title })
        : choiceOptions.map(({ title }) => title).join(t('plan.status.optionSeparator'));
}

function listDetails(activity: Activity, creation: Creation | null, t: TFunction): string[] {
    const { isCanceled, isSkipped, completedAt, timerSeconds } = activity;
    if (isCanceled) return [t('plan.status.canceled')];
    if (isSkipped) return [t('plan.status.skipped')];
    if (completedAt) {
        const time = formatTime(toClockTime(parseISO(completedAt)));
        return compact([t('plan.status.doneAt', { time }), describeChoice(activity, t)]);
    }
    const details = compact([
        creation && describeCreation(creation, t),
        describeChoice(activity, t),
        timerSeconds && t('plan.status.timer', { duration: formatDuration(timerSeconds, t) }),
    ]);
    return details.length > 0 || activity.replacedActivity ? details : [t('plan.status.activity')];
}

/** The picture, title and status line of an activity. */
export function ActivitySummary({
    activity,
    isNow = false,
    isSheetHeader = false,
}: {
    activity: Activity;
    isNow?: boolean;
    isSheetHeader?: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const creation = useCreation(activity.creationId);
    const { title, isCanceled, isSkipped, completedAt, replacedActivity } = activity;
    const isDone = completedAt !== null && !isSkipped && !isCanceled;
    const details = compact([isNow && t('plan.status.now'), ...listDetails(activity, creation, t)]);

    return (
        <View className={cn('flex-row items-center gap-3', isSheetHeader && 'pt-1.5')}>
            <ActivityPicture
                activity={activity}
                className={cn(
                    'size-14 rounded-2xl',
                    isSheetHeader && 'size-18 narrow:size-14',
                    isCanceled && 'opacity-40',
                )}
            />
            <View className="flex-1">
                <Text
                    variant={isSheetHeader ? 'title' : 'label'}
                    numberOfLines={2}
                    className={cn(!isSheetHeader && 'leading-5', isCanceled && 'text-muted line-through')}
                >
                    {title}
                </Text>
                {details.length > 0 && (
                    <Text
                        variant="caption"
                        numberOfLines={2}
                        className={cn(isNow && 'text-accent', isDone && 'text-success')}
                    >
                        {details.join(' · ')}
                    </Text>
                )}
                {replacedActivity && (
                    <Text variant="caption" numberOfLines={1} className="text-warning">
                        {t('plan.status.insteadOf', { title: replacedActivity.title })}
                    </Text>
                )}
            </View>
        </View>
    );
}
