import type { TFunction } from 'i18next';

/** Formats a duration in words: "30 sec", "2 min". */
export function formatDuration(totalSeconds: number, t: TFunction): string {
    return totalSeconds % 60 === 0
        ? t('common.minutes', { count: totalSeconds / 60 })
        : t('common.seconds', { count: totalSeconds });
}

/** Formats a whole number of seconds as a clock shows it: "1:22". */
export function formatClockDuration(totalSeconds: number): string {
    return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
