import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export interface DatedRecord {
  id: string;
  date: string;
  createdAt: number;
}

/** Returns the calendar day of `instant` in the device's time zone, as `yyyy-MM-dd`. */
export function toLocalDate(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toLocalDate(Date.now());
}

/** Returns local midnight of a `yyyy-MM-dd` date. `new Date(date)` would return UTC midnight. */
export function parseLocalDate(date: string): Date {
  return parseISO(date);
}

/** Orders records by `date`, then `createdAt`, then `id`, all descending. */
export function compareNewestFirst(first: DatedRecord, second: DatedRecord): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.createdAt !== second.createdAt) return second.createdAt - first.createdAt;
  if (first.id !== second.id) return first.id < second.id ? 1 : -1;
  return 0;
}
