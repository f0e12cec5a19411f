import { getLastActivityAt, groupScoreSeries, type SkaterSummary } from '@edgemark/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SEGMENT_LABELS } from '../../constants/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLinkConfirmed } from '../../hooks/useIsLinkConfirmed';
import { formatRelativeDate } from '../../lib/format/dates';
import { formatPoints } from '../../lib/format/numbers';
import { joinDetails } from '../../lib/format/skating';
import type { LinkedSkater } from '../../store/coach/coachSelectors';
import { Sparkline } from '../charts/Sparkline';
import { MarkStrip } from '../log/MarkStrip';
import { AppText, Avatar, Badge, Divider, Icon, PressableCard, TextColumn } from '../ui';

function LatestActivity({
  summary: { lastRunThrough, recentScores },
}: {
  summary: SkaterSummary;
}): ReactNode {
  const seriesScores = groupScoreSeries(recentScores)[0]?.scores ?? [];
  const [latestScore] = seriesScores;

  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="min-w-24 flex-1 gap-1">
        <AppText variant="caption">
          {lastRunThrough ? formatRelativeDate(lastRunThrough.date) : 'No run-throughs yet'}
        </AppText>
        {lastRunThrough && <MarkStrip marks={lastRunThrough.marks} />}
      </View>
      {latestScore && (
        <View className="flex-row items-center gap-2">
          <Sparkline scores={seriesScores} />
          <View className="items-end">
            <AppText variant="caption">{SEGMENT_LABELS[latestScore.segment]}</AppText>
            <AppText variant="heading" isNumeric>
              {formatPoints(latestScore.total)}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

export const SkaterCard = memo(function SkaterCard({
  link,
  summary: cachedSummary,
}: LinkedSkater): ReactNode {
  const { skaterId, skaterName, skaterUsername } = link;
  const navigation = useAppNavigation();
  const isConfirmed = useIsLinkConfirmed(link);
  const summary = isConfirmed ? cachedSummary : undefined;
  const hasActivity = getLastActivityAt(summary) > 0;
  const caption = joinDetails([
    `@${skaterUsername}`,
    summary && !hasActivity && 'nothing logged yet',
    !isConfirmed && 'needs a connection',
  ]);
  const newLabel = summary && summary.newEntryCount > 0 ? `${summary.newEntryCount} new` : undefined;

  return (
    <PressableCard
      label={joinDetails([skaterName, caption, newLabel])}
      onPress={() => navigation.navigate('Skater', { skaterId })}
    >
      <View className="flex-row items-center gap-3">
        <Avatar displayName={skaterName} username={skaterUsername} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <TextColumn minWidth={96}>
            <AppText variant="label">{skaterName}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </TextColumn>
          {newLabel ? <Badge label={newLabel} /> : null}
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      {summary && hasActivity && (
        <>
          <Divider />
          <LatestActivity summary={summary} />
        </>
      )}
    </PressableCard>
  );
});
