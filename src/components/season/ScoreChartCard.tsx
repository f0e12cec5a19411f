import { getScoreChange, type Score, type ScoreMetric } from '@edgemark/domain';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SCORE_KIND_LABELS } from '../../constants/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDate } from '../../lib/format/dates';
import { formatPoints } from '../../lib/format/numbers';
import { joinDetails } from '../../lib/format/skating';
import { ChartLegend } from '../charts/ChartLegend';
import { ScoreChart } from '../charts/ScoreChart';
import { ScoreMarker } from '../charts/ScoreMarker';
import { ChangeBadge } from '../scores/ChangeBadge';
import { AppText, Card, Icon, Touchable } from '../ui';

const LEGEND_ENTRIES = (['practice', 'competition'] as const).map((kind) => ({
  label: SCORE_KIND_LABELS[kind],
  symbol: <ScoreMarker kind={kind} x={0} y={0} radius={kind === 'practice' ? 4 : 2} />,
}));

interface ScoreChartCardProps {
  /** One series, newest first. */
  scores: Score[];
  metric: ScoreMetric;
  /** Shown beside the legend. */
  footer: ReactNode;
}

/** Shows the latest score, or the one last touched on the chart. */
export function ScoreChartCard({
  scores,
  metric,
  footer,
  children,
}: PropsWithChildren<ScoreChartCardProps>): ReactNode {
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState<string>();
  const score = scores.find(({ id }) => id === selectedId) ?? scores[0];
  if (!score) return null;

  const change = getScoreChange(score, scores, metric);
  const caption = joinDetails([
    score === scores[0] && 'Latest',
    formatDate(score.date),
    score.eventName ?? SCORE_KIND_LABELS[score.kind],
  ]);

  return (
    <Card>
      <View className="-mb-5 -mt-3 flex-row flex-wrap items-center justify-between gap-x-3">{children}</View>
      <Touchable
        aria-label={`Open score ${formatPoints(score[metric])} · ${caption}`}
        onPress={() => navigation.navigate('ScoreDetail', { skaterId: score.skaterId, id: score.id })}
      >
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <AppText variant="display" isNumeric>
            {formatPoints(score[metric])}
          </AppText>
          {change !== undefined && <ChangeBadge change={change} suffix="on last score" />}
        </View>
        <View className="flex-row items-center gap-1">
          <AppText variant="caption" weight="medium" color="accent" className="shrink">
            {caption}
          </AppText>
          <Icon name="chevron-forward" color="accent" size={13} />
        </View>
      </Touchable>
      <ScoreChart
        scores={scores}
        metric={metric}
        selectedScore={score}
        onSelect={({ id }) => setSelectedId(id)}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <ChartLegend entries={LEGEND_ENTRIES} />
        {footer ? <View className="-my-3.5">{footer}</View> : null}
      </View>
    </Card>
  );
}
