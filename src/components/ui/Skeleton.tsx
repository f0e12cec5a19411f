import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

interface SkeletonProps {
  cardCount?: number;
  /** `row` has the shape of a list card; `panel` adds a large block, as for a program or a chart. */
  shape?: 'row' | 'panel';
}

export function Skeleton({ cardCount = 3, shape = 'row' }: SkeletonProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            {shape === 'row' && <View className="size-11 rounded-xl bg-fill" />}
            <View className="flex-1 gap-2">
              <View className="h-4 w-1/2 rounded-full bg-fill" />
              <View className="h-3 w-1/3 rounded-full bg-fill" />
            </View>
            <View className="h-6 w-14 rounded-full bg-fill" />
          </View>
          {shape === 'panel' && <View className="h-36 rounded-2xl bg-fill" />}
        </Card>
      ))}
    </View>
  );
}
