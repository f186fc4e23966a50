import { cn } from 'heroui-native/utils';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDayOffset } from '@/domain/planDates';
import type { Activity } from '@/domain/records';
import { useToday } from '@/hooks/useToday';

import { DatePickerSheet } from './calendar/DatePickerSheet';
import type { DateSelectionProps } from './calendar/WeekStrip';
import { DayActionsSheet } from './DayActionsSheet';
import { formatPlanDate } from './formatPlanDate';
import { RepeatDaySheet } from './repeat/RepeatDaySheet';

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
    const [openSheet, setOpenSheet] = useState<'date' | 'actions' | 'repeat' | null>(null);
    const relativeDayName = RELATIVE_DAY_NAMES[getDayOffset(day.date, useToday())];
    const isCompact = width / fontScale < COMPACT_WIDTH;
    const month = formatPlanDate(day.date, isCompact ? 'MMM' : 'MMMM');
    const closeSheet = (): void => setOpenSheet(null);

    return (
        <View className="flex-row flex-wrap items-center gap-x-1">
            <Text variant="display" className={cn('grow', isCompact && 'text-2xl')}>
                {relativeDayName ? t(`plan.${relativeDayName}`) : formatPlanDate(day.date, 'EEE d')}
            </Text>
            <Chip
                icon={CalendarIcon}
                label={month}
                accessibilityLabel={t('plan.calendar.open', { month })}
                onPress={() => setOpenSheet('date')}
            />
            {activities.length > 0 && (
                <Touchable
                    aria-label={t('plan.day.options')}
                    onPress={() => setOpenSheet('actions')}
                    className="-mr-1 p-1"
                >
                    <View className="size-10 items-center justify-center rounded-full border border-border bg-surface">
                        <Icon icon={Ellipsis} />
                    </View>
                </Touchable>
            )}
            <DatePickerSheet
                isOpen={openSheet === 'date'}
                onClose={closeSheet}
                day={day}
                onSelect={onSelect}
            />
            <DayActionsSheet
                isOpen={openSheet === 'actions'}
                onClose={closeSheet}
                day={day}
                activities={activities}
                onRepeat={() => setOpenSheet('repeat')}
            />
            <RepeatDaySheet
                key={day.date}
                isOpen={openSheet === 'repeat'}
                onClose={closeSheet}
                day={day}
                activities={activities}
            />
        </View>
    );
}
