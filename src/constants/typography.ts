export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

/** A longer name uses a smaller style, so that it does not fill a small screen. */
export const MAX_LARGE_TITLE_LENGTH = 16;

/** Font size and line height. */
export const FONT_SIZES: Record<string, [string, string]> = {
  hero: ['56px', '66px'],
  display: ['40px', '48px'],
  title: ['30px', '37px'],
  figure: ['23px', '29px'],
  heading: ['19px', '24px'],
  label: ['16px', '21px'],
  body: ['15px', '21px'],
  caption: ['13px', '18px'],
  small: ['12px', '16px'],
  tiny: ['11px', '13px'],
};
