import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ResultIcon } from '../log/ResultIcon';
import { AppText, Touchable } from '../ui';

const MAX_HEIGHT = 188;

export function TryButtons({ onRecord }: { onRecord: (isLanded: boolean) => void }): ReactNode {
  const height = Math.min(useWindowDimensions().height * 0.21, MAX_HEIGHT);
  return (
    <View className="flex-row gap-3" style={{ height }}>
      <Touchable
        aria-label="Missed"
        onPress={() => onRecord(false)}
        className="flex-1 items-center justify-center rounded-[32px] bg-dangerTint"
      >
        <ResultIcon result="fall" size={48} color="danger" />
        <AppText variant="figure" color="danger">
          Missed
        </AppText>
      </Touchable>
      <Touchable
        aria-label="Landed"
        onPress={() => onRecord(true)}
        className="flex-1 items-center justify-center rounded-[32px] bg-success"
      >
        <ResultIcon result="clean" size={48} color="onAccent" />
        <AppText variant="figure" color="onAccent">
          Landed
        </AppText>
      </Touchable>
    </View>
  );
}
