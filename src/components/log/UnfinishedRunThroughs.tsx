import { hasResult } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectDraft, selectDraftIds } from '../../store/drafts/draftSelectors';
import { BrandCard, BrandHeading, Button } from '../ui';

function UnfinishedCard({ skaterId, sourceId }: { skaterId: string; sourceId: string }): ReactNode {
  const navigation = useAppNavigation();
  const draft = useAppSelector((state) => selectDraft(state, { skaterId, type: 'runThrough', id: sourceId }));
  if (!draft) return null;

  return (
    <BrandCard
      header={
        <BrandHeading
          overline="Not saved yet"
          title={draft.programName}
          subtitle={`${draft.marks.filter(hasResult).length} of ${draft.marks.length} marked`}
        />
      }
    >
      <Button
        label="Continue run-through"
        onPress={() => navigation.navigate('RunThroughEditor', { sourceId })}
      />
    </BrandCard>
  );
}

export function UnfinishedRunThroughs({ skaterId }: { skaterId: string }): ReactNode {
  const sourceIds = useAppSelector((state) => selectDraftIds(state, skaterId, 'runThrough'), shallowEqual);
  return sourceIds.map((sourceId) => (
    <UnfinishedCard key={sourceId} skaterId={skaterId} sourceId={sourceId} />
  ));
}
