import type { ElementResult } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatElementValue } from '../../lib/format/numbers';
import { AppText } from '../ui';

/** An element's points, or "no value". The caller shows `result.noValueReason` beside it. */
export function ElementValue({
  result,
  isLarge = false,
}: {
  result: ElementResult;
  isLarge?: boolean;
}): ReactNode {
  const hasValue = result.value !== null;
  const valueVariant = isLarge ? 'figure' : 'body';
  return (
    <View className="min-w-11 items-end">
      <AppText
        variant={hasValue ? valueVariant : 'caption'}
        weight={hasValue ? 'bold' : 'semibold'}
        isNumeric
      >
        {formatElementValue(result.value)}
      </AppText>
      {result.isProvisional && (
        <AppText variant="tiny" color="warning">
          provisional
        </AppText>
      )}
    </View>
  );
}
