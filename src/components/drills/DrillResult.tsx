import { countLanded, type Drill, getSuccessRate } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePreviousDrill } from '../../hooks/usePreviousDrill';
import { formatLastTime } from '../../lib/format/skating';
import { SyncBadge, useSyncLabel } from '../sync/SyncBadge';
import { AppText, Badge, Card, Divider, StatRow } from '../ui';
import { DrillStatusBadge } from './DrillStatusBadge';
import { TryRing } from './TryRing';
import { TryStrip } from './TryStrip';

export function DrillResult({ drill }: { drill: Drill }): ReactNode {
  const previousDrill = usePreviousDrill(drill);
  const syncLabel = useSyncLabel('drills', drill);
  const landedCount = countLanded(drill.tries);
  const hasImproved =
    drill.status === 'finished' &&
    previousDrill !== undefined &&
    (getSuccessRate(drill.tries) ?? 0) > (getSuccessRate(previousDrill.tries) ?? 0);

  return (
    <>
      <View className="grow items-center justify-center gap-3 py-3">
        <TryRing drill={drill} />
        <AppText weight="medium" className="text-center">
          {formatLastTime(previousDrill)}
        </AppText>
        <View className="flex-row flex-wrap justify-center gap-2">
          {hasImproved && <Badge tone="success" icon="trending-up" label="Better than last time" />}
          <DrillStatusBadge drill={drill} />
          <SyncBadge label={syncLabel} />
        </View>
      </View>
      <Card>
        <StatRow
          stats={[
            { label: 'Landed', value: String(landedCount) },
            { label: 'Missed', value: String(drill.tries.length - landedCount) },
            { label: 'Planned', value: String(drill.plannedTries) },
          ]}
        />
        {drill.tries.length > 0 && (
          <>
            <Divider />
            <TryStrip tries={drill.tries} />
          </>
        )}
      </Card>
    </>
  );
}
