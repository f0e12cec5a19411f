import { type ReactNode, useState } from 'react';

import { CircleButton } from './CircleButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(fieldProps: Omit<TextFieldProps, 'label'>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <CircleButton
          label={isVisible ? 'Hide typing' : 'Show typing'}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          iconSize={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
