import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The widest that still fits beside an icon in a card on a 320 dp phone. */
const MAX_MIN_WIDTH = 160;

/** Fills a wrapping row. Its minimum width follows the text size, so its neighbours wrap before words break. */
export function TextColumn({ minWidth = 80, children }: PropsWithChildren<{ minWidth?: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-1" style={{ minWidth: Math.min(minWidth * fontScale, MAX_MIN_WIDTH) }}>
      {children}
    </View>
  );
}
