import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Returns "Today", "Yesterday", "3 Jan", or "28 Dec 2025" for a year other than that of `now`. */
export function formatRelativeDate(isoDate: string, now = new Date()): string {
  const date = new Date(isoDate);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** Returns the relative date followed by the time, such as "Today, 2:05 PM". */
export function formatRelativeDateTime(isoDate: string): string {
  return `${formatRelativeDate(isoDate)}, ${format(new Date(isoDate), 'p')}`;
}
