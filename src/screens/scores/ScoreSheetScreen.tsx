import {
  type CoachLink,
  evaluateScoreDraft,
  getScoreScope,
  isEventNameMissing,
  MAX_SCORE_NOTE_LENGTH,
  type ScoreDraft,
  type ScoreRequest,
} from '@edgemark/domain';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { TableSeasonNotice } from '../../components/elements/TableSeasonNotice';
import { ComponentsSection } from '../../components/scoreSheet/ComponentsSection';
import { DeductionsSection } from '../../components/scoreSheet/DeductionsSection';
import { ElementsSection } from '../../components/scoreSheet/ElementsSection';
import { EventFields } from '../../components/scoreSheet/EventFields';
import { FactorsSection } from '../../components/scoreSheet/FactorsSection';
import { OfficialTotalSection } from '../../components/scoreSheet/OfficialTotalSection';
import { ScoreSheetHeader } from '../../components/scoreSheet/ScoreSheetHeader';
import { MissingRecordScreen } from '../../components/sync/MessageScreen';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { NoteField, ScrollBody, TotalFooter } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDraft } from '../../hooks/useDraft';
import { useInitialValue } from '../../hooks/useInitialValue';
import { useScoreSteps } from '../../hooks/useScoreSteps';
import { playSuccessHaptic } from '../../lib/device/haptics';
import { formatPoints } from '../../lib/format/numbers';
import { getFirstName } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';
import { selectSkaterLink } from '../../store/links/linkSelectors';
import { getInitialScoreDraft, getScoreDraftKey } from '../../store/scores/getInitialScoreDraft';
import { saveScore } from '../../store/scores/scoreThunks';

/** Names what still prevents saving. */
function getTotalCaption(draft: ScoreDraft, incompleteCount: number): string {
  if (draft.category === null) return 'Choose a category';
  if (draft.elements.length === 0) return 'Add the elements';
  if (incompleteCount > 0) return `Total so far · ${incompleteCount} to go`;
  return isEventNameMissing(draft) ? 'Add the event name' : 'Total';
}

function ScoreSheet({
  navigation,
  route,
  link,
  initialDraft,
}: ScreenProps<'ScoreSheet'> & { link: CoachLink; initialDraft: ScoreDraft }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const dispatch = useAppDispatch();
  const { draft, updateDraft, discardDraft } = useDraft(getScoreDraftKey(route.params), initialDraft);
  const evaluation = evaluateScoreDraft(draft);
  const { scrollRef, elementSteps, componentSteps } = useScoreSteps(draft, evaluation);
  const sectionProps = { draft, evaluation, updateDraft };
  const skaterFirstName = getFirstName(link.skaterName);

  const save = useAsyncAction(async (request: ScoreRequest) => {
    await dispatch(saveScore(request));
    await discardDraft();
    playSuccessHaptic();
    if (!navigation.isFocused()) return;
    if (route.params.source.type === 'scores') navigation.goBack();
    else navigation.replace('ScoreDetail', { skaterId: request.skaterId, id: request.id });
  });

  return (
    <SignedInScreen
      header={
        <ScoreSheetHeader
          {...sectionProps}
          link={link}
          onDiscard={() => discardDraft().then(navigation.goBack)}
        />
      }
      footer={
        <TotalFooter
          caption={getTotalCaption(draft, evaluation.incompleteCount)}
          total={evaluation.total === 0 ? '–' : formatPoints(evaluation.total)}
          errorMessage={save.errorMessage}
          action={{
            label: 'Save score',
            isDisabled: !evaluation.request,
            isLoading: save.isRunning,
            onPress: () => evaluation.request && save.run(evaluation.request),
          }}
        />
      }
    >
      <ScrollBody ref={scrollRef} fieldActionHeight={56}>
        <TableSeasonNotice season={getScoreScope(draft).season} />
        <ElementsSection {...sectionProps} {...elementSteps} skaterFirstName={skaterFirstName} />
        <ComponentsSection {...sectionProps} {...componentSteps} />
        <FactorsSection {...sectionProps} />
        <DeductionsSection {...sectionProps} skaterFirstName={skaterFirstName} />
        <OfficialTotalSection {...sectionProps} />
        <NoteField
          label="Note"
          placeholder={`${skaterFirstName} will see this with the score`}
          initialText={draft.note}
          maxLength={MAX_SCORE_NOTE_LENGTH}
          onChangeText={(note) => updateDraft((current) => ({ ...current, note }))}
        />
        <EventFields
          draft={draft}
          showsErrors
          onChange={(changes) => updateDraft((current) => ({ ...current, ...changes }))}
        />
      </ScrollBody>
    </SignedInScreen>
  );
}

export function ScoreSheetScreen(screenProps: ScreenProps<'ScoreSheet'>): ReactNode {
  const { params } = screenProps.route;
  const link = useAppSelector((state) => selectSkaterLink(state, params.skaterId));
  const initialDraft = useInitialValue((state) => getInitialScoreDraft(state, params, randomUUID()));
  return link && initialDraft ? (
    <ScoreSheet {...screenProps} link={link} initialDraft={initialDraft} />
  ) : (
    <MissingRecordScreen recordName="entry" />
  );
}
