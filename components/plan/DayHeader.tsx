import { cn } from 'heroui-native/utils';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { getDayOffset } from '@/domain/plan/planDates';
import { getPlanDayKey } from '@/domain/plan/planDays';
import type { Activity } from '@/domain/records';
import { useToday } from '@/hooks/plan/useToday';

import { DatePickerSheet } from './calendar/DatePickerSheet';
import type { DateSelectionProps } from './calendar/WeekStrip';
import { DayMenu } from './DayMenu';

/** Below this width, "Tomorrow" and "September" do not fit on one line. */
const COMPACT_WIDTH = 390;

const RELATIVE_DAY_NAMES: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
    [-1]: 'yesterday',
    0: 'today',
    1: 'tomorrow',
};

export function DayHeader({
    day,
    activities,
    onSelect,
}: DateSelectionProps & { activities: Activity[] }): ReactElement {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const relativeDayName = RELATIVE_DAY_NAMES[getDayOffset(day.date, useToday())];
    const isCompact = width / fontScale < COMPACT_WIDTH;
    const month = formatPlanDate(day.date, isCompact ? 'MMM' : 'MMMM');

    return (
        <View className="flex-row flex-wrap items-center gap-x-1 pb-1.5">
            <Text variant="display" className={cn('grow', isCompact && 'text-2xl')}>
                {relativeDayName ? t(`plan.${relativeDayName}`) : formatPlanDate(day.date, 'EEE d')}
            </Text>
            <Chip
                icon={CalendarIcon}
                label={month}
                accessibilityLabel={t('plan.calendar.open', { month })}
                onPress={() => setIsPickerOpen(true)}
            />
            {activities.length > 0 && <DayMenu key={getPlanDayKey(day)} day={day} activities={activities} />}
            <DatePickerSheet
                isOpen={isPickerOpen}
                onClose={() => setIsPickerOpen(false)}
                day={day}
                onSelect={onSelect}
            />
        </View>
    );
}
