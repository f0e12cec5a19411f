import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ResultIcon } from '../log/ResultIcon';

export function TryStrip({ tries }: { tries: boolean[] }): ReactNode {
  const label = tries.map((isLanded) => (isLanded ? 'landed' : 'missed')).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Tries: ${label || 'none'}`}
      className="min-h-5 flex-row flex-wrap justify-center gap-[3px]"
    >
      {tries.map((isLanded, index) => (
        <ResultIcon key={index} result={isLanded ? 'clean' : 'fall'} size={20} />
      ))}
    </View>
  );
}
