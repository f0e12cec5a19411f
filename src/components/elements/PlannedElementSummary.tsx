import { computeElement, getElementName, type PlannedElement, type TableScope } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ElementTitle } from './ElementTitle';
import { ElementValue } from './ElementValue';

/** An element's code, name and base value. */
export function PlannedElementSummary({
  element,
  scope,
}: {
  element: PlannedElement;
  scope: TableScope;
}): ReactNode {
  const result = computeElement(element, scope);
  return (
    <View className="min-h-14 flex-row items-center gap-2 py-2">
      <ElementTitle
        code={element.code}
        isSecondHalf={element.isSecondHalf}
        caption={result.noValueReason ?? getElementName(element.code, scope.discipline)}
      />
      <ElementValue result={result} />
    </View>
  );
}
