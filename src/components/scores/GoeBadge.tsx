import type { SheetElement } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { formatGoe } from '../../lib/format/scoreText';
import { Badge, getSignTone } from '../ui';

export function GoeBadge({ element }: { element: SheetElement }): ReactNode {
  return <Badge tone={getSignTone(element.printedGoeValue ?? element.goe ?? 0)} label={formatGoe(element)} />;
}
