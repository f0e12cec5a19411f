import { getTableSeason } from '@edgemark/domain';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { useCurrentSeason } from '../../hooks/useSeason';
import { AppText } from '../ui';

export function AppVersion(): ReactNode {
  const tableSeason = getTableSeason(useCurrentSeason());
  return (
    <AppText
      variant="caption"
      className="py-2 text-center"
    >{`Edgemark ${Constants.expoConfig?.version} · ISU values ${tableSeason}`}</AppText>
  );
}
