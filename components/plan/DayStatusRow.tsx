import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DAYS_PER_WEEK, shiftDate } from '@/domain/planDates';
import type { PlanDayRef } from '@/domain/planDays';
import { usePlanDay } from '@/hooks/usePlanDays';
import { useIsPlanDaySaved } from '@/hooks/useSavedOnPhone';

import type { DateSelectionProps } from './calendar/WeekStrip';

/** The line below the week strip: whether the day plays offline, and buttons that stand in for a swipe. */
export function DayStatusRow({ day, onSelect }: DateSelectionProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center justify-end">
            <SavedStatus day={day} />
            <IconButton
                icon={ChevronLeft}
                color="muted"
                iconSize={20}
                accessibilityLabel={t('plan.calendar.previousWeek')}
                onPress={() => onSelect(shiftDate(day.date, -DAYS_PER_WEEK))}
            />
            <IconButton
                icon={ChevronRight}
                color="muted"
                iconSize={20}
                accessibilityLabel={t('plan.calendar.nextWeek')}
                onPress={() => onSelect(shiftDate(day.date, DAYS_PER_WEEK))}
            />
        </View>
    );
}

function SavedStatus({ day }: { day: PlanDayRef }): ReactElement | null {
    const { t } = useTranslation();
    const planDay = usePlanDay(day.profileId, day.date);
    const isSaved = useIsPlanDaySaved(planDay);
    if (!planDay?.activities.length) return null;
    return (
        <View className="flex-1 flex-row items-center gap-1.5">
            <Icon
                icon={isSaved ? CircleCheck : CloudDownload}
                color={isSaved ? 'success' : 'muted'}
                size={16}
            />
            <Text variant="caption" className="shrink">
                {t(isSaved ? 'plan.saved' : 'plan.notSaved')}
            </Text>
        </View>
    );
}
