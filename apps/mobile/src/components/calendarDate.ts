import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is `yyyy-MM-dd` text without a time zone. `parseISO` reads it as local midnight,
// whereas `new Date(text)` reads it as UTC and shows the previous day west of Greenwich.

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns "Sat 16 Jan", with the year if it is not the current one. */
export function formatCalendarDate(calendarDate: string): string {
  const date = parseISO(calendarDate);
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
