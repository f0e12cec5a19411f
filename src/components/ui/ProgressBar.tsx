import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** `ratio` is from 0 to 1. */
export function ProgressBar({ label, ratio }: { label: string; ratio: number }): ReactNode {
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <AppText variant="caption" weight="medium">
        {label}
      </AppText>
      <View className="h-2 overflow-hidden rounded-full bg-fill">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
