import type { ReactNode } from 'react';

import { DrillList } from '../../components/drills/DrillList';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSyncOnFocus } from '../../hooks/useSyncOnFocus';
import { selectUserId } from '../../store/account/accountSelectors';
import { pullCollection } from '../../store/logs/pullLog';
import { syncAccount } from '../../store/sync/syncAccount';

export function DrillsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const skaterId = useAppSelector(selectUserId);
  // Drills have no listener, and a coach may have just run one.
  useSyncOnFocus(pullCollection({ skaterId, collection: 'drills' }), skaterId);

  return (
    <SignedInScreen header={<TabHeader title="Drills" subtitle="One element, many tries" />}>
      <DrillList skaterId={skaterId} onRefresh={() => dispatch(syncAccount())} />
    </SignedInScreen>
  );
}
