import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../lib/format/numbers';
import { selectIsOffline, selectRejectedEntries } from '../../store/sync/syncSelectors';
import { purgedDrillsAcknowledged } from '../../store/sync/syncSlice';
import { ErrorNotice, Notice } from '../ui';

export function SyncBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const rejectedCount = useAppSelector((state) => selectRejectedEntries(state).length);
  const purgedDrillCount = useAppSelector((state) => state.sync.purgedDrillCount);
  const hasDraftWriteFailed = useAppSelector((state) => state.drafts.hasWriteFailed);
  if (!isOffline && rejectedCount === 0 && purgedDrillCount === 0 && !hasDraftWriteFailed) return null;

  return (
    <View className="gap-2 px-4 pb-2">
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline-outline" message="Offline – changes will sync" />
      )}
      {rejectedCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={`${formatCount(rejectedCount, 'change')} could not be synced`}
          action={{ label: 'Review', onPress: () => navigation.navigate('UnsentChanges') }}
        />
      )}
      {purgedDrillCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={`${formatCount(purgedDrillCount, 'drill was', 'drills were')} not saved, because the link with that skater has ended.`}
          action={{ label: 'OK', onPress: () => dispatch(purgedDrillsAcknowledged()) }}
        />
      )}
      {hasDraftWriteFailed && (
        <ErrorNotice message="This phone could not keep your draft. It will be lost if the app closes." />
      )}
    </View>
  );
}
