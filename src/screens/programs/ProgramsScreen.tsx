import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { ProgramCard } from '../../components/programs/ProgramCard';
import { EmptyCollection } from '../../components/sync/LoadingFallback';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { CircleButton, EmptyView, ListBody, TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentSeason } from '../../hooks/useSeason';
import { selectUserId } from '../../store/account/accountSelectors';
import { selectDraftIds } from '../../store/drafts/draftSelectors';
import { selectPrograms } from '../../store/logs/logSelectors';
import { syncAccount } from '../../store/sync/syncAccount';

export function ProgramsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const season = useCurrentSeason();
  const skaterId = useAppSelector(selectUserId);
  const programs = useAppSelector((state) => selectPrograms(state, skaterId));
  const draftIds = useAppSelector((state) => selectDraftIds(state, skaterId, 'runThrough'), shallowEqual);
  const createProgram = (): void => navigation.navigate('ProgramEditor', {});

  return (
    <SignedInScreen
      header={
        <TabHeader title="Programs" subtitle={`Season ${season}`}>
          <CircleButton label="New program" icon="add" isFilled onPress={createProgram} />
        </TabHeader>
      }
    >
      <ListBody
        items={programs}
        getKey={({ id }) => id}
        onRefresh={() => dispatch(syncAccount())}
        renderItem={(program) => (
          <ProgramCard
            program={program}
            isFeatured={program === programs[0]}
            openLabel="Edit"
            onOpen={() => navigation.navigate('ProgramEditor', { programId: program.id })}
            actionLabel={draftIds.includes(program.id) ? 'Continue run-through' : 'Log run-through'}
            onAction={() => navigation.navigate('RunThroughEditor', { sourceId: program.id })}
          />
        )}
        empty={
          <EmptyCollection skaterId={skaterId} collection="programs" shape="panel">
            <EmptyView
              title="Create your first program"
              message="Add your elements in the order you skate them, like 2A, 3Lz+3T or CCoSp4."
              action={{ label: 'Create', icon: 'add', onPress: createProgram }}
            />
          </EmptyCollection>
        }
      />
    </SignedInScreen>
  );
}
