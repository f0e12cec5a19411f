import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';

import { parseLocalDate, toLocalDate } from '../common/dates';
import { memoize } from '../common/memoize';
import { getSeasonOfDate } from '../common/seasons';
import { getElementKey } from '../notation/describeElement';
import type { RunThrough } from '../schemas/runThrough';
import { countAttempts, createMarkCounts, type MarkCounts, sumMarkCounts } from './markCounts';

const TREND_WEEK_COUNT = 4;
const MIN_TREND_ATTEMPT_COUNT = 5;

/** The clean rate of the last four weeks beside that of the four before. */
export interface Trend {
  previousRate: number;
  recentRate: number;
}

export interface ElementStatistics {
  /** See `getElementKey`. */
  key: string;
  counts: MarkCounts;
  /** Parallel to `SeasonStatistics.weekStarts`. */
  weeklyCounts: MarkCounts[];
  /** Undefined unless both periods have enough attempts. */
  trend: Trend | undefined;
}

export interface SeasonStatistics {
  /** Every Monday from the first run-through's week to the current week, or to the last one of a past season. */
  weekStarts: string[];
  /** Most attempted first. */
  elements: ElementStatistics[];
  /** Elements with an error or a fall, most of them first. */
  mostFailed: ElementStatistics[];
  /** Elements whose clean rate rose, largest rise first. */
  improving: ElementStatistics[];
}

function listWeekStarts(runThroughs: RunThrough[], today: string): string[] {
  const dates = [...new Set(runThroughs.map(({ date }) => date))].sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return [];

  const endDate = today > lastDate && getSeasonOfDate(today) === getSeasonOfDate(lastDate) ? today : lastDate;
  const interval = { start: parseLocalDate(firstDate), end: parseLocalDate(endDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map(toLocalDate);
}

function computeTrend(weeklyCounts: MarkCounts[]): Trend | undefined {
  const recent = sumMarkCounts(weeklyCounts.slice(-TREND_WEEK_COUNT));
  const previous = sumMarkCounts(weeklyCounts.slice(-2 * TREND_WEEK_COUNT, -TREND_WEEK_COUNT));
  if (Math.min(countAttempts(recent), countAttempts(previous)) < MIN_TREND_ATTEMPT_COUNT) return undefined;
  return {
    previousRate: previous.clean / countAttempts(previous),
    recentRate: recent.clean / countAttempts(recent),
  };
}

/** Returns 0 for an element without a trend. */
export function getRateChange({ trend }: ElementStatistics): number {
  return trend ? trend.recentRate - trend.previousRate : 0;
}

function countFailures({ counts }: ElementStatistics): number {
  return counts.error + counts.fall;
}

/** Counts every element's marks by week in one pass. */
export function computeSeasonStatistics(runThroughs: RunThrough[], today: string): SeasonStatistics {
  const weekStarts = listWeekStarts(runThroughs, today);
  const getWeekIndex = memoize((date: string) => weekStarts.findLastIndex((weekStart) => weekStart <= date));

  const weeklyCountsByKey = new Map<string, MarkCounts[]>();
  const getWeeklyCounts = memoize((code: string) => {
    const key = getElementKey(code);
    const weeklyCounts = weeklyCountsByKey.get(key) ?? weekStarts.map(createMarkCounts);
    weeklyCountsByKey.set(key, weeklyCounts);
    return weeklyCounts;
  });

  for (const { date, marks } of runThroughs) {
    const weekIndex = getWeekIndex(date);
    for (const { code, result } of marks) {
      const counts = getWeeklyCounts(code)[weekIndex];
      if (counts) counts[result] += 1;
    }
  }

  const elements = [...weeklyCountsByKey]
    .map(([key, weeklyCounts]) => ({
      key,
      weeklyCounts,
      counts: sumMarkCounts(weeklyCounts),
      trend: computeTrend(weeklyCounts),
    }))
    .sort((first, second) => countAttempts(second.counts) - countAttempts(first.counts));

  return {
    weekStarts,
    elements,
    mostFailed: elements
      .filter((element) => countFailures(element) > 0)
      .sort(
        (first, second) =>
          countFailures(second) - countFailures(first) || second.counts.fall - first.counts.fall,
      ),
    improving: elements
      .filter((element) => getRateChange(element) > 0)
      .sort((first, second) => getRateChange(second) - getRateChange(first)),
  };
}
