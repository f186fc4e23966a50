import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toPlanDate } from '@/domain/plan/planDays';

function subscribeToDateChanges(onChange: () => void): () => void {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function checkDate(): void {
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
        onChange();
    }

    // Timers pause in the background, and the time zone can change there.
    const subscription = AppState.addEventListener('change', checkDate);
    checkDate();
    return () => {
        subscription.remove();
        clearTimeout(midnightTimer);
    };
}

/** Returns the local date as `yyyy-MM-dd`, recomputed on foreground and at midnight. */
export function useToday(): string {
    return useSyncExternalStore(subscribeToDateChanges, () => toPlanDate(new Date()));
}
