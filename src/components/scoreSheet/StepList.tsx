import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '../ui';

interface StepListProps {
  /** Every step in its collapsed form. */
  rows: ReactNode[];
  /** The step that `children` replaces; -1 if none is open. */
  openIndex: number;
  onOpenLayout: (offsetY: number) => void;
}

/** A list with one step open as a highlighted card. Must be a direct child of the scroll view's content. */
export function StepList({
  rows,
  openIndex,
  onOpenLayout,
  children,
}: PropsWithChildren<StepListProps>): ReactNode {
  const isOpen = openIndex >= 0 && openIndex < rows.length;
  const rowsBefore = isOpen ? rows.slice(0, openIndex) : rows;
  const rowsAfter = isOpen ? rows.slice(openIndex + 1) : [];

  return (
    <>
      {rowsBefore.length > 0 && <RowCard>{rowsBefore}</RowCard>}
      {isOpen && (
        <View
          key={openIndex}
          onLayout={({ nativeEvent }) => onOpenLayout(nativeEvent.layout.y)}
          className="gap-2.5 rounded-3xl border-2 border-accent bg-card px-4 py-3"
        >
          {children}
        </View>
      )}
      {rowsAfter.length > 0 && <RowCard>{rowsAfter}</RowCard>}
    </>
  );
}
