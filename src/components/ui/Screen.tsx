import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP } from '../../constants/layout';

export type ScreenLayoutProps = PropsWithChildren<{
  header: ReactNode;
  /** Fixed to the bottom, and to the top of the keyboard while that is open. */
  footer?: ReactNode;
}>;

export function Screen({ header, footer, children }: ScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-border bg-card px-4 pt-3"
            style={{ paddingBottom: insets.bottom + CARD_GAP }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
