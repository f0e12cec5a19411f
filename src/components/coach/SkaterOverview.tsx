import { isNewEntry } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompetitionAction } from '../../hooks/useCompetitionAction';
import type { LastVisit } from '../../store/coach/coachSelectors';
import { selectDraftIds } from '../../store/drafts/draftSelectors';
import { selectHasPulled, selectPrograms, selectRunThroughs } from '../../store/logs/logSelectors';
import { RunThroughCard } from '../log/RunThroughCard';
import { ProgramCard } from '../programs/ProgramCard';
import { EmptyCollection } from '../sync/LoadingFallback';
import { EmptyView, ListBody, ListRow, RowCard, Section, TintedIcon } from '../ui';
import { NewEntriesCard } from './NewEntriesCard';

const LATEST_RUN_THROUGH_COUNT = 2;

interface SkaterOverviewProps {
  skaterId: string;
  lastVisit: LastVisit;
  onRefresh: () => Promise<void>;
}

export function SkaterOverview({ skaterId, lastVisit, onRefresh }: SkaterOverviewProps): ReactNode {
  const navigation = useAppNavigation();
  const programs = useAppSelector((state) => selectPrograms(state, skaterId));
  const runThroughs = useAppSelector((state) => selectRunThroughs(state, skaterId));
  const hasPulled = useAppSelector((state) => selectHasPulled(state, skaterId, 'runThroughs'));
  const draftIds = useAppSelector((state) => selectDraftIds(state, skaterId, 'score'), shallowEqual);
  const competitionAction = useCompetitionAction(skaterId);

  return (
    <ListBody
      items={programs}
      getKey={({ id }) => id}
      onRefresh={onRefresh}
      header={
        <>
          {hasPulled && <NewEntriesCard skaterId={skaterId} lastVisit={lastVisit} />}
          {runThroughs.slice(0, LATEST_RUN_THROUGH_COUNT).map((runThrough) => (
            <RunThroughCard
              key={runThrough.id}
              runThrough={runThrough}
              isNew={isNewEntry(runThrough, lastVisit.seenUntil)}
            />
          ))}
          <RowCard>
            <ListRow
              title={competitionAction.label}
              leading={<TintedIcon name="trophy" tone="competition" />}
              onPress={competitionAction.onPress}
            />
          </RowCard>
          {programs.length > 0 && <Section title="Programs" />}
        </>
      }
      renderItem={(program) => (
        <ProgramCard
          program={program}
          isFeatured={false}
          openLabel="View"
          onOpen={() => navigation.navigate('ProgramDetail', { skaterId, id: program.id })}
          actionLabel={draftIds.includes(program.id) ? 'Continue score' : 'Score now'}
          onAction={() =>
            navigation.navigate('ScoreSheet', { skaterId, source: { type: 'programs', id: program.id } })
          }
        />
      )}
      empty={
        <EmptyCollection skaterId={skaterId} collection="programs" shape="panel">
          <EmptyView
            icon="musical-notes-outline"
            title="No programs yet"
            message="They appear here as soon as your skater creates them."
          />
        </EmptyCollection>
      }
    />
  );
}
