import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  role = 'radio',
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-12 min-w-12 max-w-full items-center justify-center rounded-3xl border px-4 py-1',
        isSelected ? 'border-accent bg-accent' : 'border-border bg-card',
      )}
    >
      <AppText weight="semibold" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View className="gap-2">
      {title ? <AppText variant="overline">{title}</AppText> : null}
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
