import {
  allowsSecondHalf,
  moveProgramElement,
  type Program,
  type ProgramElement,
  replaceProgramElement,
} from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCode } from '../../lib/format/skating';
import { ReplaceElementField } from '../elements/ReplaceElementField';
import { Button, RowCard, Sheet, SwitchRow } from '../ui';

interface ProgramElementSheetProps {
  program: Program;
  element: ProgramElement;
  onChange: (program: Program) => void;
  onClose: () => void;
}

export function ProgramElementSheet({
  program,
  element,
  onChange,
  onClose,
}: ProgramElementSheetProps): ReactNode {
  const { season, discipline, elements } = program;
  const position = elements.findIndex(({ id }) => id === element.id) + 1;

  function replaceCode(code: string): void {
    onChange(replaceProgramElement(program, { ...element, code }));
    onClose();
  }

  return (
    <Sheet
      overline={`Element ${position} of ${elements.length}`}
      title={formatCode(element.code)}
      onClose={onClose}
    >
      <ReplaceElementField options={{ season, discipline, usage: 'plan' }} onReplace={replaceCode} />
      {allowsSecondHalf(element.code, program) && (
        <RowCard>
          <SwitchRow
            title="Second half"
            subtitle="Adds 10% to the base value"
            isOn={element.isSecondHalf}
            onChange={(isSecondHalf) =>
              onChange(replaceProgramElement(program, { ...element, isSecondHalf }))
            }
          />
        </RowCard>
      )}
      <View className="flex-row gap-2">
        <Button
          label="Move up"
          variant="secondary"
          size="regular"
          className="flex-1"
          isDisabled={position === 1}
          onPress={() => onChange(moveProgramElement(program, element.id, -1))}
        />
        <Button
          label="Move down"
          variant="secondary"
          size="regular"
          className="flex-1"
          isDisabled={position === elements.length}
          onPress={() => onChange(moveProgramElement(program, element.id, 1))}
        />
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
