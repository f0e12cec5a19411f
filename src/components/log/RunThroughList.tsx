import { type ReactNode, useMemo, useState } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { formatDate } from '../../lib/format/dates';
import { formatCount } from '../../lib/format/numbers';
import { selectRunThroughs } from '../../store/logs/logSelectors';
import { EmptyCollection } from '../sync/LoadingFallback';
import { EmptyView, type EmptyViewProps, ListBody, Notice } from '../ui';
import { RunThroughCard } from './RunThroughCard';
import { TrainingCalendar } from './TrainingCalendar';

interface RunThroughListProps {
  skaterId: string;
  header?: ReactNode;
  empty: EmptyViewProps;
  onRefresh: () => Promise<void>;
}

export function RunThroughList({ skaterId, header, empty, onRefresh }: RunThroughListProps): ReactNode {
  const runThroughs = useAppSelector((state) => selectRunThroughs(state, skaterId));
  const trainingDates = useMemo(() => new Set(runThroughs.map(({ date }) => date)), [runThroughs]);
  const [filter, setFilter] = useState<{ date: string; recordCount: number }>();

  // The filter ends when a run-through is added, so that it cannot hide one that was just saved.
  const selectedDate = filter && runThroughs.length <= filter.recordCount ? filter.date : undefined;
  const visibleRunThroughs = selectedDate
    ? runThroughs.filter(({ date }) => date === selectedDate)
    : runThroughs;

  return (
    <ListBody
      items={visibleRunThroughs}
      getKey={({ id }) => id}
      renderItem={(runThrough) => <RunThroughCard runThrough={runThrough} />}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          {runThroughs.length > 0 && (
            <TrainingCalendar
              selectedDate={selectedDate}
              markedDates={trainingDates}
              onSelect={(date) =>
                setFilter(date === selectedDate ? undefined : { date, recordCount: runThroughs.length })
              }
            />
          )}
          {selectedDate ? (
            <Notice
              tone="accent"
              icon="calendar"
              message={`${formatCount(visibleRunThroughs.length, 'run-through')} on ${formatDate(selectedDate)}`}
              action={{ label: 'Show all', onPress: () => setFilter(undefined) }}
            />
          ) : null}
        </>
      }
      empty={
        runThroughs.length === 0 && (
          <EmptyCollection skaterId={skaterId} collection="runThroughs">
            <EmptyView icon="checkmark-circle-outline" {...empty} />
          </EmptyCollection>
        )
      }
    />
  );
}
