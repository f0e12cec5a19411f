import { subtractPoints } from '../common/hundredths';
import type { Score, ScoreKind } from '../schemas/score';

export type ScoreMetric = 'total' | 'tes' | 'pcs';

/** Scores that can share a line: one discipline and one segment. */
export interface ScoreSeries extends Pick<Score, 'discipline' | 'segment'> {
  key: string;
  /** Newest first. */
  scores: Score[];
}

export function getSeriesKey({ discipline, segment }: Score): string {
  return `${discipline}/${segment}`;
}

/** `scores` must be newest first; the series with the newest score is then first. */
export function groupScoreSeries(scores: Score[]): ScoreSeries[] {
  const seriesByKey = new Map<string, ScoreSeries>();
  for (const score of scores) {
    const key = getSeriesKey(score);
    const series: ScoreSeries = seriesByKey.get(key) ?? {
      key,
      discipline: score.discipline,
      segment: score.segment,
      scores: [],
    };
    series.scores.push(score);
    seriesByKey.set(key, series);
  }
  return [...seriesByKey.values()];
}

/** Returns the highest score of `kind`. With `scores` newest first, the earliest wins a tie. */
export function findBestScore(scores: Score[], kind: ScoreKind, metric: ScoreMetric): Score | undefined {
  let best: Score | undefined;
  for (const score of scores) {
    if (score.kind === kind && (!best || score[metric] >= best[metric])) best = score;
  }
  return best;
}

/** Returns the change from the score that follows `score` in `scores`, which must be newest first. */
export function getScoreChange(score: Score, scores: Score[], metric: ScoreMetric): number | undefined {
  const previous = scores[scores.indexOf(score) + 1];
  return previous && subtractPoints(score[metric], previous[metric]);
}

/** Returns true if `score` is the best of its season, series and kind. `scores` must be newest first. */
export function isSeasonBest(score: Score, scores: Score[]): boolean {
  const comparableScores = scores.filter(
    (other) => other.season === score.season && getSeriesKey(other) === getSeriesKey(score),
  );
  return findBestScore(comparableScores, score.kind, 'total')?.id === score.id;
}
