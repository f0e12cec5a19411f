import type { LogCollection } from '@edgemark/domain';
import { createSelector } from '@reduxjs/toolkit';

import { getDocumentKey } from '../../lib/sync/queueEntry';
import type { RootState } from '../createAccountStore';

export type SyncState = 'synced' | 'pending' | 'rejected';

export function selectIsOffline(state: RootState): boolean {
  return !state.sync.isConnected || !state.sync.isServerReachable;
}

/** Returns false while the app is offline or waits to retry a failed sync. */
export function selectIsSyncHealthy(state: RootState): boolean {
  return !selectIsOffline(state) && !state.sync.hasFailed;
}

/** Every unsent entry, in replay order. */
export const selectQueueEntries = createSelector([(state: RootState) => state.sync.queue], (queue) =>
  Object.values(queue).sort((first, second) => first.sequence - second.sequence),
);

export const selectRejectedEntries = createSelector([selectQueueEntries], (entries) =>
  entries.filter((entry) => entry.isRejected),
);

export function selectSyncState(
  state: RootState,
  collection: LogCollection,
  record: { skaterId: string; id: string },
): SyncState {
  const entry = state.sync.queue[getDocumentKey(collection, record)];
  if (!entry) return 'synced';
  return entry.isRejected ? 'rejected' : 'pending';
}
