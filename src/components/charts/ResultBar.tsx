import type { MarkCounts } from '@edgemark/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RESULT_STYLES } from '../log/resultStyles';

const ATTEMPT_RESULTS = ['clean', 'error', 'fall'] as const;

/** The shares of clean attempts, errors and falls. Decorative: the counts stand beside it. */
export function ResultBar({ counts }: { counts: MarkCounts }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {ATTEMPT_RESULTS.filter((result) => counts[result] > 0).map((result) => (
        <View
          key={result}
          className={clsx('h-2 min-w-2 rounded-full', RESULT_STYLES[result].solidClass)}
          style={{ flex: counts[result] }}
        />
      ))}
    </View>
  );
}
