import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Intro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-1 px-1 pb-2 pt-1">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
    </View>
  );
}
