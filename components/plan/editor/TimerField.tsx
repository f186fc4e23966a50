import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/components/format/formatDuration';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TimerDurationField } from '@/components/ui/TimerDurationField';

import type { ActivityControl } from './activityFormSchema';

export function TimerField({ control }: { control: ActivityControl }): ReactElement {
    const { t } = useTranslation();
    const { value: timerSeconds, onChange } = useController({ control, name: 'timerSeconds' }).field;
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function selectDuration(seconds: number | null): void {
        onChange(seconds);
        setIsSheetOpen(false);
    }

    return (
        <>
            <ListRow
                hasChevron
                icon={Timer}
                tone="success"
                title={t('common.timer')}
                value={timerSeconds ? formatDuration(timerSeconds, t) : t('common.noTimer')}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('plan.editor.timerTitle')}
            >
                <TimerDurationField timerSeconds={timerSeconds} onChange={selectDuration} />
                <Text variant="secondary">{t('plan.editor.timerDescription')}</Text>
            </Sheet>
        </>
    );
}
