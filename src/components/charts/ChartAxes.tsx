import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { G, Line, Text } from 'react-native-svg';

import { CARD_INSET, PAGE_MARGIN } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { usePalette } from '../../hooks/usePalette';

/** Fits `28 Nov` and a gap. */
export const DATE_LABEL_WIDTH = 48;
const FONT_SIZE = 11;

/** The size of a chart and the edges of its plot area. */
export interface ChartFrame {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns the frame of a chart that fills the width of a card. The right margin fits half a date label. */
export function useChartFrame(height: number): ChartFrame {
  const width = useWindowDimensions().width - 2 * (PAGE_MARGIN + CARD_INSET);
  return { width, height, left: 42, right: width - 20, top: 12, bottom: height - 24 };
}

interface AxisTick {
  position: number;
  label: string;
}

export function ChartAxes({
  frame,
  xTicks,
  yTicks,
}: {
  frame: ChartFrame;
  xTicks: AxisTick[];
  yTicks: AxisTick[];
}): ReactNode {
  const palette = usePalette();
  const labelProps = { fill: palette.muted, fontFamily: FONT_FAMILIES.regular, fontSize: FONT_SIZE };

  return (
    <G>
      {yTicks.map(({ position, label }) => (
        <G key={label}>
          <Line x1={frame.left - 8} x2={frame.width} y1={position} y2={position} stroke={palette.border} />
          <Text x={0} y={position + 4} {...labelProps}>
            {label}
          </Text>
        </G>
      ))}
      {xTicks.map(({ position, label }) => (
        <Text key={position} x={position} y={frame.height - 3} textAnchor="middle" {...labelProps}>
          {label}
        </Text>
      ))}
    </G>
  );
}
