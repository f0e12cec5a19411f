import { countAttempts, type ElementStatistics, type SeasonStatistics } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPercent } from '../../lib/format/numbers';
import { formatCode, formatFailures } from '../../lib/format/skating';
import { ResultBar } from '../charts/ResultBar';
import { AppText, Badge, CardTitle, ListRow, RowCard, TintedIcon, Touchable } from '../ui';

const MAX_ROW_COUNT = 5;

interface RowProps {
  element: ElementStatistics;
  onOpen: (elementKey: string) => void;
}

function FailureRow({ element: { key, counts }, onOpen }: RowProps): ReactNode {
  const caption = `${formatFailures(counts)} in ${countAttempts(counts)}`;
  return (
    <Touchable aria-label={`${key}: ${caption}`} onPress={() => onOpen(key)} className="gap-2 py-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label" className="shrink">
          {formatCode(key)}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
      <ResultBar counts={counts} />
    </Touchable>
  );
}

function ImprovingRow({ element: { key, trend }, onOpen }: RowProps): ReactNode {
  const change = `${formatPercent(trend?.previousRate ?? null)} to ${formatPercent(trend?.recentRate ?? null)}`;
  return (
    <ListRow
      title={formatCode(key)}
      accessibilityLabel={`${key}: ${change} clean`}
      trailing={<Badge tone="success" icon="trending-up" label={change} />}
      onPress={() => onOpen(key)}
    />
  );
}

export function ElementRankings({
  statistics: { mostFailed, improving },
  onOpen,
}: {
  statistics: SeasonStatistics;
  onOpen: RowProps['onOpen'];
}): ReactNode {
  return (
    <>
      <RowCard>
        <CardTitle title="Fails most often" />
        {mostFailed.slice(0, MAX_ROW_COUNT).map((element) => (
          <FailureRow key={element.key} element={element} onOpen={onOpen} />
        ))}
        {mostFailed.length === 0 && (
          <ListRow
            title="No errors or falls"
            subtitle="Every attempt this season was clean."
            leading={<TintedIcon name="sparkles" tone="success" />}
          />
        )}
      </RowCard>
      <RowCard>
        <CardTitle title="Improving" />
        {improving.slice(0, MAX_ROW_COUNT).map((element) => (
          <ImprovingRow key={element.key} element={element} onOpen={onOpen} />
        ))}
        <AppText variant="caption" className="py-3">
          {`${improving.length === 0 ? 'Nothing yet. ' : ''}This compares the clean rate of the last four weeks with the four before, and needs five attempts in each.`}
        </AppText>
      </RowCard>
    </>
  );
}
