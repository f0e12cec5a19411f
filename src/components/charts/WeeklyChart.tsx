import { countAttempts, getCleanRate, type MarkCounts } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { createLinearScale } from '../../lib/charts/scales';
import { formatDate } from '../../lib/format/dates';
import { formatPercent } from '../../lib/format/numbers';
import { ChartAxes, DATE_LABEL_WIDTH, useChartFrame } from './ChartAxes';
import { ChartLegend } from './ChartLegend';

const MAX_BAR_WIDTH = 28;

/** A week at 0% keeps a bar of this height, which sets it apart from a week without attempts. */
const MIN_BAR_HEIGHT = 4;

interface WeeklyChartProps {
  weekStarts: string[];
  weeklyCounts: MarkCounts[];
  selectedIndex: number;
  onSelect: (weekIndex: number) => void;
}

function describeWeeks(weekStarts: string[], weeklyCounts: MarkCounts[]): string {
  const descriptions = weekStarts.flatMap((weekStart, index) => {
    const counts = weeklyCounts[index];
    return counts && countAttempts(counts) > 0
      ? [`${formatDate(weekStart, 'd MMM')}: ${counts.clean} of ${countAttempts(counts)}`]
      : [];
  });
  return `Chart of clean attempts by week, latest first. ${descriptions.reverse().join('. ') || 'No attempts'}.`;
}

export function WeeklyChart({
  weekStarts,
  weeklyCounts,
  selectedIndex,
  onSelect,
}: WeeklyChartProps): ReactNode {
  const palette = usePalette();
  const frame = useChartFrame(144);
  const slotWidth = (frame.right - frame.left) / weekStarts.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
  const getCenterX = (index: number): number => frame.left + (index + 0.5) * slotWidth;
  const scaleY = createLinearScale([0, 1], [frame.bottom, frame.top]);

  const labelStep = Math.ceil(DATE_LABEL_WIDTH / slotWidth);
  const xTicks = weekStarts.flatMap((weekStart, index) =>
    (weekStarts.length - 1 - index) % labelStep === 0
      ? [{ position: getCenterX(index), label: formatDate(weekStart, 'd MMM') }]
      : [],
  );
  const yTicks = [0, 0.5, 1].map((rate) => ({ position: scaleY(rate), label: formatPercent(rate) }));

  function selectWeek({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX - frame.left) / slotWidth);
    onSelect(Math.min(Math.max(index, 0), weekStarts.length - 1));
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeWeeks(weekStarts, weeklyCounts)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectWeek}
        onResponderMove={selectWeek}
        style={{ pointerEvents: 'box-only' }}
      >
        <Svg width={frame.width} height={frame.height}>
          <ChartAxes frame={frame} xTicks={xTicks} yTicks={yTicks} />
          {weeklyCounts.map(getCleanRate).map((rate, index) => {
            const isSelected = index === selectedIndex;
            if (rate === null)
              return (
                <Circle
                  key={index}
                  cx={getCenterX(index)}
                  cy={frame.bottom}
                  r={Math.min(barWidth / 2, 2.5)}
                  fill={isSelected ? palette.muted : palette.card}
                  stroke={palette.muted}
                />
              );

            const height = Math.max(frame.bottom - scaleY(rate), MIN_BAR_HEIGHT);
            return (
              <Rect
                key={index}
                x={getCenterX(index) - barWidth / 2}
                y={frame.bottom - height}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth, height) / 3}
                fill={rate === 0 ? palette.danger : palette.accent}
                opacity={isSelected || rate === 0 ? 1 : 0.45}
              />
            );
          })}
        </Svg>
      </View>
      <ChartLegend
        entries={[
          {
            label: 'None clean',
            symbol: <Rect x={-5} y={-2} width={10} height={MIN_BAR_HEIGHT} rx={1.5} fill={palette.danger} />,
          },
          { label: 'No attempts', symbol: <Circle r={2.5} fill="none" stroke={palette.muted} /> },
        ]}
      />
    </>
  );
}
