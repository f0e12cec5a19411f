import { compareNewestFirst } from '../common/dates';
import { subtractPoints } from '../common/hundredths';
import { getElementKey } from '../notation/describeElement';
import type { Score, ScoreElement } from '../schemas/score';
import { getSeriesKey } from './scoreSeries';

export interface ElementComparison {
  /** Undefined for an element that only the previous score has. */
  current: ScoreElement | undefined;
  previous: ScoreElement | undefined;
  change: number;
}

/** Returns the latest earlier score of the same discipline, segment and kind. `scores` must be newest first. */
export function findPreviousScore(score: Score, scores: Score[]): Score | undefined {
  return scores.find(
    (other) =>
      other.kind === score.kind &&
      getSeriesKey(other) === getSeriesKey(score) &&
      compareNewestFirst(score, other) < 0,
  );
}

function getSkatedKey(element: ScoreElement): string {
  return getElementKey(element.code);
}

function getPlannedKey(element: ScoreElement, score: Score): string {
  return getElementKey((score.plannedElements[element.plannedIndex ?? -1] ?? element).code);
}

/**
 * Pairs elements by what was skated, then by what was planned, so that a popped 3F meets the 3F before it.
 * The changes add up to the change in the technical score.
 */
export function compareElements(score: Score, previousScore: Score): ElementComparison[] {
  const unpaired = new Set(previousScore.elements);
  const pairs = new Map<ScoreElement, ScoreElement>();

  for (const getKey of [getSkatedKey, getPlannedKey]) {
    for (const current of score.elements.filter((element) => !pairs.has(element))) {
      const previous = [...unpaired].find(
        (candidate) => getKey(candidate, previousScore) === getKey(current, score),
      );
      if (!previous) continue;
      pairs.set(current, previous);
      unpaired.delete(previous);
    }
  }

  return [
    ...score.elements.map((current) => ({ current, previous: pairs.get(current) })),
    ...[...unpaired].map((previous) => ({ current: undefined, previous })),
  ].map((pair) => ({ ...pair, change: subtractPoints(pair.current?.value ?? 0, pair.previous?.value ?? 0) }));
}
