import type { LogCollection } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectSyncState } from '../../store/sync/syncSelectors';
import { Badge } from '../ui';

const SYNC_LABELS = { synced: undefined, pending: 'Pending', rejected: 'Not synced' } as const;
export type SyncLabel = (typeof SYNC_LABELS)[keyof typeof SYNC_LABELS];

/** Returns undefined for a record that the server has. */
export function useSyncLabel(collection: LogCollection, record: { skaterId: string; id: string }): SyncLabel {
  return SYNC_LABELS[useAppSelector((state) => selectSyncState(state, collection, record))];
}

export function SyncBadge({ label }: { label: SyncLabel }): ReactNode {
  if (!label) return null;
  return label === 'Pending' ? (
    <Badge label={label} tone="warning" icon="cloud-upload-outline" />
  ) : (
    <Badge label={label} tone="danger" icon="alert-circle" />
  );
}
