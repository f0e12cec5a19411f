import { countLanded, type Drill, getSuccessRate } from '@edgemark/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePreviousDrill } from '../../hooks/usePreviousDrill';
import { useRunByLabel } from '../../hooks/useRunByLabel';
import { formatRelativeDate } from '../../lib/format/dates';
import { formatPercent } from '../../lib/format/numbers';
import { formatLastTime, formatTries, joinDetails } from '../../lib/format/skating';
import { ElementTitle } from '../elements/ElementTitle';
import { SyncBadge, useSyncLabel } from '../sync/SyncBadge';
import { AppText, DateTile, Divider, Icon, PressableCard } from '../ui';
import { DRILL_STATUS_LABELS, DrillStatusBadge } from './DrillStatusBadge';

export const DrillCard = memo(function DrillCard({ drill }: { drill: Drill }): ReactNode {
  const { id, skaterId, code, date, tries, status } = drill;
  const navigation = useAppNavigation();
  const lastTime = formatLastTime(usePreviousDrill(drill));
  const runByLabel = useRunByLabel(drill);
  const syncLabel = useSyncLabel('drills', drill);
  const label = joinDetails([
    `${code} drill`,
    formatRelativeDate(date),
    formatTries(tries),
    DRILL_STATUS_LABELS[status],
    runByLabel,
    lastTime,
    syncLabel,
  ]);

  return (
    <PressableCard label={label} onPress={() => navigation.navigate('DrillDetail', { skaterId, id })}>
      <View className="flex-row items-center gap-3">
        <DateTile date={date} />
        <ElementTitle code={code} caption={runByLabel} />
        <View className="items-end">
          <AppText variant="heading" color={status === 'finished' ? 'text' : 'muted'} isNumeric>
            {formatPercent(getSuccessRate(tries))}
          </AppText>
          <AppText variant="caption" isNumeric>{`${countLanded(tries)}/${tries.length}`}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      <Divider />
      <View className="-my-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText variant="caption" className="max-w-full grow">
          {lastTime}
        </AppText>
        <DrillStatusBadge drill={drill} />
        <SyncBadge label={syncLabel} />
      </View>
    </PressableCard>
  );
});
