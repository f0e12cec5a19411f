import type { ReactNode } from 'react';

import { DrillList } from '../../components/drills/DrillList';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectUserId } from '../../store/account/accountSelectors';
import { syncAccount } from '../../store/sync/syncAccount';

export function DrillsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const skaterId = useAppSelector(selectUserId);
  return (
    <SignedInScreen header={<TabHeader title="Drills" subtitle="One element, many tries" />}>
      <DrillList skaterId={skaterId} onRefresh={() => dispatch(syncAccount())} />
    </SignedInScreen>
  );
}
