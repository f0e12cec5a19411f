import { MAX_ELEMENT_COUNT, type Program, type ProgramElement } from '@edgemark/domain';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PAGE_MARGIN } from '../../constants/layout';
import { playTapHaptic } from '../../lib/device/haptics';
import { CardSegment } from '../ui';
import { ProgramElementRow } from './ProgramElementRow';

/** Keeps the last element in view above the code field. */
const ROW_HEIGHT = 60;

/** Larger than the scroll view's own threshold, so that a swipe scrolls unless a drag has started. */
const DRAG_ACTIVATION_DISTANCE = 20;

interface ProgramElementListProps {
  program: Program;
  onChange: (program: Program) => void;
  header: ReactElement;
  codeField: ReactNode;
  isCodeFieldFocused: boolean;
}

export function ProgramElementList({
  program,
  onChange,
  header,
  codeField,
  isCodeFieldFocused,
}: ProgramElementListProps): ReactNode {
  const listRef = useRef<FlatList<ProgramElement>>(null);
  const paddingBottom = PAGE_MARGIN + useKeyboardState((keyboard) => keyboard.height);
  const [contentHeight, setContentHeight] = useState(0);
  const [fieldHeight, setFieldHeight] = useState(0);

  // Scrolls the focused field towards the top, which leaves its suggestions above the keyboard.
  useEffect(() => {
    if (isCodeFieldFocused)
      listRef.current?.scrollToOffset({ offset: contentHeight - paddingBottom - fieldHeight - ROW_HEIGHT });
  }, [isCodeFieldFocused, contentHeight, paddingBottom, fieldHeight]);

  return (
    <DraggableFlatList
      ref={listRef}
      data={program.elements}
      keyExtractor={({ id }) => id}
      initialNumToRender={MAX_ELEMENT_COUNT}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onDragBegin={playTapHaptic}
      onDragEnd={({ data }) => onChange({ ...program, elements: data })}
      renderItem={({ item, drag }) => (
        <ScaleDecorator activeScale={1.03}>
          <CardSegment index={program.elements.indexOf(item)} rowCount={program.elements.length}>
            <ProgramElementRow program={program} element={item} onChange={onChange} onDragStart={drag} />
          </CardSegment>
        </ScaleDecorator>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="pt-3" onLayout={({ nativeEvent }) => setFieldHeight(nativeEvent.layout.height)}>
          {codeField}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      containerStyle={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
    />
  );
}
