import { getToday, parseLocalDate } from '@edgemark/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisISOWeek } from 'date-fns/isThisISOWeek';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** Formats a `yyyy-MM-dd` date with a date-fns pattern; the default gives `7 Jan 2027`. */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseLocalDate(date), pattern);
}

/** Returns `Today`, `Yesterday`, `5 Jan`, or `5 Jan 2026` for a date whose year is not obvious. */
export function formatRelativeDate(date: string, position: 'start' | 'inline' = 'start'): string {
  const ageInDays = differenceInCalendarDays(Date.now(), parseLocalDate(date));
  if (ageInDays === 0) return position === 'start' ? 'Today' : 'today';
  if (ageInDays === 1) return position === 'start' ? 'Yesterday' : 'yesterday';
  return formatDate(date, ageInDays > MAX_DAYS_WITHOUT_YEAR ? 'd MMM yyyy' : 'd MMM');
}

/** Returns `Today, 8 Jan`, or `Tue, 5 Jan 2027` for any other day. */
export function formatNamedDate(date: string): string {
  return formatDate(date, date === getToday() ? "'Today', d MMM" : 'EEE, d MMM yyyy');
}

export function formatWeek(weekStart: string): string {
  return isThisISOWeek(parseLocalDate(weekStart)) ? 'This week' : `Week of ${formatDate(weekStart, 'd MMM')}`;
}
