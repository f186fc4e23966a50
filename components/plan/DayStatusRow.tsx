import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { PlanDay } from '@/domain/records';
import { useIsPlanDaySaved } from '@/hooks/media/useSavedOnPhone';

import { DayMenu } from './DayMenu';

/** The line above the timeline: whether the day plays offline, and its options. */
export function DayStatusRow({ planDay }: { planDay: PlanDay }): ReactElement {
    const { t } = useTranslation();
    const { profileId, date, activities } = planDay;
    const isSaved = useIsPlanDaySaved(planDay);
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="max-w-full flex-row items-center gap-1.5">
                <Icon
                    icon={isSaved ? CircleCheck : CloudDownload}
                    color={isSaved ? 'success' : 'muted'}
                    size={16}
                />
                <Text variant="caption" className="shrink">
                    {t(isSaved ? 'plan.saved' : 'plan.notSaved')}
                </Text>
            </View>
            <DayMenu day={{ profileId, date }} activities={activities} />
        </View>
    );
}
