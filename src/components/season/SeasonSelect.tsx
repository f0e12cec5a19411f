import type { ReactNode } from 'react';

import type { SeasonSelection } from '../../hooks/useSeason';
import { Select } from '../ui';

export function SeasonSelect({ seasons, season, selectSeason }: SeasonSelection): ReactNode {
  if (seasons.length === 0) return null;
  return (
    <Select
      title="Season"
      options={seasons.map((value) => ({ value, label: value }))}
      value={season}
      onChange={selectSeason}
    />
  );
}
