import {
  isValidProgramCode,
  moveProgramElement,
  type Program,
  type ProgramElement,
  removeProgramElement,
} from '@edgemark/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DISCIPLINE_LABELS } from '../../constants/labels';
import { ElementTitle } from '../elements/ElementTitle';
import { PlannedElementSummary } from '../elements/PlannedElementSummary';
import { CircleButton, Icon, Touchable } from '../ui';
import { ProgramElementSheet } from './ProgramElementSheet';

const DRAG_DELAY_MS = 120;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ProgramElementRowProps {
  program: Program;
  element: ProgramElement;
  onChange: (program: Program) => void;
  onDragStart: () => void;
}

export function ProgramElementRow({
  program,
  element,
  onChange,
  onDragStart,
}: ProgramElementRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, code } = element;

  return (
    <View className="-mx-3 flex-row items-center">
      <Touchable
        aria-label={`Reorder ${code}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(moveProgramElement(program, id, nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onDragStart}
        onPress={() => setIsSheetOpen(true)}
        className="h-14 w-12 items-center justify-center"
      >
        <Icon name="reorder-two" />
      </Touchable>
      <Touchable aria-label={`Change ${code}`} onPress={() => setIsSheetOpen(true)} className="flex-1">
        {isValidProgramCode(code, program) ? (
          <PlannedElementSummary element={element} scope={program} />
        ) : (
          <View className="min-h-14 flex-row items-center py-2">
            <ElementTitle
              code={code}
              captionColor="danger"
              caption={`Not used in ${DISCIPLINE_LABELS[program.discipline].toLowerCase()}`}
            />
          </View>
        )}
      </Touchable>
      <CircleButton
        label={`Delete ${code}`}
        icon="trash-outline"
        color="muted"
        iconSize={20}
        onPress={() => onChange(removeProgramElement(program, id))}
      />
      {isSheetOpen && (
        <ProgramElementSheet
          program={program}
          element={element}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
