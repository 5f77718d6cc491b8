import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatLocalDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}
