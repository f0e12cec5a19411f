import pLimit, { type Limit } from 'p-limit';

import type { AuthUser } from '../firebase/auth';
import type { Services } from '../services';
import { type AccountStorage, createAccountStorage } from './accountStorage';

/** What thunks share during one sign-in. */
export interface AccountSession {
  user: AuthUser;
  services: Services;
  /**
   * Runs `task` with exclusive access to the account's storage, so that it can read the state, write rows and
   * dispatch without interleaving. `task` must not await the network. Rejects once the session is closed.
   */
  withStorage<Result>(task: (storage: AccountStorage) => Promise<Result>): Promise<Result>;
  /** Runs `task` after every earlier task with the same `lockName` has settled. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Replaces the pending timer named `timerName`, if any. */
  setTimer(timerName: string, delayMs: number, callback: () => void): void;
  isClosed(): boolean;
  /** Cancels timers and refuses further storage tasks. Resolves when the accepted ones have finished. */
  close(): Promise<void>;
}

export function createAccountSession(services: Services, user: AuthUser): AccountSession {
  const storage = createAccountStorage(services.storage, user.id);
  const storageLock = pLimit(1);
  const locks = new Map<string, Limit>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let isClosed = false;

  return {
    user,
    services,

    withStorage(task) {
      if (isClosed) return Promise.reject(new Error(`The session of user ${user.id} is closed`));
      return storageLock(() => task(storage));
    },

    runExclusive(lockName, task) {
      const lock = locks.get(lockName) ?? pLimit(1);
      locks.set(lockName, lock);
      return lock(task);
    },

    setTimer(timerName, delayMs, callback) {
      clearTimeout(timers.get(timerName));
      if (!isClosed) timers.set(timerName, setTimeout(callback, delayMs));
    },

    isClosed: () => isClosed,

    close() {
      isClosed = true;
      timers.forEach((timer) => clearTimeout(timer));
      return storageLock(() => undefined);
    },
  };
}
