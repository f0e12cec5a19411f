import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';

/** Sets the CSS variables behind the Tailwind colour classes. */
export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]))),
    [palette],
  );

  return (
    <View style={variables} className="flex-1 overflow-hidden bg-background">
      {children}
    </View>
  );
}
