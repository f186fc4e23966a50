import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useFirstWeekday } from '@/hooks/plan/useFirstWeekday';
import { useToday } from '@/hooks/plan/useToday';

import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';
import { usePlannedDates } from './usePlannedDates';
import { useWeekRowStyle } from './useWeekRowStyle';
import type { DateSelectionProps } from './WeekStrip';

/** `Calendar` reads its theme once, so the colors come from our own header and cells, which follow dark mode. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

export function DatePickerSheet({
    isOpen,
    onClose,
    day,
    onSelect,
}: SheetProps & DateSelectionProps): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const firstWeekday = useFirstWeekday();
    const rowStyle = useWeekRowStyle();
    const plannedMarks = Object.fromEntries(
        usePlannedDates(day.profileId).map((date) => [date, { marked: true }]),
    );

    function handleSelect(date: string): void {
        onSelect(date);
        onClose();
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('plan.calendar.title')}>
            <Calendar
                hideExtraDays
                current={day.date}
                firstDay={firstWeekday}
                markedDates={{ ...plannedMarks, [day.date]: { ...plannedMarks[day.date], selected: true } }}
                onDayPress={({ dateString }) => handleSelect(dateString)}
                customHeader={MonthHeader}
                dayComponent={CalendarDay}
                theme={CALENDAR_THEME}
                style={[styles.calendar, rowStyle]}
            />
            <Button
                variant="secondary"
                label={t('plan.calendar.goToToday')}
                onPress={() => handleSelect(today)}
            />
        </Sheet>
    );
}

interface CalendarDayProps {
    date?: DateData;
    state?: string;
    marking?: { selected?: boolean; marked?: boolean };
    onPress?: (date: DateData) => void;
}

function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactElement | null {
    if (!date) return null;
    return (
        <DayCell
            date={date.dateString}
            isSelected={marking?.selected ?? false}
            isToday={state === 'today'}
            isPlanned={marking?.marked ?? false}
            onPress={() => onPress?.(date)}
        />
    );
}

// The height of six weeks keeps the month buttons in one position from month to month.
const styles = StyleSheet.create({ calendar: { minHeight: 376, paddingLeft: 0, paddingRight: 0 } });
