import {
  type DraftElement,
  type ElementEvaluation,
  getElementOptions,
  getScoreScope,
  type ScoreDraft,
} from '@edgemark/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatCode } from '../../lib/format/skating';
import { ElementValue } from '../elements/ElementValue';
import { ReplaceElementField } from '../elements/ReplaceElementField';
import { AppText, Button, Icon, Sheet, Touchable } from '../ui';
import { CallKeys } from './CallKeys';
import { GoeKeys } from './GoeKeys';
import { MoreCalls } from './MoreCalls';
import { ProtocolFields } from './ProtocolFields';

interface ElementEditorProps {
  draft: ScoreDraft;
  evaluation: ElementEvaluation;
  caption: string;
  onChange: (changes: Partial<DraftElement>) => void;
  onRemove: () => void;
  onNext: () => void;
}

export function ElementEditor({
  draft,
  evaluation,
  caption,
  onChange,
  onRemove,
  onNext,
}: ElementEditorProps): ReactNode {
  const { element, result } = evaluation;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scope = getScoreScope(draft);
  const options = getElementOptions(element.code, scope);
  const isProtocol = draft.entryMode === 'protocol';

  function selectGrade(goe: number): void {
    onChange({ goe });
    onNext();
  }

  function replaceCode(code: string): void {
    setIsSheetOpen(false);
    onChange({ code, isNotAttempted: false });
  }

  function removeElement(): void {
    setIsSheetOpen(false);
    onRemove();
  }

  return (
    <>
      <Touchable
        aria-label={`Change ${element.code}`}
        accessibilityHint={caption}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 flex-row items-center gap-2"
      >
        <View className="flex-1">
          <AppText variant="figure">
            {formatCode(element.code)} <Icon name="pencil" size={15} />
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        <ElementValue result={result} isLarge />
      </Touchable>
      {!element.isNotAttempted && <CallKeys options={options} onChangeCode={(code) => onChange({ code })} />}
      {isProtocol && (
        <ProtocolFields evaluation={evaluation} scope={scope} onChange={onChange} onSubmit={onNext} />
      )}
      {isProtocol || result.value === null ? (
        <Button label="Next" variant="secondary" size="regular" onPress={onNext} />
      ) : (
        <GoeKeys grade={element.goe} onSelect={selectGrade} />
      )}
      <MoreCalls draft={draft} element={element} options={options} onChange={onChange} />
      {isSheetOpen && (
        <Sheet
          overline="What was skated?"
          title={formatCode(element.code)}
          onClose={() => setIsSheetOpen(false)}
        >
          <ReplaceElementField
            options={{ ...scope, usage: 'score' }}
            allowsNationalCodes={isProtocol}
            onReplace={replaceCode}
          />
          <Button label="Remove element" icon="trash-outline" variant="dangerText" onPress={removeElement} />
        </Sheet>
      )}
    </>
  );
}
