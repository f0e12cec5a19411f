import {
  type Deduction,
  DEDUCTION_REASONS,
  findCategory,
  removeDeduction,
  setDeduction,
  suggestFallDeduction,
} from '@edgemark/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DEDUCTION_LABELS } from '../../constants/labels';
import { formatCount, formatPoints } from '../../lib/format/numbers';
import { AppText, Button, CircleButton, Notice, RowCard, Section, Sheet } from '../ui';
import { DeductionForm } from './DeductionForm';
import type { SheetSectionProps } from './sheetSection';

export function DeductionsSection({
  draft,
  updateDraft,
  skaterFirstName,
}: SheetSectionProps & { skaterFirstName: string }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const suggestion = suggestFallDeduction(draft);
  const suggestedPoints = suggestion?.points;
  const unusedReasons = DEDUCTION_REASONS.filter((reason) =>
    draft.deductions.every((deduction) => deduction.reason !== reason),
  );

  function addDeduction(deduction: Deduction): void {
    updateDraft((current) => setDeduction(current, deduction));
    setIsAdding(false);
  }

  return (
    <Section title="Deductions">
      {suggestion && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={`${skaterFirstName} marked ${formatCount(suggestion.fallCount, 'fall')}.`}
          action={
            suggestedPoints === undefined
              ? { label: 'Deduct', onPress: () => setIsAdding(true) }
              : {
                  label: `Deduct ${formatPoints(suggestedPoints)}`,
                  onPress: () => addDeduction({ reason: 'fall', points: suggestedPoints }),
                }
          }
        />
      )}
      <RowCard>
        {draft.deductions.map(({ reason, points }) => (
          <View key={reason} className="-mr-3 flex-row items-center gap-1 py-1">
            <AppText weight="semibold" className="flex-1">
              {DEDUCTION_LABELS[reason]}
            </AppText>
            <AppText weight="bold" isNumeric>
              {formatPoints(-points)}
            </AppText>
            <CircleButton
              label={`Remove deduction: ${DEDUCTION_LABELS[reason]}`}
              icon="trash-outline"
              color="muted"
              iconSize={20}
              onPress={() => updateDraft((current) => removeDeduction(current, reason))}
            />
          </View>
        ))}
        {unusedReasons.length > 0 && (
          <Button label="Add deduction" icon="add" variant="text" onPress={() => setIsAdding(true)} />
        )}
      </RowCard>
      {isAdding && (
        <Sheet title="Add deduction" hasFieldAtEnd onClose={() => setIsAdding(false)}>
          <DeductionForm
            category={findCategory(draft.category)}
            reasons={unusedReasons}
            onAdd={addDeduction}
          />
        </Sheet>
      )}
    </Section>
  );
}
