import type { MarkResult } from '@edgemark/domain';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorName } from '../../constants/colors';
import { usePalette } from '../../hooks/usePalette';
import { RESULT_STYLES } from './resultStyles';

interface ResultIconProps {
  result: MarkResult;
  size: number;
  /** Draws only the glyph, in this colour. By default the glyph is drawn on a tile in the result's tint. */
  color?: ColorName;
}

export function ResultIcon({ result, size, color }: ResultIconProps): ReactNode {
  const palette = usePalette();
  const { tone, glyphPath } = RESULT_STYLES[result];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={color ? '0 0 24 24' : '-5 -5 34 34'}>
      {!color && <Rect x={-5} y={-5} width={34} height={34} rx={11} fill={palette[`${tone}Tint`]} />}
      <Path
        d={glyphPath}
        fill="none"
        stroke={palette[color ?? tone]}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
