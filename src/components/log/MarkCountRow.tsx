import { MARK_RESULTS, type MarkCounts } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { RESULT_LABELS } from '../../constants/labels';
import { StatRow } from '../ui';

export function MarkCountRow({ counts }: { counts: MarkCounts }): ReactNode {
  return (
    <StatRow
      stats={MARK_RESULTS.map((result) => ({ label: RESULT_LABELS[result], value: String(counts[result]) }))}
    />
  );
}
