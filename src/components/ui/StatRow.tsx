import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface Stat {
  value: string;
  label: string;
  /** Shown beside the value, such as the counts behind a rate. */
  detail?: string;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ value, label, detail }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}${detail ? `, ${detail}` : ''}`}
          className="grow"
        >
          <AppText variant="heading" isNumeric>
            {value}
            {detail ? <AppText variant="caption">{` ${detail}`}</AppText> : null}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
