import {
  countLanded,
  countMarks,
  type Discipline,
  type DraftMark,
  type Drill,
  type ElementMark,
  getSuccessRate,
  type MarkCounts,
  type Score,
  type Segment,
} from '@edgemark/domain';

import {
  DISCIPLINE_LABELS,
  EDGE_LABELS,
  LANDING_LABELS,
  SCORE_KIND_LABELS,
  SEGMENT_LABELS,
} from '../../constants/labels';
import { formatDate } from './dates';
import { formatCount, formatPercent } from './numbers';

const MAX_UNBROKEN_CODE_LENGTH = 9;

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Inserts zero-width spaces, so that a long combination wraps after a `+`. */
export function formatCode(code: string): string {
  return code.length > MAX_UNBROKEN_CODE_LENGTH ? code.replaceAll('+', '+\u200b') : code;
}

export function formatSegment({ discipline, segment }: { discipline: Discipline; segment: Segment }): string {
  return joinDetails([DISCIPLINE_LABELS[discipline], SEGMENT_LABELS[segment]]);
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function listMarkDetails({ edge, landing }: DraftMark): string[] {
  const landingLabel = landing === 'clean' ? 'Clean landing' : landing && LANDING_LABELS[landing];
  return [edge && `${EDGE_LABELS[edge]} edge`, landingLabel].filter((label) => label !== undefined);
}

export function formatFailures({ error, fall }: MarkCounts): string {
  return joinDetails([formatCount(error, 'error'), formatCount(fall, 'fall')]);
}

export function formatCleanCount(marks: ElementMark[]): string {
  return `${countMarks(marks).clean} of ${marks.length} clean`;
}

export function formatTries(tries: boolean[]): string {
  return `${countLanded(tries)}/${tries.length} (${formatPercent(getSuccessRate(tries))})`;
}

export function formatLastTime(previousDrill: Drill | undefined): string {
  if (!previousDrill) return 'First drill on this element';
  return `Last time: ${formatTries(previousDrill.tries)} on ${formatDate(previousDrill.date, 'dd MMM')}`;
}

export function getScoreTitle(score: Score): string {
  return score.eventName ?? score.programName ?? SCORE_KIND_LABELS[score.kind];
}

/** A coach's name is null after they delete their account. */
export function formatCoachName(name: string | null): string {
  return name ?? 'Former coach';
}
