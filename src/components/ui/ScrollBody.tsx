import type { PropsWithChildren, ReactNode, Ref } from 'react';
import type { ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_MARGIN } from '../../constants/layout';

/** The height of a screen's footer plus that of a field's message. */
const FOCUSED_FIELD_OFFSET = 136;

export function useContentStyle(gap = CARD_GAP): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: PAGE_MARGIN + insets.bottom,
  };
}

interface ScrollBodyProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** The height of a control below a field that must stay above the keyboard too. */
  fieldActionHeight?: number;
}

export function ScrollBody({
  children,
  ref,
  fieldActionHeight = 0,
}: PropsWithChildren<ScrollBodyProps>): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOCUSED_FIELD_OFFSET + fieldActionHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
