import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/components/format/formatDuration';

import { ChipGroup } from './ChipGroup';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

const PRESET_SECONDS = [20, 30, 60, 120, 180, 300, 600, 900, 1200, 1800, 3600];

interface TimerSheetProps extends SheetProps {
    timerSeconds: number | null;
    onSelect: (timerSeconds: number | null) => void;
}

export function TimerSheet({ timerSeconds, onSelect, ...sheetProps }: TimerSheetProps): ReactElement {
    const { t } = useTranslation();
    const options = [
        { value: null, label: t('common.noTimer') },
        ...PRESET_SECONDS.map((seconds) => ({ value: seconds, label: formatDuration(seconds, t) })),
    ];
    return (
        <Sheet {...sheetProps} title={t('common.timerTitle')}>
            <Text className="text-muted">{t('common.timerDescription')}</Text>
            <ChipGroup
                isLabelHidden
                label={t('common.timer')}
                options={options}
                value={timerSeconds}
                onChange={onSelect}
            />
        </Sheet>
    );
}
