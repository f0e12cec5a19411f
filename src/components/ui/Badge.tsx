import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '../../constants/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactNode {
  return (
    <View
      className={clsx(
        'min-w-9 max-w-full flex-row items-center justify-center gap-1 rounded-2xl px-2.5 py-1',
        TINT_CLASSES[tone],
      )}
    >
      {icon && <Icon name={icon} color={tone} size={13} />}
      <AppText variant="small" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function getSignTone(value: number): Tone {
  if (value === 0) return 'muted';
  return value > 0 ? 'success' : 'danger';
}
