import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { formatTime } from '@/components/format/formatTime';
import { PictureTile } from '@/components/ui/PictureTile';
import { Text } from '@/components/ui/Text';
import type { PlanDayRef } from '@/domain/plan/planDays';
import { listRecentActivities } from '@/domain/plan/planReuse';
import type { Activity } from '@/domain/records';
import { usePlanDays } from '@/hooks/plan/usePlanDays';

import { ActivityPicture } from '../ActivityPicture';

interface RecentActivitiesProps {
    day: PlanDayRef;
    hasTimes: boolean;
    onSelect: (activity: Activity) => unknown;
}

export function RecentActivities({ day, hasTimes, onSelect }: RecentActivitiesProps): ReactElement | null {
    const { t } = useTranslation();
    const planDays = usePlanDays(day.profileId);
    // Computed once, so that a sync cannot move a tile from under a finger.
    const [activities] = useState(() => listRecentActivities(planDays, day.date));
    if (activities.length === 0) return null;

    return (
        <View className="-mb-2 gap-3">
            <Text variant="title">{t('plan.editor.recent')}</Text>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                className="-mx-5"
                contentContainerClassName="gap-3.5 px-5 tablet:w-168 tablet:flex-wrap"
            >
                {activities.map((activity) => (
                    <PictureTile
                        key={activity.id}
                        label={activity.title}
                        caption={hasTimes && activity.time ? formatTime(activity.time) : undefined}
                        accessibilityLabel={t('plan.editor.useRecent', { title: activity.title })}
                        onPress={() => onSelect(activity)}
                        className="w-25 tablet:w-28.5"
                    >
                        <ActivityPicture activity={activity} className="flex-1" />
                    </PictureTile>
                ))}
            </ScrollView>
            <Text variant="title" className="pt-1">
                {t('plan.editor.somethingNew')}
            </Text>
        </View>
    );
}
