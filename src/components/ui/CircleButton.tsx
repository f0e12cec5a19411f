import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface CircleButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function CircleButton({
  label,
  icon,
  onPress,
  color = 'accent',
  iconSize = 24,
  isFilled = false,
}: CircleButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={clsx('size-12 items-center justify-center rounded-full', isFilled && 'bg-accent')}
    >
      <Icon name={icon} size={iconSize} color={isFilled ? 'onAccent' : color} />
    </Touchable>
  );
}
