import { useCalendars, Weekday } from 'expo-localization';

/** Returns the first day of the week in the device's region: 0 for Sunday to 6 for Saturday. */
export function useFirstWeekday(): number {
    const [{ firstWeekday }] = useCalendars();
    return (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY;
}
