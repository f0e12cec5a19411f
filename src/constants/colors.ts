export const BRAND_GRADIENT = ['#1A56E8', '#123CA8'] as const;
export const WELCOME_GRADIENT = [...BRAND_GRADIENT, '#0A2268'] as const;

const SHARED_COLORS = {
  brand: BRAND_GRADIENT[0],
  onBrand: '#FFFFFF',
  warningSolid: '#FFB020',
  competitionSolid: '#F5C542',
  onSolid: '#0C1729',
  scrim: '#070B1473',
};

const LIGHT_COLORS = {
  background: '#F1F5FB',
  card: '#FFFFFF',
  fill: '#E9EFF8',
  border: '#DCE5F3',
  text: '#0C1729',
  muted: '#566479',
  accent: '#1A56E8',
  onAccent: '#FFFFFF',
  success: '#0A7449',
  warning: '#9A5500',
  danger: '#C22535',
  competition: '#856100',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#070B14',
  card: '#131A28',
  fill: '#1E2738',
  border: '#253047',
  text: '#EDF2FA',
  muted: '#97A4BA',
  accent: '#78A6FF',
  onAccent: '#070B14',
  success: '#45D69A',
  warning: '#FFB547',
  danger: '#FF7D88',
  competition: '#F2CB5C',
};

/** A colour that has a tint. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'competition' | 'muted';
export type ColorName = keyof typeof SHARED_COLORS | keyof typeof LIGHT_COLORS | `${Tone}Tint`;
export type Palette = Record<ColorName, string>;

/** Returns the opaque colour of `foreground` at `opacity` over `background`. Both are `#RRGGBB`. */
function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(foreground) * opacity + readChannel(background) * (1 - opacity));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function createPalette(colors: typeof LIGHT_COLORS): Palette {
  return {
    ...SHARED_COLORS,
    ...colors,
    accentTint: blendColors(colors.accent, colors.card, 0.12),
    successTint: blendColors(colors.success, colors.card, 0.12),
    dangerTint: blendColors(colors.danger, colors.card, 0.12),
    mutedTint: blendColors(colors.muted, colors.card, 0.12),
    warningTint: blendColors(SHARED_COLORS.warningSolid, colors.card, 0.2),
    competitionTint: blendColors(SHARED_COLORS.competitionSolid, colors.card, 0.2),
  };
}

export const PALETTES = { light: createPalette(LIGHT_COLORS), dark: createPalette(DARK_COLORS) };

/** Written out because Tailwind generates only the classes that appear in the source. */
export const TINT_CLASSES: Record<Tone, string> = {
  accent: 'bg-accentTint',
  success: 'bg-successTint',
  warning: 'bg-warningTint',
  danger: 'bg-dangerTint',
  competition: 'bg-competitionTint',
  muted: 'bg-mutedTint',
};
