import type { ScoreKind } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import type { Point } from '../../lib/charts/scales';

/** A circle for a practice score and a diamond for a competition. */
export function ScoreMarker({ kind, x, y, radius }: Point & { kind: ScoreKind; radius: number }): ReactNode {
  const palette = usePalette();
  if (kind === 'practice') return <Circle cx={x} cy={y} r={radius} fill={palette.accent} />;

  const size = radius + 3;
  return (
    <Path
      d={`M${x} ${y - size}l${size} ${size}l${-size} ${size}l${-size} ${-size}z`}
      fill={palette.competitionSolid}
      stroke={palette.competition}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}
