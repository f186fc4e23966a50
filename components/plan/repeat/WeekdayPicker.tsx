import { xor } from 'es-toolkit/array';
import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getWeekday, listWeekDates } from '@/domain/plan/planDates';
import { SCHOOL_WEEKDAYS } from '@/domain/plan/planReuse';
import { useFirstWeekday } from '@/hooks/plan/useFirstWeekday';

import { WEEKDAY_MAX_FONT_SCALE } from '../calendar/DayCell';
import { useWeekRowStyle } from '../calendar/useWeekRowStyle';

interface WeekdayPickerProps {
    sourceDate: string;
    weekdays: number[];
    onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ sourceDate, weekdays, onChange }: WeekdayPickerProps): ReactElement {
    const { t } = useTranslation();
    const weekDates = listWeekDates(sourceDate, useFirstWeekday());
    const rowStyle = useWeekRowStyle();
    const presets = [
        { value: SCHOOL_WEEKDAYS, label: t('plan.repeat.schoolWeek') },
        { value: weekDates.map(getWeekday), label: t('plan.repeat.everyDay') },
        {
            value: [getWeekday(sourceDate)],
            label: t('plan.repeat.sameWeekday', { weekday: formatPlanDate(sourceDate, 'EEEE') }),
        },
    ];
    const selectedPreset = presets.find(({ value }) => xor(value, weekdays).length === 0);

    return (
        <View className="gap-2">
            <ChipGroup
                label={t('plan.repeat.weekdays')}
                options={presets}
                value={selectedPreset?.value ?? weekdays}
                onChange={onChange}
            />
            <View className="flex-row" style={rowStyle}>
                {weekDates.map((date) => {
                    const isSelected = weekdays.includes(getWeekday(date));
                    return (
                        <Touchable
                            key={date}
                            role="checkbox"
                            testID="weekday-cell"
                            aria-checked={isSelected}
                            aria-label={formatPlanDate(date, 'EEEE')}
                            onPress={() => onChange(xor(weekdays, [getWeekday(date)]))}
                            className="flex-1 px-0.5"
                        >
                            <View
                                className={cn(
                                    'items-center gap-1 rounded-2xl border py-2.5',
                                    isSelected ? 'border-accent bg-accent-soft' : 'border-border',
                                )}
                            >
                                <Text
                                    variant="caption"
                                    maxFontSizeMultiplier={WEEKDAY_MAX_FONT_SCALE}
                                    className={cn('font-medium', isSelected && 'text-accent')}
                                >
                                    {formatPlanDate(date, 'EEE')}
                                </Text>
                                <Icon
                                    icon={isSelected ? Check : Plus}
                                    color={isSelected ? 'accent' : 'muted'}
                                    size={16}
                                />
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}
