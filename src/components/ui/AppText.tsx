import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};
type Weight = keyof typeof WEIGHT_CLASSES;

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  competition: 'text-competition',
  brand: 'text-brand',
  onAccent: 'text-onAccent',
  onBrand: 'text-onBrand',
  onSolid: 'text-onSolid',
};
export type TextColor = keyof typeof COLOR_CLASSES;

/** Large styles scale less than body text, as they do in both systems' own type scales. */
const VARIANTS = {
  hero: { className: 'text-hero tracking-[-2px]', weight: 'extrabold', maxScale: 1 },
  display: { className: 'text-display tracking-[-1.5px]', weight: 'extrabold', maxScale: 1.2 },
  title: { className: 'text-title tracking-[-0.8px]', weight: 'extrabold', maxScale: 1.3 },
  figure: { className: 'text-figure tracking-[-0.4px]', weight: 'bold', maxScale: 1.4 },
  heading: { className: 'text-heading tracking-[-0.2px]', weight: 'bold', maxScale: 1.6 },
  label: { className: 'text-label', weight: 'bold', maxScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
  overline: { className: 'text-small uppercase tracking-[1.3px]', weight: 'semibold', maxScale: 2 },
  small: { className: 'text-small', weight: 'semibold', maxScale: 2 },
  tiny: { className: 'text-tiny', weight: 'semibold', maxScale: 1.1 },
} satisfies Record<string, { className: string; weight: Weight; maxScale: number }>;
export type TextVariant = keyof typeof VARIANTS;

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  weight?: Weight;
  /** Defaults to `muted` for captions and overlines, otherwise to `text`. */
  color?: TextColor;
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color,
  isNumeric = false,
  className,
  ...textProps
}: AppTextProps): ReactNode {
  const preset = VARIANTS[variant];
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'muted' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={preset.maxScale}
      className={clsx(
        preset.className,
        WEIGHT_CLASSES[weight ?? preset.weight],
        COLOR_CLASSES[color ?? defaultColor],
        className,
      )}
      style={isNumeric ? TABULAR_FIGURES : undefined}
      {...textProps}
    />
  );
}
