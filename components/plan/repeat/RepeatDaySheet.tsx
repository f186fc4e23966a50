import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { PlanDayRef } from '@/domain/plan/planDays';
import type { Activity } from '@/domain/records';

import { formatDateList, useRepeatDay } from './useRepeatDay';
import { WeekCountStepper } from './WeekCountStepper';
import { WeekdayPicker } from './WeekdayPicker';

interface RepeatDaySheetProps extends SheetProps {
    day: PlanDayRef;
    activities: Activity[];
}

export function RepeatDaySheet({ isOpen, onClose, day, activities }: RepeatDaySheetProps): ReactElement {
    const { t } = useTranslation();
    const { options, updateOptions, lastDate, plannedDates, targetDates, copyDay } = useRepeatDay(
        day,
        activities,
        onClose,
    );
    // While the sheet closes after a copy, the new copies would count as planned days.
    const hasPlannedDates = isOpen && plannedDates.length > 0;

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('plan.repeat.title')}>
            <WeekdayPicker
                sourceDate={day.date}
                weekdays={options.weekdays}
                onChange={(weekdays) => updateOptions({ weekdays })}
            />
            <WeekCountStepper
                weekCount={options.weekCount}
                lastDate={lastDate}
                onChange={(weekCount) => updateOptions({ weekCount })}
            />
            {hasPlannedDates && (
                <>
                    <Banner
                        tone="warning"
                        icon={CalendarCheck}
                        title={t('plan.repeat.conflictTitle', { count: plannedDates.length })}
                        message={formatDateList(plannedDates, t)}
                    />
                    <ChipGroup
                        isLabelHidden
                        label={t('plan.repeat.conflictChoice')}
                        options={[
                            { value: false, label: t('plan.repeat.keep', { count: plannedDates.length }) },
                            { value: true, label: t('plan.repeat.replace', { count: plannedDates.length }) },
                        ]}
                        value={options.shouldReplacePlans}
                        onChange={(shouldReplacePlans) => updateOptions({ shouldReplacePlans })}
                    />
                </>
            )}
            <Button
                label={t('plan.repeat.submit', { count: targetDates.length })}
                isDisabled={targetDates.length === 0}
                onPress={copyDay}
            />
        </Sheet>
    );
}
