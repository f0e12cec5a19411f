import { getElementName, listElementRates } from '@edgemark/domain';
import { type ReactNode, useMemo, useState } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useSeasonStatistics } from '../../hooks/useSeason';
import { formatPercent } from '../../lib/format/numbers';
import { formatCode, joinDetails } from '../../lib/format/skating';
import { selectSeasonDrills } from '../../store/logs/seasonSelectors';
import { EmptyCollection } from '../sync/LoadingFallback';
import { Button, EmptyView, ListBody, ListRow, Section, Select } from '../ui';
import { ElementRankings } from './ElementRankings';
import type { SeasonSectionProps } from './SeasonScores';
import { WeeklyRateCard } from './WeeklyRateCard';

export function SeasonElements({ skaterId, season, onRefresh }: SeasonSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const isOwner = useIsOwner(skaterId);
  const statistics = useSeasonStatistics(skaterId, season);
  const { elements, mostFailed } = statistics;
  const drills = useAppSelector((state) => selectSeasonDrills(state, skaterId, season));
  const rates = useMemo(() => listElementRates(elements, drills), [elements, drills]);
  const options = useMemo(
    () =>
      elements.map(({ key }) => ({ value: key, label: formatCode(key), description: getElementName(key) })),
    [elements],
  );
  const [selectedKey, setSelectedKey] = useState<string>();

  const element = elements.find(({ key }) => key === selectedKey) ?? mostFailed[0] ?? elements[0];
  const openElement = (elementKey: string): void =>
    navigation.navigate('ElementDetail', { skaterId, season, elementKey });
  const logAction = { label: 'Go to Log', onPress: () => navigation.navigate('Home', { screen: 'Log' }) };

  return (
    <ListBody
      isGrouped
      items={rates}
      getKey={({ key }) => key}
      onRefresh={onRefresh}
      header={
        <>
          {element && (
            <>
              <WeeklyRateCard
                skaterId={skaterId}
                season={season}
                element={element}
                heading={
                  <Select
                    title="Element"
                    appearance="figure"
                    options={options}
                    value={element.key}
                    onChange={setSelectedKey}
                  />
                }
              >
                <Button
                  label="Details and notes"
                  variant="secondary"
                  size="regular"
                  onPress={() => openElement(element.key)}
                />
              </WeeklyRateCard>
              <ElementRankings statistics={statistics} onOpen={openElement} />
            </>
          )}
          {rates.length > 0 && <Section title="All elements" />}
        </>
      }
      renderItem={({ key, programRate, drillRate }) => (
        <ListRow
          title={formatCode(key)}
          subtitle={joinDetails([
            programRate === null ? 'Not attempted in programs' : `${formatPercent(programRate)} in programs`,
            drillRate !== null && `${formatPercent(drillRate)} in drills`,
          ])}
          onPress={() => openElement(key)}
        />
      )}
      empty={
        <EmptyCollection skaterId={skaterId} collection="runThroughs" shape="panel">
          <EmptyView
            icon="stats-chart-outline"
            title="No marks yet"
            message="After a few run-throughs, this shows what is improving and what keeps failing."
            action={isOwner ? logAction : undefined}
          />
        </EmptyCollection>
      }
    />
  );
}
