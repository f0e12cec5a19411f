import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { PALETTES } from '../constants/colors';
import { usePalette } from '../hooks/usePalette';

/** Sheets render into the portal, above every screen and the tab bar. */
export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const { accent, background, card, text, border, danger } = palette;
  const theme: Theme = {
    ...DefaultTheme,
    dark: palette === PALETTES.dark,
    colors: { primary: accent, background, card, text, border, notification: danger },
  };

  return (
    <NavigationContainer theme={theme}>
      <PortalProvider>{children}</PortalProvider>
    </NavigationContainer>
  );
}
