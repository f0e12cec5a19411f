import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCode } from '../../lib/format/skating';
import { selectDraft, selectDraftIds } from '../../store/drafts/draftSelectors';
import { selectDrills, selectHasPulled } from '../../store/logs/logSelectors';
import { EmptyCollection } from '../sync/LoadingFallback';
import { BrandCard, BrandHeading, Button, type ButtonProps, EmptyView, ListBody } from '../ui';
import { DrillCard } from './DrillCard';

function ResumeCard({ skaterId, id }: { skaterId: string; id: string }): ReactNode {
  const navigation = useAppNavigation();
  const drill = useAppSelector((state) => selectDraft(state, { skaterId, type: 'drill', id }));
  if (!drill) return null;

  const { code, tries, plannedTries } = drill;
  return (
    <BrandCard
      header={
        <BrandHeading
          overline="Drill in progress"
          title={formatCode(code)}
          subtitle={`${tries.length} of ${plannedTries} tries recorded`}
        />
      }
    >
      <Button
        label="Resume drill"
        icon="play"
        onPress={() => navigation.navigate('Drill', { skaterId, id, code, plannedTries })}
      />
    </BrandCard>
  );
}

export function DrillList({
  skaterId,
  onRefresh,
}: {
  skaterId: string;
  onRefresh: () => Promise<void>;
}): ReactNode {
  const navigation = useAppNavigation();
  const drills = useAppSelector((state) => selectDrills(state, skaterId));
  const draftIds = useAppSelector((state) => selectDraftIds(state, skaterId, 'drill'), shallowEqual);
  const isEmpty =
    useAppSelector((state) => selectHasPulled(state, skaterId, 'drills')) && drills.length === 0;
  const startAction: ButtonProps = {
    label: 'Start drill',
    icon: 'play',
    variant: draftIds.length > 0 ? 'secondary' : 'primary',
    onPress: () => navigation.navigate('DrillSetup', { skaterId }),
  };

  return (
    <ListBody
      items={drills}
      getKey={({ id }) => id}
      renderItem={(drill) => <DrillCard drill={drill} />}
      onRefresh={onRefresh}
      header={
        <>
          {draftIds.map((id) => (
            <ResumeCard key={id} skaterId={skaterId} id={id} />
          ))}
          {!isEmpty && <Button {...startAction} />}
        </>
      }
      empty={
        <EmptyCollection skaterId={skaterId} collection="drills">
          <EmptyView
            icon="repeat"
            title="No drills yet"
            message="Pick one element, try it again and again, and see how often it lands."
            action={startAction}
          />
        </EmptyCollection>
      }
    />
  );
}
