import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A date with no daylight saving change, so that every wall-clock time exists on it. */
const REFERENCE_DATE = '2020-01-15';

/** Returns a `Date` whose local time is `time`, given as `HH:mm`. */
export function parseClockTime(time: string): Date {
    return parseISO(`${REFERENCE_DATE}T${time}`);
}

/** Returns the device's local wall-clock time at `instant`, as `HH:mm`. */
export function toClockTime(instant: Date): string {
    return lightFormat(instant, 'HH:mm');
}
