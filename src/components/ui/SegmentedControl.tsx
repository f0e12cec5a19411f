import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Label extends string> {
  labels: readonly Label[];
  selectedLabel: Label;
  onChange: (label: Label) => void;
}

export function SegmentedControl<Label extends string>({
  labels,
  selectedLabel,
  onChange,
}: SegmentedControlProps<Label>): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-[25px] border border-border bg-fill">
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(label)}
            className="min-h-12 grow p-1"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[20px] px-1',
                isSelected ? 'bg-card' : 'bg-fill',
              )}
            >
              <AppText weight="semibold" color={isSelected ? 'text' : 'muted'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
