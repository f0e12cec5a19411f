import { computePlannedBaseValue } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { PlannedElementSummary } from '../../components/elements/PlannedElementSummary';
import { TableSeasonNotice } from '../../components/elements/TableSeasonNotice';
import { MissingRecordScreen } from '../../components/sync/MessageScreen';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { RowCard, ScrollBody, StackHeader, TotalFooter } from '../../components/ui';
import { useAppSelector } from '../../hooks/storeHooks';
import { formatElementValue } from '../../lib/format/numbers';
import { formatSegment, joinDetails } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';
import { selectRecord } from '../../store/logs/logSelectors';

/** A coach's read-only view of a program. */
export function ProgramDetailScreen({ navigation, route }: ScreenProps<'ProgramDetail'>): ReactNode {
  const { skaterId, id } = route.params;
  const program = useAppSelector((state) => selectRecord(state, 'programs', route.params));
  if (!program) return <MissingRecordScreen recordName="program" />;

  return (
    <SignedInScreen
      header={
        <StackHeader title={program.name} subtitle={joinDetails([formatSegment(program), program.season])} />
      }
      footer={
        <TotalFooter
          caption="Base value"
          total={formatElementValue(computePlannedBaseValue(program.elements, program))}
          action={{
            label: 'Score now',
            onPress: () => navigation.navigate('ScoreSheet', { skaterId, source: { type: 'programs', id } }),
          }}
        />
      }
    >
      <ScrollBody>
        <TableSeasonNotice season={program.season} />
        <RowCard>
          {program.elements.map((element) => (
            <PlannedElementSummary key={element.id} element={element} scope={program} />
          ))}
        </RowCard>
      </ScrollBody>
    </SignedInScreen>
  );
}
