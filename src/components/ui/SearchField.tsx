import { MAX_SEARCH_LENGTH } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { VERBATIM_INPUT_PROPS } from './BaseInput';
import { CircleButton } from './CircleButton';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactNode {
  const { value, onChangeText } = fieldProps;
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
      isLabelHidden
      isRounded
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <CircleButton
            label="Clear"
            icon="close-circle"
            color="muted"
            iconSize={18}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
