import { PALETTES } from './colors';

const TONES = ['accent', 'success', 'warning', 'danger', 'competition', 'muted'];

/** The WCAG 2 definition. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const values = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  it.each(TONES)('gives %s text a contrast of 4.5 on every surface and on its tint', (tone) => {
    const contrasts = ['background', 'card', 'fill', `${tone}Tint`].map((surface) =>
      getContrast(palette[tone], palette[surface]),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
