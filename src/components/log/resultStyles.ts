import type { MarkResult } from '@edgemark/domain';

import type { ColorName, Tone } from '../../constants/colors';

interface ResultStyle {
  tone: Tone;
  solidClass: string;
  onSolidColor: ColorName;
  /** A stroked path in a 24 × 24 box. The icon font's glyphs are too thin to read at a glance. */
  glyphPath: string;
}

export const RESULT_STYLES: Record<MarkResult, ResultStyle> = {
  clean: {
    tone: 'success',
    solidClass: 'bg-success',
    onSolidColor: 'onAccent',
    glyphPath: 'M5.5 12.5l4.5 4.5 8.5-9.5',
  },
  error: {
    tone: 'warning',
    solidClass: 'bg-warningSolid',
    onSolidColor: 'onSolid',
    glyphPath: 'M12 5.5v8M12 18.4v.1',
  },
  fall: {
    tone: 'danger',
    solidClass: 'bg-danger',
    onSolidColor: 'onAccent',
    glyphPath: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  },
  not_attempted: { tone: 'muted', solidClass: 'bg-muted', onSolidColor: 'onAccent', glyphPath: 'M6.5 12h11' },
};
