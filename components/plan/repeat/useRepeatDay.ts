import { difference } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import type { PlanDayRef } from '@/domain/plan/planDays';
import {
    getReusableContent,
    listRepeatDates,
    SCHOOL_WEEKDAYS,
    type RepeatRule,
} from '@/domain/plan/planReuse';
import type { Activity } from '@/domain/records';
import { usePlanActions, usePlanDays } from '@/hooks/plan/usePlanDays';
import { useToday } from '@/hooks/plan/useToday';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/native/showToast';

const NAMED_DATE_MAX_COUNT = 5;

interface RepeatOptions extends RepeatRule {
    shouldReplacePlans: boolean;
}

interface RepeatDayState {
    options: RepeatOptions;
    updateOptions: (changes: Partial<RepeatOptions>) => void;
    lastDate: string | undefined;
    /** The chosen dates that already have activities. */
    plannedDates: string[];
    /** The dates that `copyDay` writes to. */
    targetDates: string[];
    copyDay: () => Promise<void>;
}

export function formatDateList(dates: string[], t: TFunction): string {
    const namedDates = dates
        .slice(0, NAMED_DATE_MAX_COUNT)
        .map((date) => formatPlanDate(date, 'd MMM'))
        .join(', ');
    const count = dates.length - NAMED_DATE_MAX_COUNT;
    return count > 0 ? t('plan.repeat.moreDates', { dates: namedDates, count }) : namedDates;
}

export function useRepeatDay(
    { profileId, date: sourceDate }: PlanDayRef,
    activities: Activity[],
    closeSheet: () => unknown,
): RepeatDayState {
    const { t } = useTranslation();
    const planDays = usePlanDays(profileId);
    const { copyActivities } = usePlanActions();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();
    const [options, setOptions] = useState({
        weekdays: SCHOOL_WEEKDAYS,
        weekCount: 1,
        shouldReplacePlans: false,
    });

    function listActivityIds(date: string): string[] {
        return planDays.find((planDay) => planDay.date === date)?.activities.map(({ id }) => id) ?? [];
    }

    const dates = listRepeatDates(sourceDate, useToday(), options);
    const plannedDates = dates.filter((date) => listActivityIds(date).length > 0);
    const targetDates = options.shouldReplacePlans ? dates : difference(dates, plannedDates);

    function confirmReplacement(): Promise<boolean> {
        return requestConfirmation({
            title: t('plan.repeat.replaceTitle', { count: plannedDates.length }),
            message: t('plan.repeat.replaceMessage', { dates: formatDateList(plannedDates, t) }),
            confirmLabel: t('plan.actions.replace'),
            isDestructive: true,
        });
    }

    async function copyDay(): Promise<void> {
        const willDeleteActivities = options.shouldReplacePlans && plannedDates.length > 0;
        if (willDeleteActivities && !(await confirmReplacement())) return;
        closeSheet();
        const contents = activities.map(getReusableContent);
        try {
            await Promise.all(
                targetDates.map((date) =>
                    copyActivities({ profileId, date }, contents, listActivityIds(date)),
                ),
            );
            showToast('success', t('plan.repeat.copied', { count: targetDates.length }));
        } catch (error) {
            showError(error);
        }
    }

    return {
        options,
        updateOptions: (changes) => setOptions({ ...options, ...changes }),
        lastDate: dates.at(-1),
        plannedDates,
        targetDates,
        copyDay,
    };
}
