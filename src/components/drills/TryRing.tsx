import { countLanded, type Drill, getSuccessRate } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { formatPercent } from '../../lib/format/numbers';
import { AppText } from '../ui';

const RADIUS = 100;
const STROKE_WIDTH = 14;
const MAX_ROUNDED_TRY_COUNT = 25;
const MAX_SIZE = 236;

function formatPoint(distance: number): string {
  const angle = distance / RADIUS;
  return `${(RADIUS * Math.sin(angle)).toFixed(2)} ${(-RADIUS * Math.cos(angle)).toFixed(2)}`;
}

/** Returns one arc per planned try whose result is `outcome`, clockwise from the top. */
function buildArcPath({ tries, plannedTries }: Drill, outcome: boolean | undefined, gap: number): string {
  const arcLength = (2 * Math.PI * RADIUS) / plannedTries;
  const largeArcFlag = plannedTries === 1 ? 1 : 0;
  return Array.from({ length: plannedTries }, (_, index) => index)
    .filter((index) => tries[index] === outcome)
    .map(
      (index) =>
        `M${formatPoint(index * arcLength + gap / 2)}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatPoint((index + 1) * arcLength - gap / 2)}`,
    )
    .join('');
}

export function TryRing({ drill }: { drill: Drill }): ReactNode {
  const palette = usePalette();
  const size = Math.min(useWindowDimensions().height * 0.29, MAX_SIZE);
  const isRounded = drill.plannedTries <= MAX_ROUNDED_TRY_COUNT;
  const gap = isRounded ? STROKE_WIDTH + 6 : 2;
  const rate = formatPercent(getSuccessRate(drill.tries));
  const caption =
    drill.tries.length === 0 ? 'No tries yet' : `${countLanded(drill.tries)} of ${drill.tries.length} landed`;

  return (
    <View accessible role="img" aria-label={`${rate}, ${caption}`} aria-live="polite" className="self-center">
      <Svg
        width={size}
        height={size}
        viewBox="-108 -108 216 216"
        fill="none"
        strokeWidth={STROKE_WIDTH}
        strokeLinecap={isRounded ? 'round' : 'butt'}
      >
        <Path d={buildArcPath(drill, undefined, gap)} stroke={palette.border} />
        <Path d={buildArcPath(drill, true, gap)} stroke={palette.success} />
        <Path d={buildArcPath(drill, false, gap)} stroke={palette.danger} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant={size < 200 ? 'display' : 'hero'}>{rate}</AppText>
        <AppText color="muted" maxFontSizeMultiplier={1}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}
