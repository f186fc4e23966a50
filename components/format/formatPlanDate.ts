import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats `date`, given as `yyyy-MM-dd`, with a date-fns `pattern`. The default gives "Monday, 11 January". */
export function formatPlanDate(date: string, pattern = 'EEEE, d MMMM'): string {
    return format(parseISO(date), pattern);
}
