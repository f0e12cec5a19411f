import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function StatRow({ stats }: { stats: { value: string; label: string }[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} className="grow">
          <AppText variant="heading" isNumeric>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
