import {
  collectDrillTries,
  collectMarkDetails,
  computeGoeAverages,
  type Frequency,
  getElementName,
  type GoeAverages,
} from '@edgemark/domain';
import { type ReactNode, useMemo } from 'react';

import { ResultBar } from '../../components/charts/ResultBar';
import { MarkCountRow } from '../../components/log/MarkCountRow';
import { ResultIcon } from '../../components/log/ResultIcon';
import { WeeklyRateCard } from '../../components/season/WeeklyRateCard';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import {
  AppText,
  Badge,
  Card,
  ChipGroup,
  ListBody,
  ListRow,
  Section,
  StackHeader,
  StatRow,
} from '../../components/ui';
import { EDGE_LABELS, LANDING_LABELS, RESULT_LABELS } from '../../constants/labels';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSeasonStatistics } from '../../hooks/useSeason';
import { formatRelativeDate } from '../../lib/format/dates';
import { formatSigned } from '../../lib/format/numbers';
import { formatCode, formatTries, joinDetails, listMarkDetails } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';
import {
  selectSeasonDrills,
  selectSeasonRunThroughs,
  selectSeasonScores,
} from '../../store/logs/seasonSelectors';

function GoeCard({ gradedCount, grade, points }: GoeAverages): ReactNode {
  return (
    <Card>
      <AppText variant="overline">GOE from coaches</AppText>
      {points === null ? (
        <AppText color="muted">No coach has graded this element this season.</AppText>
      ) : (
        <StatRow
          stats={[
            { label: 'Average grade', value: grade === null ? '–' : formatSigned(grade, 2) },
            { label: 'In points', value: formatSigned(points, 2) },
            { label: 'Times scored', value: String(gradedCount) },
          ]}
        />
      )}
    </Card>
  );
}

interface FrequencyListProps<Value extends string> {
  title: string;
  frequencies: Frequency<Value>[];
  labels: Record<Value, string>;
}

function FrequencyList<Value extends string>({
  title,
  frequencies,
  labels,
}: FrequencyListProps<Value>): ReactNode {
  return (
    <ChipGroup title={title}>
      {frequencies.map(({ value, count }, index) => (
        <Badge key={value} tone={index === 0 ? 'accent' : 'muted'} label={`${labels[value]} × ${count}`} />
      ))}
      {frequencies.length === 0 && <AppText color="muted">None recorded</AppText>}
    </ChipGroup>
  );
}

export function ElementDetailScreen({ navigation, route }: ScreenProps<'ElementDetail'>): ReactNode {
  const { skaterId, season, elementKey } = route.params;
  const element = useSeasonStatistics(skaterId, season).elements.find(({ key }) => key === elementKey);
  const runThroughs = useAppSelector((state) => selectSeasonRunThroughs(state, skaterId, season));
  const scores = useAppSelector((state) => selectSeasonScores(state, skaterId, season));
  const drills = useAppSelector((state) => selectSeasonDrills(state, skaterId, season));
  const { edges, landings, marksWithNotes } = useMemo(
    () => collectMarkDetails(elementKey, runThroughs),
    [elementKey, runThroughs],
  );

  return (
    <SignedInScreen
      header={
        <StackHeader
          title={formatCode(elementKey)}
          subtitle={joinDetails([getElementName(elementKey), season])}
        />
      }
    >
      <ListBody
        isGrouped
        items={marksWithNotes}
        getKey={({ runThroughId, mark }) => `${runThroughId}/${mark.programElementId}`}
        header={
          <>
            {element ? (
              <>
                <WeeklyRateCard
                  skaterId={skaterId}
                  season={season}
                  element={element}
                  heading={
                    <AppText variant="figure" className="shrink">
                      {formatCode(elementKey)}
                    </AppText>
                  }
                />
                <Card>
                  <AppText variant="overline">Whole season</AppText>
                  <MarkCountRow counts={element.counts} />
                  <ResultBar counts={element.counts} />
                </Card>
              </>
            ) : (
              <Card>
                <StatRow
                  stats={[
                    { label: 'In drills', value: formatTries(collectDrillTries(elementKey, drills)) },
                    { label: 'In programs', value: '–' },
                  ]}
                />
              </Card>
            )}
            <GoeCard {...computeGoeAverages(elementKey, scores)} />
            <Card>
              <FrequencyList title="Most common edges" frequencies={edges} labels={EDGE_LABELS} />
              <FrequencyList title="Most common landings" frequencies={landings} labels={LANDING_LABELS} />
            </Card>
            <Section title="Notes" />
          </>
        }
        renderItem={({ runThroughId, date, mark }) => (
          <ListRow
            title={mark.note ?? ''}
            subtitle={joinDetails([
              formatRelativeDate(date),
              RESULT_LABELS[mark.result],
              ...listMarkDetails(mark),
            ])}
            leading={<ResultIcon result={mark.result} size={36} />}
            onPress={() => navigation.navigate('RunThroughDetail', { skaterId, id: runThroughId })}
          />
        )}
        empty={
          <Card>
            <AppText color="muted">No notes on this element this season.</AppText>
          </Card>
        }
      />
    </SignedInScreen>
  );
}
