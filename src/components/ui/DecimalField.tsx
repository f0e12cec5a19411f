import { type DecimalRange, parseDecimal } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { formatPoints } from '../../lib/format/numbers';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

const SIGN_PATTERN = /^\s*[-−–+]?/;
const MINUS_PATTERN = /^\s*[-−–]/;

function getDecimalError(text: string, range: DecimalRange): string | undefined {
  switch (parseDecimal(text, range).status) {
    case 'malformed':
      return 'Type a number, like 1.25';
    case 'tooPrecise':
      return 'Use at most two decimals';
    case 'outOfRange':
      return `Must be from ${formatPoints(range.min)} to ${formatPoints(range.max)}`;
    default:
      return undefined;
  }
}

interface DecimalFieldProps extends TextFieldProps {
  range: DecimalRange;
  value: string;
  onChangeText: (text: string) => void;
}

export function DecimalField({ range, ...fieldProps }: DecimalFieldProps): ReactNode {
  const { value, onChangeText } = fieldProps;
  const isNegative = MINUS_PATTERN.test(value);

  // The decimal pad on iOS has no minus key.
  const minusKey = range.min < 0 && (
    <Touchable
      role="checkbox"
      aria-label="Minus"
      aria-checked={isNegative}
      onPress={() => onChangeText(value.replace(SIGN_PATTERN, isNegative ? '' : '-'))}
      className="h-12 w-14 items-center justify-center rounded-r-[14px] bg-accentTint"
    >
      <AppText variant="heading" color="accent" maxFontSizeMultiplier={1.2}>
        +/−
      </AppText>
    </Touchable>
  );

  return (
    <TextField
      keyboardType="decimal-pad"
      maxLength={10}
      errorMessage={getDecimalError(value, range)}
      trailing={minusKey}
      {...fieldProps}
    />
  );
}
