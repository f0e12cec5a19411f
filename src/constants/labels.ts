import type {
  DeductionReason,
  Discipline,
  Edge,
  Landing,
  MarkResult,
  Role,
  ScoreKind,
  ScoreMetric,
  Segment,
} from '@edgemark/domain';

export const ROLE_LABELS: Record<Role, string> = { skater: 'Skater', coach: 'Coach' };

export const DISCIPLINE_LABELS: Record<Discipline, string> = {
  singles: 'Singles',
  pairs: 'Pairs',
  dance: 'Ice dance',
};

export const SEGMENT_LABELS: Record<Segment, string> = { short: 'Short', rhythm: 'Rhythm', free: 'Free' };

export const RESULT_LABELS: Record<MarkResult, string> = {
  clean: 'Clean',
  error: 'Error',
  fall: 'Fall',
  not_attempted: 'Not attempted',
};

export const EDGE_LABELS: Record<Edge, string> = { inside: 'Inside', outside: 'Outside', unclear: 'Unclear' };

export const LANDING_LABELS: Record<Landing, string> = {
  clean: 'Clean',
  two_foot: 'Two-foot',
  step_out: 'Step-out',
  hand_down: 'Hand down',
  under_rotated: 'Under-rotated',
};

export const SCORE_KIND_LABELS: Record<ScoreKind, string> = {
  practice: 'Practice',
  competition: 'Competition',
};

export const METRIC_LABELS: Record<ScoreMetric, string> = {
  total: 'Total',
  tes: 'Elements',
  pcs: 'Components',
};

export const DEDUCTION_LABELS: Record<DeductionReason, string> = {
  fall: 'Fall',
  time: 'Time',
  music: 'Music',
  costume: 'Costume',
  illegal_element: 'Illegal element',
  interruption: 'Interruption',
  late_start: 'Late start',
  extended_lift: 'Extended lift',
  other: 'Other',
};
