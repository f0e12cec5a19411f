import type { AuthUser } from '../firebase/auth';
import type { Services, Unsubscribe } from '../services';
import { clearDeviceData } from './clearDeviceData';
import { readLastUser, writeLastUser } from './lastUser';

/**
 * Reports the signed-in user, starting with the one stored on this phone. Firebase Auth reports its first state
 * only after a request to the server, which takes up to a minute to fail on Wi-Fi without internet.
 */
export function watchSignedInUser(
  services: Services,
  listener: (user: AuthUser | null) => void,
): Unsubscribe {
  let isCancelled = false;
  let unsubscribe: Unsubscribe | undefined;

  function subscribeToAuth(lastUser: AuthUser | null): void {
    if (isCancelled) return;
    if (lastUser) listener(lastUser);

    let previousUser = lastUser;
    unsubscribe = services.auth.onUserChange((user) => {
      listener(user);
      // Covers a sign-in that the server ended, as after a password change or a deletion on another phone.
      if (previousUser && previousUser.id !== user?.id)
        void clearDeviceData(services, previousUser.id, ['cache/']);
      previousUser = user;
      // If this fails, the next start waits for Firebase Auth instead.
      void Promise.allSettled([writeLastUser(services.storage, user)]);
    });
  }

  readLastUser(services.storage).then(subscribeToAuth, () => subscribeToAuth(null));
  return () => {
    isCancelled = true;
    unsubscribe?.();
  };
}
