import type { ReactNode } from 'react';

import { RowCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionListProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionListProps<Value> & { onClose: () => void }): ReactNode {
  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
            >
              <ListRow
                title={option.label}
                subtitle={option.description}
                titleColor={isSelected ? 'accent' : 'text'}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isSelected ? 'accent' : 'muted'}
                    size={24}
                  />
                }
              />
            </Touchable>
          );
        })}
      </RowCard>
    </Sheet>
  );
}
