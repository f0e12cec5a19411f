import { MAX_ELEMENT_COUNT, type Program, type ProgramElement } from '@edgemark/domain';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type DragEndParams, ScaleDecorator } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PAGE_MARGIN } from '../../constants/layout';
import { playTapHaptic } from '../../lib/device/haptics';
import { CardSegment } from '../ui';
import { ProgramElementRow } from './ProgramElementRow';

/** Keeps the last element in view above the code field. */
const ROW_HEIGHT = 60;

/** Above the scroll view's threshold while idle, so that a swipe scrolls; below it once a row is held. */
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };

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

  const [isDragging, setIsDragging] = useState(false);

  function beginDrag(): void {
    playTapHaptic();
    setIsDragging(true);
  }

  function endDrag({ data, from, to }: DragEndParams<ProgramElement>): void {
    setIsDragging(false);
    if (from !== to) onChange({ ...program, elements: data });
  }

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
      activationDistance={isDragging ? ACTIVATION_DISTANCES.dragging : ACTIVATION_DISTANCES.idle}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onDragBegin={beginDrag}
      onDragEnd={endDrag}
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
