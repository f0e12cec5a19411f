import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the system's own control is too small for gloves. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const track = (
    <View
      className={clsx(
        'h-[30px] w-[50px] justify-center rounded-full',
        isOn ? 'items-end bg-accent px-[3px]' : 'items-start bg-border px-1.5',
      )}
    >
      <View className={clsx('rounded-full', isOn ? 'size-6 bg-onAccent' : 'size-[18px] bg-muted')} />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}
