import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  'aria-label': string;
  onPress?: () => void;
}

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({
  className,
  onPress,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={clsx('active:opacity-60', className)}
      onPress={() => onPress?.()}
      {...pressableProps}
    />
  );
}
