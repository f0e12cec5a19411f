import { parseLocalDate, type Score, type ScoreMetric } from '@edgemark/domain';
import { type ReactNode, useMemo } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { createLinearScale, findNearestPoint, formatPolyline, getExtent } from '../../lib/charts/scales';
import { getDateTicks, getValueTicks } from '../../lib/charts/ticks';
import { formatDate } from '../../lib/format/dates';
import { formatCount, formatPoints } from '../../lib/format/numbers';
import { ChartAxes, DATE_LABEL_WIDTH, useChartFrame } from './ChartAxes';
import { ScoreMarker } from './ScoreMarker';

const MAX_SPARSE_POINT_COUNT = 40;

interface ScoreChartProps {
  /** One series, newest first. */
  scores: Score[];
  metric: ScoreMetric;
  selectedScore: Score;
  onSelect: (score: Score) => void;
}

function toTime(date: string): number {
  return parseLocalDate(date).getTime();
}

export function ScoreChart({ scores, metric, selectedScore, onSelect }: ScoreChartProps): ReactNode {
  const palette = usePalette();
  const frame = useChartFrame(168);
  const { left, right, top, bottom } = frame;

  const { points, xTicks, yTicks, summary } = useMemo(() => {
    const [firstDate = '', lastDate = ''] = [scores.at(-1)?.date, scores[0]?.date];
    const [lowest, highest] = getExtent(scores.map((score) => score[metric]));
    const valueTicks = getValueTicks([lowest, highest]);
    const scaleX = createLinearScale([toTime(firstDate), toTime(lastDate)], [left, right]);
    const scaleY = createLinearScale(getExtent(valueTicks), [bottom, top]);
    return {
      points: scores
        .map((score) => ({ score, x: scaleX(toTime(score.date)), y: scaleY(score[metric]) }))
        .reverse(),
      xTicks: getDateTicks(firstDate, lastDate, (right - left) / DATE_LABEL_WIDTH).map(({ date, label }) => ({
        label,
        position: scaleX(toTime(date)),
      })),
      yTicks: valueTicks.map((value) => ({ label: String(value), position: scaleY(value) })),
      summary: `Chart of ${formatCount(scores.length, 'score')} from ${formatDate(firstDate)} to ${formatDate(lastDate)}. Lowest ${formatPoints(lowest)}, highest ${formatPoints(highest)}.`,
    };
  }, [scores, metric, left, right, top, bottom]);

  const practicePoints = points.filter(({ score }) => score.kind === 'practice');
  const competitionPoints = points.filter(({ score }) => score.kind === 'competition');
  const [firstX, lastX] = getExtent(practicePoints.map(({ x }) => x));
  const selectedPoint = points.find(({ score }) => score === selectedScore);
  const isSparse = points.length <= MAX_SPARSE_POINT_COUNT;

  function selectNearest({ nativeEvent }: GestureResponderEvent): void {
    const nearestPoint = findNearestPoint(points, { x: nativeEvent.locationX, y: nativeEvent.locationY });
    if (nearestPoint) onSelect(nearestPoint.score);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearest}
      onResponderMove={selectNearest}
      style={{ pointerEvents: 'box-only' }}
    >
      <Svg width={frame.width} height={frame.height}>
        <ChartAxes frame={frame} xTicks={xTicks} yTicks={yTicks} />
        {practicePoints.length > 1 && (
          <>
            <Polygon
              points={formatPolyline([{ x: firstX, y: bottom }, ...practicePoints, { x: lastX, y: bottom }])}
              fill={palette.accent}
              opacity={0.1}
            />
            <Polyline
              points={formatPolyline(practicePoints)}
              fill="none"
              stroke={palette.accent}
              strokeWidth={isSparse ? 2.5 : 1.25}
              strokeLinejoin="round"
            />
          </>
        )}
        {selectedPoint && (
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={top}
            y2={bottom}
            stroke={palette.muted}
            strokeDasharray="2 4"
          />
        )}
        {[...practicePoints, ...competitionPoints].map(({ score, x, y }) => (
          <ScoreMarker
            key={score.id}
            kind={score.kind}
            x={x}
            y={y}
            radius={isSparse || score.kind === 'competition' ? 3 : 1}
          />
        ))}
        {selectedPoint && (
          <ScoreMarker kind={selectedScore.kind} x={selectedPoint.x} y={selectedPoint.y} radius={6} />
        )}
      </Svg>
    </View>
  );
}
