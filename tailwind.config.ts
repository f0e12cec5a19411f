import type { Config } from 'tailwindcss';

import { PALETTES } from './src/constants/colors';
import { FONT_FAMILIES, FONT_SIZES } from './src/constants/typography';

const colors = Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]));

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // ThemeRoot applies the theme and no `dark:` class is used. With `media`, NativeWind throws when a browser loads the styles.
  darkMode: 'class',
  // Android selects a bundled font by family name only, so `font-bold` sets a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: FONT_FAMILIES,
    fontSize: FONT_SIZES,
  },
} satisfies Config;
