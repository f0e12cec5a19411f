import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2 pt-1.5">
      <AppText role="heading" variant="overline" className="px-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The first row of a `RowCard`. */
export function CardTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="flex-row items-center gap-2 pb-2.5 pt-3">
      <AppText role="heading" variant="overline" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
