import {
  type DraftElement,
  type ElementOptions,
  findCategory,
  offersSecondHalf,
  type ScoreDraft,
} from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { Button, Chip, ChipGroup } from '../ui';

interface MoreCallsProps {
  draft: ScoreDraft;
  element: DraftElement;
  options: ElementOptions;
  onChange: (changes: Partial<DraftElement>) => void;
}

export function MoreCalls({ draft, element, options, onChange }: MoreCallsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(
    element.isNotAttempted === true || draft.entryMode === 'protocol',
  );
  if (!isExpanded)
    return (
      <Button
        label="More calls"
        variant="text"
        icon="chevron-down"
        className="-mb-3 -mt-2"
        onPress={() => setIsExpanded(true)}
      />
    );

  const offersBonus = findCategory(draft.category)?.hasElementBonus !== false;
  const partCalls = options.parts.flatMap(({ baseCode, calls }) =>
    calls
      .filter(({ label, isSelected }) => label === '*' || (label === 'b' && (offersBonus || isSelected)))
      .map((call) => ({ ...call, label: call.label === 'b' ? `${baseCode} bonus` : `${baseCode}*` })),
  );

  return (
    <ChipGroup>
      {offersSecondHalf(element.code, draft) && (
        <Chip
          role="checkbox"
          label="2nd half"
          isSelected={element.isSecondHalf}
          onPress={() => onChange({ isSecondHalf: !element.isSecondHalf })}
        />
      )}
      <Chip
        role="checkbox"
        label="Not attempted"
        isSelected={element.isNotAttempted === true}
        onPress={() => onChange({ isNotAttempted: !element.isNotAttempted })}
      />
      {[...partCalls, ...options.markers].map(({ label, isSelected, nextCode }, index) => (
        <Chip
          key={index}
          role="checkbox"
          label={label}
          isSelected={isSelected}
          onPress={() => onChange({ code: nextCode })}
        />
      ))}
    </ChipGroup>
  );
}
