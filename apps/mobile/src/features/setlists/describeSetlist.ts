import { formatSetlistTotals, type SetlistTotals } from '@standlight/core';

import { formatCalendarDate } from '@/components/calendarDate';

/** Returns "Sat 16 Jan · 12 songs · 48 min". */
export function describeSetlist(date: string | null, totals: SetlistTotals): string {
  const totalsText = formatSetlistTotals(totals);
  return date === null ? totalsText : `${formatCalendarDate(date)} · ${totalsText}`;
}
