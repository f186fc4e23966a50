import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/components/format/formatDuration';
import { ListRow } from '@/components/ui/ListRow';
import { TimerSheet } from '@/components/ui/TimerSheet';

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
                tone="accent"
                title={t('common.timer')}
                value={timerSeconds ? formatDuration(timerSeconds, t) : t('common.noTimer')}
                onPress={() => setIsSheetOpen(true)}
            />
            <TimerSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                timerSeconds={timerSeconds}
                onSelect={selectDuration}
            />
        </>
    );
}
