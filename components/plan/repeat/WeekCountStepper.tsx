import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { REPEAT_WEEK_MAX_COUNT } from '@/domain/plan/planReuse';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface WeekCountStepperProps {
    weekCount: number;
    /** Undefined when the chosen weeks contain no chosen weekday. */
    lastDate: string | undefined;
    onChange: (weekCount: number) => void;
}

export function WeekCountStepper({ weekCount, lastDate, onChange }: WeekCountStepperProps): ReactElement {
    const { t } = useTranslation();
    const duration = t('plan.repeat.weeks', { count: weekCount });
    useAnnouncement(duration);
    return (
        <View className="flex-row items-center gap-2 py-2">
            <View accessible aria-live="polite" className="flex-1">
                <Text variant="label">{duration}</Text>
                <Text variant="secondary">
                    {lastDate
                        ? t('plan.repeat.until', { date: formatPlanDate(lastDate, 'EEE, d MMMM') })
                        : t('plan.repeat.noDates')}
                </Text>
            </View>
            <IconButton
                icon={Minus}
                color="accent"
                accessibilityLabel={t('plan.repeat.fewerWeeks')}
                isDisabled={weekCount <= 1}
                onPress={() => onChange(weekCount - 1)}
                className="bg-accent-soft"
            />
            <IconButton
                icon={Plus}
                color="accent"
                accessibilityLabel={t('plan.repeat.moreWeeks')}
                isDisabled={weekCount >= REPEAT_WEEK_MAX_COUNT}
                onPress={() => onChange(weekCount + 1)}
                className="bg-accent-soft"
            />
        </View>
    );
}
