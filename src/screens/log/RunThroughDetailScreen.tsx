import { countMarks } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MarkCountRow } from '../../components/log/MarkCountRow';
import { MarkSummaryRow } from '../../components/log/MarkSummaryRow';
import { ScoreRow } from '../../components/scores/ScoreRow';
import { MissingRecordScreen } from '../../components/sync/MessageScreen';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { SyncBadge, useSyncLabel } from '../../components/sync/SyncBadge';
import {
  ActionMenu,
  AppText,
  BrandCard,
  BrandHeading,
  Button,
  CardTitle,
  ConfirmSheet,
  RowCard,
  ScrollBody,
  StackHeader,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useIsOwner } from '../../hooks/useIsOwner';
import { formatDate } from '../../lib/format/dates';
import { formatCleanCount, formatSegment } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';
import { selectDraft } from '../../store/drafts/draftSelectors';
import { selectRecord, selectScoresByRunThrough } from '../../store/logs/logSelectors';
import { deleteRecord } from '../../store/sync/writes';

export function RunThroughDetailScreen({ navigation, route }: ScreenProps<'RunThroughDetail'>): ReactNode {
  const { skaterId, id } = route.params;
  const dispatch = useAppDispatch();
  const isOwner = useIsOwner(skaterId);
  const runThrough = useAppSelector((state) => selectRecord(state, 'runThroughs', route.params));
  const scores = useAppSelector((state) => selectScoresByRunThrough(state, skaterId).get(id));
  const hasScoreDraft = useAppSelector(
    (state) => selectDraft(state, { skaterId, type: 'score', id }) !== undefined,
  );
  const syncLabel = useSyncLabel('runThroughs', route.params);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!runThrough) return <MissingRecordScreen recordName="run-through" />;

  return (
    <SignedInScreen
      header={
        <StackHeader title={runThrough.programName} subtitle={formatDate(runThrough.date, 'EEEE d MMM yyyy')}>
          {isOwner && (
            <ActionMenu
              title="Run-through"
              actions={[
                {
                  label: 'Edit marks',
                  icon: 'pencil',
                  onPress: () => navigation.navigate('RunThroughEditor', { sourceId: id }),
                },
                {
                  label: 'Delete run-through',
                  icon: 'trash',
                  isDestructive: true,
                  onPress: () => setIsConfirmingDelete(true),
                },
              ]}
            />
          )}
        </StackHeader>
      }
      footer={
        !isOwner && (
          <Button
            label={hasScoreDraft ? 'Continue score' : 'Score this run-through'}
            icon="ribbon"
            onPress={() =>
              navigation.navigate('ScoreSheet', { skaterId, source: { type: 'runThroughs', id } })
            }
          />
        )
      }
    >
      <ScrollBody>
        <BrandCard
          header={
            <>
              <BrandHeading overline={formatSegment(runThrough)} title={formatCleanCount(runThrough.marks)} />
              <SyncBadge label={syncLabel} />
            </>
          }
        >
          <MarkCountRow counts={countMarks(runThrough.marks)} />
        </BrandCard>
        {scores && (
          <RowCard>
            <CardTitle title="Scores" />
            {scores.map((score) => (
              <View key={score.id}>
                <ScoreRow score={score} />
                {score.note ? (
                  <View className="mb-3 rounded-2xl bg-fill px-3 py-2">
                    <AppText>{score.note}</AppText>
                  </View>
                ) : null}
              </View>
            ))}
          </RowCard>
        )}
        <RowCard>
          <CardTitle title="Marks" />
          {runThrough.marks.map((mark) => (
            <MarkSummaryRow key={mark.programElementId} mark={mark} discipline={runThrough.discipline} />
          ))}
        </RowCard>
      </ScrollBody>
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this run-through?"
          message="You will lose its marks and notes. Its scores stay in your season."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteRecord('runThroughs', runThrough)).then(navigation.goBack)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </SignedInScreen>
  );
}
