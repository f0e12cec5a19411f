import Ionicons from '@expo/vector-icons/Ionicons';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, TINT_CLASSES, type Tone } from '../../constants/colors';
import { usePalette } from '../../hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always decorative: the control that contains an icon carries the label. */
export function Icon({ name, color = 'muted', size = 20 }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}

export function TintedIcon({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={clsx('size-9 items-center justify-center rounded-xl', TINT_CLASSES[tone])}>
      <Icon name={name} color={tone} />
    </View>
  );
}
