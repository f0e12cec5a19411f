import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { BaseInput, type BaseInputProps } from './BaseInput';

export interface TextFieldProps extends BaseInputProps {
  isLabelHidden?: boolean;
  isRounded?: boolean;
  hint?: string;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FieldMessage({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="caption"
      weight="medium"
      color="danger"
      className="px-1"
    >
      {message}
    </AppText>
  );
}

export function TextField({
  isLabelHidden = false,
  isRounded = false,
  hint,
  errorMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-border';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText aria-hidden variant="overline" className="px-1">
          {inputProps.label}
        </AppText>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2 border-[1.5px] bg-card pl-4',
          isRounded ? 'rounded-full' : 'rounded-2xl',
          !trailing && 'pr-4',
          errorMessage ? 'border-danger' : validBorderClass,
        )}
      >
        {leading}
        <BaseInput {...inputProps} onFocus={() => setIsFocused(true)} onBlur={() => setIsFocused(false)} />
        {trailing}
      </View>
      <FieldMessage message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="caption" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
