import {
  addDraftElements,
  type ElementEvaluation,
  getScoreScope,
  MAX_ELEMENT_COUNT,
  type ParseOptions,
  removeDraftElement,
  updateDraftElement,
} from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { RESULT_LABELS } from '../../constants/labels';
import { formatElementValue, formatPoints } from '../../lib/format/numbers';
import { joinDetails } from '../../lib/format/skating';
import { AddElementsField } from '../elements/AddElementsField';
import { ElementTitle } from '../elements/ElementTitle';
import { ElementValue } from '../elements/ElementValue';
import { NationalCodeButton } from '../elements/NationalCodeButton';
import { ResultIcon } from '../log/ResultIcon';
import { GoeBadge } from '../scores/GoeBadge';
import { AppText, Touchable } from '../ui';
import { ElementEditor } from './ElementEditor';
import type { StepSectionProps } from './sheetSection';
import { StepList } from './StepList';

function describeElement({ input, result }: ElementEvaluation): string {
  return joinDetails([
    result.baseValue === null ? result.noValueReason : `Base ${formatPoints(result.baseValue)}`,
    input.isSecondHalf && 'second half',
    input.bonus !== undefined && `bonus ${formatPoints(input.bonus)}`,
  ]);
}

function describeSkaterMark(
  { element: { skaterResult } }: ElementEvaluation,
  skaterFirstName: string,
): string | undefined {
  return skaterResult && `${skaterFirstName} marked ${RESULT_LABELS[skaterResult]}`;
}

interface ElementRowProps {
  position: number;
  evaluation: ElementEvaluation;
  skaterFirstName: string;
  onPress: () => void;
}

function ElementRow({ position, evaluation, skaterFirstName, onPress }: ElementRowProps): ReactNode {
  const { element, input, result, isComplete } = evaluation;
  const caption = describeElement(evaluation);
  const status = isComplete ? formatElementValue(result.value) : 'Needs GOE';
  return (
    <Touchable
      aria-label={`Element ${position}, ${input.code}: ${status}`}
      accessibilityHint={joinDetails([caption, describeSkaterMark(evaluation, skaterFirstName)])}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 py-2.5"
    >
      <AppText variant="caption" isNumeric className="min-w-4">
        {position}
      </AppText>
      {element.skaterResult && <ResultIcon result={element.skaterResult} size={26} />}
      <ElementTitle code={input.code} caption={caption} />
      {isComplete && result.value !== null && <GoeBadge element={input} />}
      {isComplete ? (
        <ElementValue result={result} />
      ) : (
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {status}
        </AppText>
      )}
    </Touchable>
  );
}

export function ElementsSection({
  draft,
  evaluation,
  updateDraft,
  openIndex,
  onOpen,
  onOpenLayout,
  skaterFirstName,
}: StepSectionProps & { skaterFirstName: string }): ReactNode {
  const [codeText, setCodeText] = useState('');
  const openEvaluation = evaluation.elements[openIndex];
  const parseOptions: ParseOptions = { ...getScoreScope(draft), usage: 'score' };

  function addElements(codes: string[]): void {
    updateDraft((current) => addDraftElements(current, codes));
  }

  function addNationalCode(code: string, remainingItems: string[]): void {
    addElements([code]);
    setCodeText(remainingItems.join(', '));
  }

  return (
    <>
      <StepList
        openIndex={openIndex}
        onOpenLayout={onOpenLayout}
        rows={evaluation.elements.map((element, index) => (
          <ElementRow
            key={index}
            position={index + 1}
            evaluation={element}
            skaterFirstName={skaterFirstName}
            onPress={() => onOpen(index)}
          />
        ))}
      >
        {openEvaluation && (
          <ElementEditor
            draft={draft}
            evaluation={openEvaluation}
            caption={joinDetails([
              describeElement(openEvaluation),
              describeSkaterMark(openEvaluation, skaterFirstName),
            ])}
            onChange={(changes) => updateDraft((current) => updateDraftElement(current, openIndex, changes))}
            onRemove={() => updateDraft((current) => removeDraftElement(current, openIndex))}
            onNext={() => onOpen(openIndex + 1)}
          />
        )}
      </StepList>
      <AddElementsField
        options={parseOptions}
        text={codeText}
        onChangeText={setCodeText}
        elementCount={draft.elements.length}
        onAdd={addElements}
      />
      {draft.entryMode === 'protocol' && draft.elements.length < MAX_ELEMENT_COUNT && (
        <NationalCodeButton text={codeText} options={parseOptions} onAccept={addNationalCode} />
      )}
    </>
  );
}
