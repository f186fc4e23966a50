import { router, useLocalSearchParams } from 'expo-router';

import { isPlanDate } from '@/domain/plan/planDates';
import { useToday } from '@/hooks/plan/useToday';

/** The date is a route parameter. Today is stored as no parameter, so that it advances at midnight. */
export function useSelectedDate(): { date: string; selectDate: (date: string) => void } {
    const today = useToday();
    const params = useLocalSearchParams<{ date?: string }>();
    return {
        date: isPlanDate(params.date) ? params.date : today,
        selectDate: (date) => router.setParams({ date: date === today ? undefined : date }),
    };
}
