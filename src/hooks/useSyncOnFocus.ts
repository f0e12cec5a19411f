import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { AppThunk } from '../store/createAccountStore';
import { runSyncTask } from '../store/sync/syncAccount';
import { selectIsSyncHealthy } from '../store/sync/syncSelectors';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useServices } from './useServices';

/** Runs `task` while the screen is focused: at once, on foreground, after a failed sync and when `key` changes. */
export function useSyncOnFocus(task: AppThunk, key: string): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isSyncHealthy = useAppSelector(selectIsSyncHealthy);
  const runTask = (): Promise<void> => dispatch(runSyncTask(task));
  const handleTrigger = useEffectEvent(runTask);

  useEffect(() => {
    if (!isFocused || !isSyncHealthy) return undefined;
    void handleTrigger();
    return lifecycle.onForeground(() => void handleTrigger());
  }, [isFocused, isSyncHealthy, key, lifecycle]);

  return runTask;
}
