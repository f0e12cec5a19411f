import type { ReactNode } from 'react';

import { formatSigned } from '../../lib/format/numbers';
import { Badge, getSignTone } from '../ui';

export function ChangeBadge({ change, suffix }: { change: number; suffix?: string }): ReactNode {
  const amount = formatSigned(change, 2);
  return (
    <Badge
      tone={getSignTone(change)}
      label={change === 0 ? 'No change' : [amount, suffix].join(' ').trim()}
    />
  );
}
