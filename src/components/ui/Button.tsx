import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', color: 'onAccent' },
  secondary: { backgroundClass: 'bg-accentTint', color: 'accent' },
  danger: { backgroundClass: 'bg-danger', color: 'onAccent' },
  text: { backgroundClass: '', color: 'accent' },
  dangerText: { backgroundClass: '', color: 'danger' },
} satisfies Record<string, { backgroundClass: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { backgroundClass } = VARIANTS[variant];
  const color = isDisabled ? 'muted' : VARIANTS[variant].color;
  const isFilled = backgroundClass !== '';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'min-w-12 flex-row items-center justify-center gap-2 rounded-[28px] py-2',
        size === 'large' && isFilled ? 'min-h-14' : 'min-h-12',
        isFilled ? ['px-5', isDisabled ? 'bg-fill' : backgroundClass] : 'px-1',
        className,
      )}
    >
      {isLoading ? <ActivityIndicator color={palette[color]} /> : icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isFilled ? 'label' : 'body'}
        weight={isFilled ? 'bold' : 'semibold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
