import {
  compareElements,
  type ElementComparison,
  findPreviousScore,
  type Score,
  subtractPoints,
} from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/storeHooks';
import { formatRelativeDate } from '../../lib/format/dates';
import { formatElementValue } from '../../lib/format/numbers';
import { formatCode, joinDetails } from '../../lib/format/skating';
import { selectScores } from '../../store/logs/logSelectors';
import { ElementTitle } from '../elements/ElementTitle';
import { CardTitle, RowCard } from '../ui';
import { ChangeBadge } from './ChangeBadge';
import { PointsRow } from './PointsRow';

function describePrevious({ current, previous }: ElementComparison): string {
  if (!previous) return 'New this time';
  if (!current) return 'Not skated this time';
  return `Was ${joinDetails([previous.code !== current.code && formatCode(previous.code), formatElementValue(previous.value), previous.noValueReason])}`;
}

/** Compares `score` with the previous score of the same segment and kind, if there is one. */
export function ComparisonCard({ score }: { score: Score }): ReactNode {
  const previousScore = useAppSelector((state) =>
    findPreviousScore(score, selectScores(state, score.skaterId)),
  );
  if (!previousScore) return null;

  return (
    <RowCard>
      <CardTitle title={`Compared with ${formatRelativeDate(previousScore.date)}`} />
      {compareElements(score, previousScore).map((comparison, index) => (
        <View key={index} accessible className="flex-row items-center gap-2 py-2">
          <ElementTitle
            code={(comparison.current ?? comparison.previous)?.code ?? ''}
            caption={describePrevious(comparison)}
          />
          <ChangeBadge change={comparison.change} />
        </View>
      ))}
      <PointsRow label="Components">
        <ChangeBadge change={subtractPoints(score.pcs, previousScore.pcs)} />
      </PointsRow>
      <PointsRow label="Deductions">
        <ChangeBadge change={subtractPoints(previousScore.deductionTotal, score.deductionTotal)} />
      </PointsRow>
      <PointsRow isEmphasized label="Total">
        <ChangeBadge change={subtractPoints(score.total, previousScore.total)} />
      </PointsRow>
    </RowCard>
  );
}
