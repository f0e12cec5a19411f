import { parseLocalDate, toLocalDate } from '@edgemark/domain';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import { formatDate } from '../format/dates';

const MAX_INTERVAL_COUNT = 4;
const VALUE_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200];
const MAX_VALUE_STEP = 500;
const DAY_STEPS = [1, 2, 3, 7, 14, 21];
const MAX_DAY_STEP = 28;
const MIN_MONTH_TICK_COUNT = 3;

export interface DateTick {
  date: string;
  label: string;
}

/** Returns two to five round, evenly spaced ticks that enclose `min` and `max`. */
export function getValueTicks([min, max]: [number, number]): number[] {
  // Nearly equal values are centred, so that they do not sit on the axis.
  if (max - min < 0.5) return [-1, 0, 1].map((offset) => Math.round(min) + offset);
  const countIntervals = (step: number): number => Math.ceil(max / step) - Math.floor(min / step);
  const step =
    VALUE_STEPS.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT) ?? MAX_VALUE_STEP;
  return Array.from(
    { length: countIntervals(step) + 1 },
    (_, index) => (Math.floor(min / step) + index) * step,
  );
}

/** Returns ticks within the range that are at least 1 / `maxIntervalCount` of the range apart. */
export function getDateTicks(firstDate: string, lastDate: string, maxIntervalCount: number): DateTick[] {
  const interval = { start: parseLocalDate(firstDate), end: parseLocalDate(lastDate) };
  const days = eachDayOfInterval(interval);
  const minStepDays = (days.length - 1) / maxIntervalCount;

  const monthStarts = eachMonthOfInterval(interval)
    .map(toLocalDate)
    .filter((date) => date >= firstDate);
  if (monthStarts.length >= MIN_MONTH_TICK_COUNT) {
    // A month's label is about two thirds as wide as a day's.
    const monthStep = Math.ceil((minStepDays * 2) / 3 / MAX_DAY_STEP);
    return monthStarts
      .filter((_, index) => index % monthStep === 0)
      .map((date) => ({ date, label: formatDate(date, 'MMM') }));
  }

  const dayStep = DAY_STEPS.find((candidate) => candidate >= minStepDays) ?? MAX_DAY_STEP;
  return days
    .filter((_, index) => index % dayStep === 0)
    .map(toLocalDate)
    .map((date) => ({ date, label: formatDate(date, 'd MMM') }));
}
