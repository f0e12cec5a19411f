import { type DraftMark, EDGES, LANDINGS, MAX_MARK_NOTE_LENGTH } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { EDGE_LABELS, LANDING_LABELS, RESULT_LABELS } from '../../constants/labels';
import { formatCode, joinDetails } from '../../lib/format/skating';
import { Button, Chip, ChipGroup, NoteField, Sheet } from '../ui';

interface MarkDetailSheetProps {
  index: number;
  mark: DraftMark;
  /** Called on every change, so closing the sheet in any way loses nothing. */
  onChange: (changes: Partial<DraftMark>) => void;
  onClose: () => void;
}

export function MarkDetailSheet({ index, mark, onChange, onClose }: MarkDetailSheetProps): ReactNode {
  return (
    <Sheet
      overline={joinDetails([`Element ${index + 1}`, mark.result && RESULT_LABELS[mark.result]])}
      title={formatCode(mark.code)}
      hasFieldAtEnd
      onClose={onClose}
    >
      <ChipGroup title="Edge">
        {EDGES.map((edge) => (
          <Chip
            key={edge}
            label={EDGE_LABELS[edge]}
            isSelected={mark.edge === edge}
            onPress={() => onChange({ edge: mark.edge === edge ? undefined : edge })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Landing">
        {LANDINGS.map((landing) => (
          <Chip
            key={landing}
            label={LANDING_LABELS[landing]}
            isSelected={mark.landing === landing}
            onPress={() => onChange({ landing: mark.landing === landing ? undefined : landing })}
          />
        ))}
      </ChipGroup>
      <NoteField
        label="Note"
        placeholder="What happened?"
        initialText={mark.note}
        maxLength={MAX_MARK_NOTE_LENGTH}
        onChangeText={(note) => onChange({ note })}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
