import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '../../constants/layout';
import { Touchable } from './Touchable';

const SURFACE_CLASSES = 'rounded-3xl border border-border bg-card';

type CardProps = PropsWithChildren<{ className?: string }>;

export function Card({ className, children }: CardProps): ReactNode {
  return (
    <View style={CARD_SHADOW} className={clsx(SURFACE_CLASSES, 'gap-3 p-4', className)}>
      {children}
    </View>
  );
}

export function PressableCard({
  label,
  onPress,
  className,
  children,
}: CardProps & { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Card className={className}>{children}</Card>
    </Touchable>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card whose children are rows with a divider between them. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={CARD_SHADOW} className={clsx(SURFACE_CLASSES, 'px-4 py-1')}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list that looks like a `RowCard`. */
export function CardSegment({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>): ReactNode {
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  return (
    <View
      className={clsx(
        'border-x border-border bg-card px-4',
        isFirst && 'rounded-t-3xl border-t pt-1',
        isLast && 'rounded-b-3xl border-b pb-1',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
