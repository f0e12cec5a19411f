import {
  type Category,
  computeFallDeduction,
  type Deduction,
  DEDUCTION_REASONS,
  type DeductionReason,
  parseDecimal,
  SCORE_RANGES,
} from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { DEDUCTION_LABELS } from '../../constants/labels';
import { formatCount, formatPoints } from '../../lib/format/numbers';
import { Button, Chip, ChipGroup, DecimalField } from '../ui';

const FALL_COUNTS = [1, 2, 3, 4, 5];

interface DeductionFormProps {
  category: Category | undefined;
  /** The reasons that the sheet does not have yet. */
  reasons: DeductionReason[];
  onAdd: (deduction: Deduction) => void;
}

export function DeductionForm({ category, reasons, onAdd }: DeductionFormProps): ReactNode {
  const [reason, setReason] = useState(reasons[0] ?? DEDUCTION_REASONS[0]);
  const [pointsText, setPointsText] = useState('');
  const points = parseDecimal(pointsText, SCORE_RANGES.deduction).value;

  return (
    <>
      <ChipGroup title="Reason">
        {reasons.map((value) => (
          <Chip
            key={value}
            label={DEDUCTION_LABELS[value]}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ChipGroup>
      {reason === 'fall' && category && (
        <ChipGroup title={category.deductsElementFalls ? 'Falls' : 'Falls outside an element'}>
          {FALL_COUNTS.map((fallCount) => {
            const fallPoints = computeFallDeduction(category, fallCount);
            return (
              <Chip
                key={fallCount}
                label={String(fallCount)}
                accessibilityLabel={formatCount(fallCount, 'fall')}
                isSelected={fallPoints === points}
                onPress={() => setPointsText(formatPoints(fallPoints))}
              />
            );
          })}
        </ChipGroup>
      )}
      <DecimalField
        label="Points to take off"
        range={SCORE_RANGES.deduction}
        value={pointsText}
        onChangeText={setPointsText}
      />
      <Button
        label="Add"
        isDisabled={points === undefined}
        onPress={() => points !== undefined && onAdd({ reason, points })}
      />
    </>
  );
}
