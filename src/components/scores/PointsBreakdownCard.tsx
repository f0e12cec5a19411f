import { computePointsBreakdown, type Score } from '@edgemark/domain';
import { type ReactNode, useMemo } from 'react';

import { formatPoints } from '../../lib/format/numbers';
import { CardTitle, RowCard } from '../ui';
import { ChangeBadge } from './ChangeBadge';
import { PointsRow } from './PointsRow';

export function PointsBreakdownCard({ score }: { score: Score }): ReactNode {
  const { plannedBaseValue, changedElements, calls, levels, goe, bonus } = useMemo(
    () => computePointsBreakdown(score),
    [score],
  );
  const changesByLabel = {
    'Changed or missed': changedElements,
    Calls: calls,
    Levels: levels,
    GOE: goe,
    ...(bonus !== 0 && { Bonus: bonus }),
  };

  return (
    <RowCard>
      <CardTitle title="Where the points went" />
      <PointsRow
        isEmphasized
        label={score.plannedElements.length > 0 ? 'Planned base value' : 'Base value before calls'}
        points={formatPoints(plannedBaseValue)}
      />
      {Object.entries(changesByLabel).map(([label, change]) => (
        <PointsRow key={label} label={label}>
          <ChangeBadge change={change} />
        </PointsRow>
      ))}
      <PointsRow isEmphasized label="Technical score" points={formatPoints(score.tes)} />
    </RowCard>
  );
}
