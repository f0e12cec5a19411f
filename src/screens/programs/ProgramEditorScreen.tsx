import {
  addProgramElements,
  computePlannedBaseValue,
  createProgramDraft,
  duplicateProgram,
  findProgramErrors,
  MAX_ELEMENT_COUNT,
  normalizeProgram,
  parseElementList,
  type ParseOptions,
  type Program,
  type ProgramError,
} from '@edgemark/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { AddElementsField } from '../../components/elements/AddElementsField';
import { ProgramElementList } from '../../components/programs/ProgramElementList';
import { ProgramFields } from '../../components/programs/ProgramFields';
import { ProgramMenu } from '../../components/programs/ProgramMenu';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { AppText, DiscardSheet, StackHeader, TotalFooter } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useInitialValue } from '../../hooks/useInitialValue';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { formatCount, formatElementValue } from '../../lib/format/numbers';
import type { ScreenProps } from '../../lib/routes';
import { selectUserId } from '../../store/account/accountSelectors';
import { selectPrograms } from '../../store/logs/logSelectors';
import { saveRecord } from '../../store/sync/writes';

const ERROR_MESSAGES: Record<ProgramError | 'unaddedText', string> = {
  missingName: 'Give your program a name.',
  missingElements: 'Add at least one element.',
  invalidElement: 'Change or delete the elements that this discipline does not have.',
  unaddedText: 'Some text in the element field could not be added. Fix it or clear it.',
};

export function ProgramEditorScreen({ navigation, route }: ScreenProps<'ProgramEditor'>): ReactNode {
  const { programId } = route.params;
  const dispatch = useAppDispatch();
  const skaterId = useAppSelector(selectUserId);
  const initialProgram = useInitialValue((state) => {
    const programs = selectPrograms(state, skaterId);
    return (
      programs.find(({ id }) => id === programId) ??
      createProgramDraft(randomUUID(), skaterId, programs[0]?.discipline ?? 'singles')
    );
  });
  const [program, setProgram] = useState(initialProgram);
  const [codeText, setCodeText] = useState('');
  const [isCodeFieldFocused, setIsCodeFieldFocused] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const guard = useLeaveGuard(program !== initialProgram || codeText !== '');

  // Save also adds what is typed in the code field but not yet submitted.
  const parseOptions: ParseOptions = {
    season: program.season,
    discipline: program.discipline,
    usage: 'plan',
  };
  const typedList = parseElementList(codeText, parseOptions, MAX_ELEMENT_COUNT - program.elements.length);
  const completedProgram = addProgramElements(program, typedList.codes, randomUUID);
  const firstError =
    typedList.remainingItems.length > 0 ? 'unaddedText' : findProgramErrors(completedProgram)[0];
  const validationMessage = wasSubmitted && firstError ? ERROR_MESSAGES[firstError] : undefined;

  const save = useAsyncAction(async (target: Program) => {
    setWasSubmitted(true);
    if (firstError) return;
    await dispatch(saveRecord('programs', normalizeProgram(target)));
    guard.leaveWithoutAsking(navigation.goBack);
  });

  return (
    <SignedInScreen
      header={
        <StackHeader title={programId ? 'Edit program' : 'New program'}>
          {programId ? (
            <ProgramMenu
              program={initialProgram}
              onDuplicate={() => save.run(duplicateProgram(completedProgram, randomUUID()))}
              onDeleted={() => guard.leaveWithoutAsking(navigation.goBack)}
            />
          ) : null}
        </StackHeader>
      }
      footer={
        <TotalFooter
          caption={`${formatCount(program.elements.length, 'element')} · base value`}
          total={
            program.elements.length === 0
              ? '–'
              : formatElementValue(computePlannedBaseValue(program.elements, program))
          }
          errorMessage={save.errorMessage ?? validationMessage}
          action={{ label: 'Save', onPress: () => save.run(completedProgram) }}
        />
      }
    >
      <ProgramElementList
        program={program}
        onChange={setProgram}
        isCodeFieldFocused={isCodeFieldFocused}
        header={
          <ProgramFields
            program={program}
            nameError={firstError === 'missingName' ? validationMessage : undefined}
            onChange={setProgram}
          />
        }
        codeField={
          <>
            <AddElementsField
              options={parseOptions}
              text={codeText}
              onChangeText={setCodeText}
              onFocusChange={setIsCodeFieldFocused}
              elementCount={program.elements.length}
              onAdd={(codes) => setProgram(addProgramElements(program, codes, randomUUID))}
            />
            {codeText === '' && (
              <AppText variant="caption" className="px-4 pt-2">
                {program.elements.length === 0
                  ? 'Try 2A, double axel or ccosp4. You can paste a whole list too.'
                  : 'Tap to change an element. Hold = to drag it.'}
              </AppText>
            )}
          </>
        }
      />
      <DiscardSheet guard={guard} message="You will lose your changes to this program." />
    </SignedInScreen>
  );
}
