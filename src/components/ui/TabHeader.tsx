import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_LARGE_TITLE_LENGTH } from '../../constants/typography';
import { AppText } from './AppText';

export function TabHeader({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 pb-2 pl-5 pr-4 pt-3">
      <View className="min-w-36 flex-1">
        <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}
