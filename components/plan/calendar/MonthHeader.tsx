import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { listWeekDates } from '@/domain/plan/planDates';

import { WEEKDAY_MAX_FONT_SCALE } from './DayCell';

/** The props that `Calendar` passes to its `customHeader`. */
interface MonthHeaderProps {
    month: { toString: (pattern: string) => string };
    addMonth: (monthCount: number) => void;
    firstDay: number;
}

export function MonthHeader({ month, addMonth, firstDay }: MonthHeaderProps): ReactElement {
    const { t } = useTranslation();
    const dateInMonth = month.toString('yyyy-MM-dd');
    return (
        <View className="gap-1 pb-1">
            <View className="flex-row items-center">
                <IconButton
                    icon={ChevronLeft}
                    accessibilityLabel={t('plan.calendar.previousMonth')}
                    onPress={() => addMonth(-1)}
                />
                <Text variant="heading" className="flex-1 text-center">
                    {formatPlanDate(dateInMonth, 'MMMM yyyy')}
                </Text>
                <IconButton
                    icon={ChevronRight}
                    accessibilityLabel={t('plan.calendar.nextMonth')}
                    onPress={() => addMonth(1)}
                />
            </View>
            <View aria-hidden className="flex-row">
                {listWeekDates(dateInMonth, firstDay).map((date) => (
                    <Text
                        key={date}
                        variant="caption"
                        maxFontSizeMultiplier={WEEKDAY_MAX_FONT_SCALE}
                        className="flex-1 text-center"
                    >
                        {formatPlanDate(date, 'EEE')}
                    </Text>
                ))}
            </View>
        </View>
    );
}
