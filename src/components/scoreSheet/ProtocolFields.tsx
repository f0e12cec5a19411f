import {
  type DraftElement,
  type ElementEvaluation,
  getGoeRange,
  needsPrintedBaseValue,
  SCORE_RANGES,
  type TableScope,
} from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DecimalField } from '../ui';

interface ProtocolFieldsProps {
  evaluation: ElementEvaluation;
  scope: TableScope;
  onChange: (changes: Partial<DraftElement>) => void;
  onSubmit: () => void;
}

/** The figures of one element as a protocol prints them. */
export function ProtocolFields({ evaluation, scope, onChange, onSubmit }: ProtocolFieldsProps): ReactNode {
  const { element, isComplete, result } = evaluation;
  if (isComplete && result.value === null) return null;

  return (
    <>
      {needsPrintedBaseValue(element.code, scope) && (
        <DecimalField
          label="Base value"
          hint="The ISU table has none, so copy it from the protocol."
          range={SCORE_RANGES.baseValue}
          value={element.baseValueText}
          onChangeText={(baseValueText) => onChange({ baseValueText })}
        />
      )}
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <DecimalField
            label="GOE points"
            returnKeyType="next"
            onSubmitEditing={onSubmit}
            range={getGoeRange(element.code, scope)}
            value={element.goeText}
            onChangeText={(goeText) => onChange({ goeText })}
          />
        </View>
        <View className="flex-[2]">
          <DecimalField
            label="Bonus"
            placeholder="None"
            range={SCORE_RANGES.bonus}
            value={element.bonusText}
            onChangeText={(bonusText) => onChange({ bonusText })}
          />
        </View>
      </View>
    </>
  );
}
