import { divideRounded, fromHundredths, sumPoints, toHundredths } from '../common/hundredths';
import { getSuccessRate } from '../drills/drillProgress';
import { getElementKey } from '../notation/describeElement';
import type { Drill } from '../schemas/drill';
import type { Edge, ElementMark, Landing, RunThrough } from '../schemas/runThrough';
import type { Score } from '../schemas/score';
import type { ElementStatistics } from './elementStatistics';
import { getCleanRate } from './markCounts';

export interface Frequency<Value> {
  value: Value;
  count: number;
}

export interface DatedMark {
  runThroughId: string;
  date: string;
  mark: ElementMark;
}

export interface MarkDetails {
  /** Most common first. */
  edges: Frequency<Edge>[];
  landings: Frequency<Landing>[];
  /** In the order of the run-throughs. */
  marksWithNotes: DatedMark[];
}

export interface GoeAverages {
  gradedCount: number;
  /** Null if every result was copied from a protocol, which gives points but no single grade. */
  grade: number | null;
  points: number | null;
}

function countFrequencies<Value>(values: Value[]): Frequency<Value>[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count);
}

export function collectMarkDetails(elementKey: string, runThroughs: RunThrough[]): MarkDetails {
  const datedMarks = runThroughs.flatMap(({ id, date, marks }) =>
    marks
      .filter((mark) => getElementKey(mark.code) === elementKey)
      .map((mark) => ({ runThroughId: id, date, mark })),
  );
  return {
    edges: countFrequencies(datedMarks.flatMap(({ mark }) => mark.edge ?? [])),
    landings: countFrequencies(datedMarks.flatMap(({ mark }) => mark.landing ?? [])),
    marksWithNotes: datedMarks.filter(({ mark }) => mark.note),
  };
}

function computeMean(values: number[]): number | null {
  return values.length === 0
    ? null
    : fromHundredths(divideRounded(toHundredths(sumPoints(values)), values.length));
}

export function computeGoeAverages(elementKey: string, scores: Score[]): GoeAverages {
  const elements = scores
    .flatMap((score) => score.elements)
    .filter(({ code, value }) => value !== null && getElementKey(code) === elementKey);
  return {
    gradedCount: elements.length,
    grade: computeMean(elements.flatMap(({ goe }) => goe ?? [])),
    points: computeMean(elements.flatMap(({ goeValue }) => goeValue ?? [])),
  };
}

/** Returns every try recorded on the element, including those of unfinished drills. */
export function collectDrillTries(elementKey: string, drills: Drill[]): boolean[] {
  return drills.filter(({ code }) => getElementKey(code) === elementKey).flatMap(({ tries }) => tries);
}

export interface ElementRates {
  key: string;
  programRate: number | null;
  drillRate: number | null;
}

/** Lists the elements of `statistics`, then those that were only drilled. */
export function listElementRates(statistics: ElementStatistics[], drills: Drill[]): ElementRates[] {
  const programRates = new Map(statistics.map(({ key, counts }) => [key, getCleanRate(counts)]));
  const keys = new Set([...programRates.keys(), ...drills.map(({ code }) => getElementKey(code))]);
  return [...keys].map((key) => ({
    key,
    programRate: programRates.get(key) ?? null,
    drillRate: getSuccessRate(collectDrillTries(key, drills)),
  }));
}
