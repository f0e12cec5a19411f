import { type ReactNode, useState } from 'react';

import { RunThroughList } from '../../components/log/RunThroughList';
import { UnfinishedRunThroughs } from '../../components/log/UnfinishedRunThroughs';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { CircleButton, OptionSheet, TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../lib/format/numbers';
import { formatSegment } from '../../lib/format/skating';
import { selectUserId } from '../../store/account/accountSelectors';
import { selectPrograms, selectRunThroughs } from '../../store/logs/logSelectors';
import { syncAccount } from '../../store/sync/syncAccount';

export function LogScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const skaterId = useAppSelector(selectUserId);
  const programs = useAppSelector((state) => selectPrograms(state, skaterId));
  const runThroughCount = useAppSelector((state) => selectRunThroughs(state, skaterId).length);
  const [isChoosingProgram, setIsChoosingProgram] = useState(false);
  const [firstProgram] = programs;

  const openEditor = (sourceId: string): void => navigation.navigate('RunThroughEditor', { sourceId });

  function startRunThrough(): void {
    if (!firstProgram) navigation.navigate('ProgramEditor', {});
    else if (programs.length === 1) openEditor(firstProgram.id);
    else setIsChoosingProgram(true);
  }

  return (
    <SignedInScreen
      header={
        <TabHeader title="Log" subtitle={formatCount(runThroughCount, 'run-through')}>
          {firstProgram && (
            <CircleButton label="New run-through" icon="add" isFilled onPress={startRunThrough} />
          )}
        </TabHeader>
      }
    >
      <RunThroughList
        skaterId={skaterId}
        header={<UnfinishedRunThroughs skaterId={skaterId} />}
        onRefresh={() => dispatch(syncAccount())}
        empty={{
          title: 'No run-throughs yet',
          message: firstProgram
            ? 'Give each element one mark. It takes about 30 seconds.'
            : 'Create a program first, then mark how each element went.',
          action: {
            label: firstProgram ? 'Log run-through' : 'Create a program',
            icon: 'add',
            onPress: startRunThrough,
          },
        }}
      />
      {isChoosingProgram && (
        <OptionSheet
          title="Which program?"
          options={programs.map((program) => ({
            value: program.id,
            label: program.name,
            description: formatSegment(program),
          }))}
          value={null}
          onChange={openEditor}
          onClose={() => setIsChoosingProgram(false)}
        />
      )}
    </SignedInScreen>
  );
}
