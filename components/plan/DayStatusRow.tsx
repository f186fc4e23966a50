import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DAYS_PER_WEEK, getWeekStart, shiftDate } from '@/domain/plan/planDates';
import type { PlanDay } from '@/domain/records';
import { useIsPlanDaySaved } from '@/hooks/media/useSavedOnPhone';
import { useFirstWeekday } from '@/hooks/plan/useFirstWeekday';
import { usePlanDay } from '@/hooks/plan/usePlanDays';

import type { DateSelectionProps } from './calendar/WeekStrip';

/** The line below the week strip: whether the day plays offline, and the button alternative to a swipe. */
export function DayStatusRow({ day, onSelect }: DateSelectionProps): ReactElement {
    const { t } = useTranslation();
    const planDay = usePlanDay(day.profileId, day.date);
    const weekStart = getWeekStart(day.date, useFirstWeekday());
    return (
        <View className="flex-row items-center">
            {planDay?.activities.length ? (
                <SavedStatus planDay={planDay} />
            ) : (
                <Text variant="caption" className="flex-1">
                    {t('plan.calendar.weekOf', { date: formatPlanDate(weekStart, 'd MMMM') })}
                </Text>
            )}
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

function SavedStatus({ planDay }: { planDay: PlanDay }): ReactElement {
    const { t } = useTranslation();
    const isSaved = useIsPlanDaySaved(planDay);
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
