import type { LogCollection } from '@edgemark/domain';
import type { PropsWithChildren, ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectHasPulled } from '../../store/logs/logSelectors';
import { syncAccount } from '../../store/sync/syncAccount';
import { selectIsOffline, selectIsSyncHealthy } from '../../store/sync/syncSelectors';
import { EmptyView, Skeleton } from '../ui';

type SkeletonShape = 'row' | 'panel';

/** Shown in place of data that has not reached this phone: a skeleton, or the cause and Retry. */
export function LoadingFallback({ shape }: { shape?: SkeletonShape }): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isSyncHealthy = useAppSelector(selectIsSyncHealthy);
  const retry = useAsyncAction(() => dispatch(syncAccount()));

  if (isSyncHealthy) return <Skeleton shape={shape} />;
  return (
    <EmptyView
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'Needs a connection' : 'This did not load'}
      message={
        isOffline
          ? 'This is not on your phone yet. It will load when you are online.'
          : 'Check that this phone has free space, then try again.'
      }
      action={{ label: 'Retry', isLoading: retry.isRunning, onPress: retry.run }}
    />
  );
}

interface EmptyCollectionProps {
  skaterId: string;
  collection: LogCollection;
  shape?: SkeletonShape;
}

/** Renders its empty state only after a pull has shown that `collection` is really empty. */
export function EmptyCollection({
  skaterId,
  collection,
  shape,
  children,
}: PropsWithChildren<EmptyCollectionProps>): ReactNode {
  const hasPulled = useAppSelector((state) => selectHasPulled(state, skaterId, collection));
  return hasPulled ? children : <LoadingFallback shape={shape} />;
}
