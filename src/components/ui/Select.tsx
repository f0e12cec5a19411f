import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type OptionListProps, OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

interface SelectProps<Value extends string> extends OptionListProps<Value> {
  /** `overline` and `figure` look like a card's heading. */
  appearance?: 'pill' | 'overline' | 'figure';
}

export function Select<Value extends string>({
  appearance = 'pill',
  ...listProps
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = listProps.options.find((option) => option.value === listProps.value)?.label ?? 'Choose';

  return (
    <>
      <Touchable
        aria-label={`${listProps.title}: ${label}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className="min-h-12 min-w-12 max-w-full shrink justify-center"
      >
        {appearance === 'pill' ? (
          <View className="min-h-9 flex-row items-center gap-1 rounded-[20px] bg-accentTint px-3.5">
            <AppText weight="semibold" color="accent" className="shrink">
              {label}
            </AppText>
            <Icon name="chevron-down" color="accent" size={15} />
          </View>
        ) : (
          <View className="flex-row items-center gap-1.5">
            <AppText variant={appearance} className="shrink">
              {label}
            </AppText>
            <Icon name="caret-down" size={appearance === 'figure' ? 16 : 11} />
          </View>
        )}
      </Touchable>
      {isOpen && <OptionSheet {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
