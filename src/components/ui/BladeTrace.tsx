import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';

export const TRACE_PATH =
  'M-10 265C120 255 300 190 303 95C304 55 275 25 240 25C200 25 172 60 174 98C177 155 225 190 290 184C330 180 370 160 400 138';
const ECHO_OPACITIES = [0.4, 0.25, 0.15, 0.08];

interface BladeTraceProps {
  width: number | `${number}%`;
  height: number | `${number}%`;
  strokeWidth?: number;
}

/** The brand motif: a blade's loop on the ice, with fainter earlier passes. */
export function BladeTrace({ width, height, strokeWidth = 2.5 }: BladeTraceProps): ReactNode {
  const { onBrand } = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox="0 0 390 320"
      preserveAspectRatio="xMaxYMax meet"
      fill="none"
    >
      {ECHO_OPACITIES.map((opacity, index) => (
        <Path
          key={opacity}
          d={TRACE_PATH}
          stroke={onBrand}
          strokeWidth={strokeWidth / 2}
          opacity={opacity}
          transform={`translate(${3 * (index + 1)} ${4 * (index + 1)}) rotate(${-2 * (index + 1)} 250 130)`}
        />
      ))}
      <Path d={TRACE_PATH} stroke={onBrand} strokeWidth={strokeWidth} />
    </Svg>
  );
}
