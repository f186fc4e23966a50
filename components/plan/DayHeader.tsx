import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DAYS_PER_WEEK, getDayOffset, shiftDate } from '@/domain/plan/planDates';
import { useToday } from '@/hooks/plan/useToday';

import type { DateSelectionProps } from './calendar/WeekStrip';

const RELATIVE_DAY_NAMES: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
    [-1]: 'yesterday',
    0: 'today',
    1: 'tomorrow',
};

interface DayHeaderProps extends DateSelectionProps {
    onOpenDatePicker: () => void;
}

export function DayHeader({ day: { date }, onSelect, onOpenDatePicker }: DayHeaderProps): ReactElement {
    const { t } = useTranslation();
    const relativeDayName = RELATIVE_DAY_NAMES[getDayOffset(date, useToday())];
    const month = formatPlanDate(date, 'MMMM yyyy');

    return (
        <View className="flex-row flex-wrap items-center justify-between gap-1 pt-1 pb-2.5">
            <View>
                <Text variant="secondary">{month}</Text>
                <Text variant="display">
                    {relativeDayName ? t(`plan.${relativeDayName}`) : formatPlanDate(date, 'EEE d')}
                </Text>
            </View>
            <View className="flex-row rounded-full border border-border bg-surface">
                <IconButton
                    icon={ChevronLeft}
                    iconSize={20}
                    accessibilityLabel={t('plan.calendar.previousWeek')}
                    onPress={() => onSelect(shiftDate(date, -DAYS_PER_WEEK))}
                />
                <IconButton
                    icon={CalendarIcon}
                    iconSize={20}
                    accessibilityLabel={t('plan.calendar.open', { month })}
                    onPress={onOpenDatePicker}
                />
                <IconButton
                    icon={ChevronRight}
                    iconSize={20}
                    accessibilityLabel={t('plan.calendar.nextWeek')}
                    onPress={() => onSelect(shiftDate(date, DAYS_PER_WEEK))}
                />
            </View>
        </View>
    );
}
