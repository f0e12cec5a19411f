import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from '../constants/colors';

/** For props that take a colour value instead of a class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
