import type { RunThrough } from '@edgemark/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatRelativeDate } from '../../lib/format/dates';
import { formatPoints } from '../../lib/format/numbers';
import { formatCleanCount, joinDetails } from '../../lib/format/skating';
import { selectScoresByRunThrough } from '../../store/logs/logSelectors';
import { SyncBadge, useSyncLabel } from '../sync/SyncBadge';
import { AppText, Badge, DateTile, Icon, PressableCard } from '../ui';
import { MarkStrip } from './MarkStrip';

export const RunThroughCard = memo(function RunThroughCard({
  runThrough,
  isNew = false,
}: {
  runThrough: RunThrough;
  isNew?: boolean;
}): ReactNode {
  const { id, skaterId, programName, date, marks } = runThrough;
  const navigation = useAppNavigation();
  const syncLabel = useSyncLabel('runThroughs', runThrough);
  const latestScore = useAppSelector((state) => selectScoresByRunThrough(state, skaterId).get(id)?.[0]);
  const caption = joinDetails([formatRelativeDate(date), formatCleanCount(marks)]);

  return (
    <PressableCard
      label={joinDetails([programName, caption, syncLabel])}
      onPress={() => navigation.navigate('RunThroughDetail', { skaterId, id })}
      className="flex-row items-center"
    >
      <DateTile date={date} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="max-w-full grow">
            <AppText variant="label">{programName}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
          {isNew && <Badge label="New" />}
          {latestScore && !isNew && <Badge icon="ribbon" label={formatPoints(latestScore.total)} />}
          <SyncBadge label={syncLabel} />
        </View>
        <MarkStrip marks={marks} />
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableCard>
  );
});
