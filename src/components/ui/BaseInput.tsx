import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '../../constants/typography';
import { usePalette } from '../../hooks/usePalette';

/** A sheet moves above the keyboard only for its own input component. */
export const IsInSheetContext = createContext(false);

/** For codes, usernames and searches, which the keyboard must not rewrite. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} satisfies TextInputProps;

// NativeWind does not style BottomSheetTextInput.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19 },
  title: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 30, letterSpacing: -0.8, paddingVertical: 4 },
});

export interface BaseInputProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  variant?: 'body' | 'heading' | 'title';
}

/** An input without a frame. It fills the row that contains it. */
export function BaseInput({ label, variant = 'body', ...inputProps }: BaseInputProps): ReactNode {
  const palette = usePalette();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      aria-label={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={variant === 'body' ? 2 : 1.3}
      style={[styles.input, styles[variant], { color: palette.text }]}
      {...inputProps}
    />
  );
}
