import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DAYS_PER_WEEK, listWeekDates, shiftDate } from '@/domain/plan/planDates';
import type { PlanDayRef } from '@/domain/plan/planDays';
import { useFirstWeekday } from '@/hooks/plan/useFirstWeekday';
import { useToday } from '@/hooks/plan/useToday';

import { DayCell } from './DayCell';
import { usePlannedDates } from './usePlannedDates';
import { useWeekRowStyle } from './useWeekRowStyle';

const SWIPE_DISTANCE = 32;

export interface DateSelectionProps {
    day: PlanDayRef;
    onSelect: (date: string) => void;
}

/** The week of `day`. A swipe selects the same weekday of the next or the previous week. */
export function WeekStrip({ day, onSelect }: DateSelectionProps): ReactElement {
    const today = useToday();
    const plannedDates = usePlannedDates(day.profileId);
    const dates = listWeekDates(day.date, useFirstWeekday());
    const rowStyle = useWeekRowStyle();

    const swipeGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onEnd(({ translationX }) =>
            onSelect(shiftDate(day.date, translationX < 0 ? DAYS_PER_WEEK : -DAYS_PER_WEEK)),
        );

    return (
        <GestureDetector gesture={swipeGesture}>
            <View collapsable={false} className="flex-row" style={rowStyle}>
                {dates.map((date) => (
                    <View key={date} className="flex-1">
                        <DayCell
                            hasWeekdayLabel
                            date={date}
                            isSelected={date === day.date}
                            isToday={date === today}
                            isPlanned={plannedDates.includes(date)}
                            onPress={() => onSelect(date)}
                        />
                    </View>
                ))}
            </View>
        </GestureDetector>
    );
}
