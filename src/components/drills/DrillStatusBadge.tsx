import type { Drill } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { Badge } from '../ui';

export const DRILL_STATUS_LABELS: Record<Drill['status'], string | undefined> = {
  finished: undefined,
  abandoned: 'Abandoned',
  in_progress: 'In progress',
};

export function DrillStatusBadge({ drill }: { drill: Drill }): ReactNode {
  const label = DRILL_STATUS_LABELS[drill.status];
  return label && <Badge tone="muted" label={label} />;
}
