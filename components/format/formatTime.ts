import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

import { parseClockTime } from '@/domain/plan/clockTime';

/** Formats `time`, given as `HH:mm`, by the device's clock setting: "15:30" or "3:30 PM". */
export function formatTime(time: string): string {
    const [{ uses24hourClock }] = getCalendars();
    return lightFormat(parseClockTime(time), uses24hourClock ? 'H:mm' : 'h:mm a');
}
