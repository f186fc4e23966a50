import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Seven columns must fit the narrowest phone. */
export const WEEKDAY_MAX_FONT_SCALE = 1.3;

interface DayCellProps {
    date: string;
    isSelected: boolean;
    isToday: boolean;
    isPlanned: boolean;
    onPress: () => void;
    hasWeekdayLabel?: boolean;
}

export function DayCell({
    date,
    isSelected,
    isToday,
    isPlanned,
    onPress,
    hasWeekdayLabel = false,
}: DayCellProps): ReactElement {
    const { t } = useTranslation();
    const label = formatPlanDate(date);
    const textClassName = cn(isToday && 'text-accent', isSelected && 'text-accent-foreground');
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={isPlanned ? t('plan.calendar.plannedDate', { date: label }) : label}
            onPress={onPress}
            testID="weekday-cell"
            className="w-full items-center px-px"
        >
            <View
                className={cn(
                    'min-h-12 w-full max-w-14 items-center justify-center rounded-[20px] pt-2 pb-1.5 narrow:max-w-10',
                    isToday && 'bg-accent-soft',
                    isSelected && 'bg-accent',
                )}
            >
                {hasWeekdayLabel && (
                    <Text
                        variant="caption"
                        maxFontSizeMultiplier={WEEKDAY_MAX_FONT_SCALE}
                        className={textClassName}
                    >
                        {formatPlanDate(date, 'EEE')}
                    </Text>
                )}
                <Text
                    variant={hasWeekdayLabel ? 'heading' : 'label'}
                    maxFontSizeMultiplier={WEEKDAY_MAX_FONT_SCALE}
                    className={textClassName}
                >
                    {formatPlanDate(date, 'd')}
                </Text>
                <View
                    className={cn(
                        'size-1.25 rounded-full',
                        isPlanned && (isSelected ? 'bg-accent-foreground' : 'bg-accent'),
                    )}
                />
            </View>
        </Touchable>
    );
}
