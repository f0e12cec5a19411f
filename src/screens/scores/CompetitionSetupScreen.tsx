import {
  applyPreviousCategory,
  applyProgram,
  createEmptyScoreDraft,
  isEventNameMissing,
} from '@edgemark/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { SegmentSelects } from '../../components/programs/SegmentSelects';
import { EventFields } from '../../components/scoreSheet/EventFields';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  DiscardSheet,
  ScrollBody,
  Section,
  StackHeader,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { AppRoutes, ScreenProps } from '../../lib/routes';
import { saveDraft } from '../../store/drafts/draftThunks';
import { selectSkaterLink } from '../../store/links/linkSelectors';
import { selectPrograms, selectScores } from '../../store/logs/logSelectors';
import { getScoreDraftKey } from '../../store/scores/getInitialScoreDraft';

export function CompetitionSetupScreen({ navigation, route }: ScreenProps<'CompetitionSetup'>): ReactNode {
  const { skaterId } = route.params;
  const dispatch = useAppDispatch();
  const skaterName = useAppSelector((state) => selectSkaterLink(state, skaterId)?.skaterName);
  const programs = useAppSelector((state) => selectPrograms(state, skaterId));
  const scores = useAppSelector((state) => selectScores(state, skaterId));
  const [draft, setDraft] = useState(() => createEmptyScoreDraft(randomUUID(), skaterId, 'competition'));
  const [programId, setProgramId] = useState(programs[0]?.id);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const program = programs.find(({ id }) => id === programId);
  const hasEventName = !isEventNameMissing(draft);
  const isProtocol = draft.entryMode === 'protocol';
  const guard = useLeaveGuard(hasEventName);

  function openSheet(): void {
    setWasSubmitted(true);
    if (!hasEventName) return;
    const params: AppRoutes['ScoreSheet'] = { skaterId, source: { type: 'competition' } };
    void dispatch(
      saveDraft(
        getScoreDraftKey(params),
        applyPreviousCategory(program ? applyProgram(draft, program) : draft, scores),
      ),
    );
    guard.leaveWithoutAsking(() => navigation.replace('ScoreSheet', params));
  }

  return (
    <SignedInScreen
      header={<StackHeader title="Competition result" subtitle={skaterName} />}
      footer={<Button label="Continue" onPress={openSheet} />}
    >
      <ScrollBody>
        <EventFields
          draft={draft}
          showsErrors={wasSubmitted}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
        <Section title="Elements">
          <ChipGroup>
            {programs.map(({ id, name }) => (
              <Chip key={id} label={name} isSelected={id === programId} onPress={() => setProgramId(id)} />
            ))}
            <Chip label="Type them in" isSelected={!program} onPress={() => setProgramId(undefined)} />
          </ChipGroup>
          {!program && (
            <ChipGroup>
              <SegmentSelects draft={draft} onChange={setDraft} />
            </ChipGroup>
          )}
        </Section>
        <Section title="Marks">
          <ChipGroup>
            <Chip
              label="Copy from protocol"
              isSelected={isProtocol}
              onPress={() => setDraft({ ...draft, entryMode: 'protocol' })}
            />
            <Chip
              label="Pick grades"
              isSelected={!isProtocol}
              onPress={() => setDraft({ ...draft, entryMode: 'grades' })}
            />
          </ChipGroup>
          <AppText variant="caption" className="px-1">
            {isProtocol
              ? 'Type the GOE points and component marks as the judges’ sheet prints them.'
              : 'Give each element a grade from −5 to +5, as in practice.'}
          </AppText>
        </Section>
      </ScrollBody>
      <DiscardSheet guard={guard} message="You will lose the event’s name and date." />
    </SignedInScreen>
  );
}
