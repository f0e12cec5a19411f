import type { Score } from '@edgemark/domain';
import type { ReactNode } from 'react';
import Svg, { Polyline } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { createLinearScale, formatPolyline, getExtent } from '../../lib/charts/scales';

const WIDTH = 64;
const HEIGHT = 28;
const PADDING = 2;

/** The totals of one series, given newest first. Decorative: the latest total stands beside it. */
export function Sparkline({ scores }: { scores: Score[] }): ReactNode {
  const { accent } = usePalette();
  if (scores.length < 2) return null;

  const values = scores.map(({ total }, index) => ({ x: -index, y: total }));
  const scaleX = createLinearScale(getExtent(values.map(({ x }) => x)), [PADDING, WIDTH - PADDING]);
  const scaleY = createLinearScale(getExtent(values.map(({ y }) => y)), [HEIGHT - PADDING, PADDING]);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polyline
        points={formatPolyline(values.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) })))}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
