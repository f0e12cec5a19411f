import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../ui';

/** Each `symbol` is an SVG element drawn around the origin. */
export function ChartLegend({ entries }: { entries: { label: string; symbol: ReactNode }[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4">
      {entries.map(({ label, symbol }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Svg width={14} height={14} viewBox="-7 -7 14 14">
            {symbol}
          </Svg>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
