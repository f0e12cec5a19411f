import { getTableSeason } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { Notice } from '../ui';

/** Names the table in use when `season` has none of its own. */
export function TableSeasonNotice({ season }: { season: string }): ReactNode {
  const tableSeason = getTableSeason(season);
  if (tableSeason === season) return null;
  return (
    <Notice
      tone="accent"
      icon="information-circle"
      message={`Using the ${tableSeason} values. This version has none for ${season}.`}
    />
  );
}
