import {
  completeRunThrough,
  createRunThroughDraft,
  hasResult,
  markRemainingClean,
  type MarkResult,
  type RunThrough,
  type RunThroughDraft,
  updateMark,
} from '@edgemark/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { MarkDetailSheet } from '../../components/log/MarkDetailSheet';
import { MarkColumnHeader, MarkRow } from '../../components/log/MarkRow';
import { MissingRecordScreen } from '../../components/sync/MessageScreen';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import {
  AppText,
  Button,
  DateSheet,
  DiscardSheet,
  ErrorNotice,
  RowCard,
  ScrollBody,
  StackHeader,
} from '../../components/ui';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDraft } from '../../hooks/useDraft';
import { useInitialValue } from '../../hooks/useInitialValue';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { playSuccessHaptic, playTapHaptic } from '../../lib/device/haptics';
import { formatNamedDate } from '../../lib/format/dates';
import type { ScreenProps } from '../../lib/routes';
import { selectUserId } from '../../store/account/accountSelectors';
import { selectDraft } from '../../store/drafts/draftSelectors';
import { selectRecord } from '../../store/logs/logSelectors';
import { saveRecord } from '../../store/sync/writes';

function RunThroughForm({
  sourceId,
  initialDraft,
}: {
  sourceId: string;
  initialDraft: RunThroughDraft;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { draft, isStored, updateDraft, discardDraft } = useDraft(
    { skaterId: initialDraft.skaterId, type: 'runThrough', id: sourceId },
    initialDraft,
  );
  const [detailIndex, setDetailIndex] = useState(-1);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const guard = useLeaveGuard(isStored);

  const isEditing = sourceId === draft.id;
  const runThrough = completeRunThrough(draft);
  const detailMark = draft.marks[detailIndex];

  const markElement = useCallback(
    (index: number, result: MarkResult) => {
      playTapHaptic();
      updateDraft((current) => updateMark(current, index, { result }));
    },
    [updateDraft],
  );

  function markRestClean(): void {
    playTapHaptic();
    updateDraft(markRemainingClean);
  }

  const save = useAsyncAction(async (record: RunThrough) => {
    await dispatch(saveRecord('runThroughs', record));
    await discardDraft();
    playSuccessHaptic();
    guard.leaveWithoutAsking(
      isEditing ? navigation.goBack : () => navigation.popTo('Home', { screen: 'Log' }),
    );
  });

  return (
    <SignedInScreen
      header={
        <StackHeader
          title={draft.programName}
          subtitle={formatNamedDate(draft.date)}
          subtitleAction={{ label: 'Date', onPress: () => setIsDateSheetOpen(true) }}
        />
      }
      footer={
        <>
          <ErrorNotice message={save.errorMessage} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Mark the rest clean"
              variant="secondary"
              className="max-w-full grow"
              isDisabled={runThrough !== undefined}
              onPress={markRestClean}
            />
            <Button
              label="Save"
              className="grow-[8]"
              isDisabled={!runThrough}
              onPress={() => runThrough && save.run(runThrough)}
            />
          </View>
        </>
      }
    >
      <ScrollBody>
        <RowCard>
          <MarkColumnHeader progress={`${draft.marks.filter(hasResult).length} of ${draft.marks.length}`} />
          {draft.marks.map((mark, index) => (
            <MarkRow
              key={mark.programElementId}
              index={index}
              mark={mark}
              discipline={draft.discipline}
              onMark={markElement}
              onOpenDetails={setDetailIndex}
            />
          ))}
        </RowCard>
        <AppText variant="caption" className="px-4">
          Tap an element to add its edge, its landing or a note.
        </AppText>
      </ScrollBody>
      {detailMark && (
        <MarkDetailSheet
          index={detailIndex}
          mark={detailMark}
          onChange={(changes) => updateDraft((current) => updateMark(current, detailIndex, changes))}
          onClose={() => setDetailIndex(-1)}
        />
      )}
      {isDateSheetOpen && (
        <DateSheet
          date={draft.date}
          onChange={(date) => updateDraft((current) => ({ ...current, date }))}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
      <DiscardSheet
        guard={guard}
        message="You will lose the marks that you have not saved."
        onDiscard={discardDraft}
      />
    </SignedInScreen>
  );
}

export function RunThroughEditorScreen({ route }: ScreenProps<'RunThroughEditor'>): ReactNode {
  const { sourceId } = route.params;
  const initialDraft = useInitialValue((state) => {
    const key = { skaterId: selectUserId(state), id: sourceId };
    const program = selectRecord(state, 'programs', key);
    return (
      selectDraft(state, { ...key, type: 'runThrough' }) ??
      (program ? createRunThroughDraft(randomUUID(), program) : selectRecord(state, 'runThroughs', key))
    );
  });

  return initialDraft ? (
    <RunThroughForm sourceId={sourceId} initialDraft={initialDraft} />
  ) : (
    <MissingRecordScreen recordName="program" />
  );
}
