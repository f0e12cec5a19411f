import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { playTapHaptic } from '../../lib/device/haptics';
import { AppText, type TextColor, Touchable } from '../ui';

const KEY_STYLES = {
  neutral: { idleClass: 'bg-fill', selectedClass: 'bg-accent', color: 'text' },
  success: { idleClass: 'bg-successTint', selectedClass: 'bg-success', color: 'success' },
  danger: { idleClass: 'bg-dangerTint', selectedClass: 'bg-danger', color: 'danger' },
} satisfies Record<string, { idleClass: string; selectedClass: string; color: TextColor }>;

interface KeyProps {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
  tone?: keyof typeof KEY_STYLES;
  role?: 'radio' | 'checkbox';
}

export function Key({
  label,
  accessibilityLabel,
  isSelected,
  onPress,
  tone = 'neutral',
  role = 'radio',
}: KeyProps): ReactNode {
  const { idleClass, selectedClass, color } = KEY_STYLES[tone];

  function pressKey(): void {
    playTapHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={pressKey}
      className={clsx(
        'm-0.5 min-h-12 grow items-center justify-center rounded-[14px]',
        isSelected ? selectedClass : idleClass,
      )}
    >
      <AppText variant="label" color={isSelected ? 'onAccent' : color} maxFontSizeMultiplier={1.25}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Five keys per row. `leading` takes a sixth column, or a row of its own where the phone is too narrow. */
export function KeyGrid({ leading, children }: PropsWithChildren<{ leading: ReactNode }>): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View className={clsx('-mx-1.5', !isCompact && 'flex-row')}>
      <View className={isCompact ? 'w-full' : 'w-1/6 justify-center'}>{leading}</View>
      <View className={clsx('flex-row flex-wrap', isCompact ? 'w-full' : 'w-5/6')}>
        {/* Slightly below 20%, because rounding to pixels could otherwise wrap the fifth key. */}
        {Children.map(children, (key) => (
          <View className="w-[19.9%]">{key}</View>
        ))}
      </View>
    </View>
  );
}

export function KeyGridLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="small" color="muted" className={useIsCompact() ? 'px-1.5 py-0.5' : 'text-center'}>
      {text}
    </AppText>
  );
}
