import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/components/format/formatDuration';

import { ChipGroup } from './ChipGroup';

const PRESET_SECONDS = [20, 30, 60, 120, 180, 300, 600, 900, 1200, 1800, 3600];

interface TimerDurationFieldProps {
    timerSeconds: number | null;
    onChange: (timerSeconds: number | null) => void;
}

export function TimerDurationField({ timerSeconds, onChange }: TimerDurationFieldProps): ReactElement {
    const { t } = useTranslation();
    const options = [
        { value: null, label: t('common.noTimer') },
        ...PRESET_SECONDS.map((seconds) => ({ value: seconds, label: formatDuration(seconds, t) })),
    ];
    return <ChipGroup label={t('common.timer')} options={options} value={timerSeconds} onChange={onChange} />;
}
