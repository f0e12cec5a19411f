import type { Services } from '../services';
import { createAccountStorage, type StorageKey } from './accountStorage';

/** Removes what the next user of this phone must not find. Never rejects, so that it cannot block a sign-out. */
export async function clearDeviceData(
  services: Services,
  userId: string,
  prefixes: StorageKey[],
): Promise<void> {
  await Promise.allSettled([
    createAccountStorage(services.storage, userId).removeRows(prefixes),
    services.sharing.deleteSharedFiles(),
    services.push.detachToken().finally(() => services.notifications.clearDisplayed()),
  ]);
}
