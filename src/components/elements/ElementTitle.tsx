import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCode } from '../../lib/format/skating';
import { AppText, Badge } from '../ui';

interface ElementTitleProps {
  code: string;
  caption: string | undefined;
  captionColor?: 'muted' | 'accent' | 'danger';
  isSecondHalf?: boolean;
}

export function ElementTitle({
  code,
  caption,
  captionColor = 'muted',
  isSecondHalf = false,
}: ElementTitleProps): ReactNode {
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <AppText variant="label" className="shrink">
          {formatCode(code)}
        </AppText>
        {isSecondHalf && <Badge label="2nd half" />}
      </View>
      {caption ? (
        <AppText
          variant="caption"
          color={captionColor}
          weight={captionColor === 'muted' ? 'regular' : 'semibold'}
        >
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
