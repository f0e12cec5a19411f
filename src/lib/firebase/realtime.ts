import {
  type Firestore,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  terminate,
} from 'firebase/firestore';

import type { Unsubscribe } from '../services';
import { getRetryDelayMs } from '../sync/backoff';

type SnapshotListener = (documents: QueryDocumentSnapshot[]) => void;

export interface RealtimeClient {
  /** Listens on the shared instance of the full Firestore SDK. Reports only results that the server confirmed. */
  watchQuery(createQuery: (instance: Firestore) => Query, listener: SnapshotListener): Unsubscribe;
}

/** The SDK reconnects by itself after a network failure, but ends a listener on any other error. */
function listenWithRetry(query: Query, listener: SnapshotListener): Unsubscribe {
  let failureCount = 0;
  let cancel: Unsubscribe;

  function startListener(): void {
    cancel = onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) listener(snapshot.docs);
      },
      () => {
        failureCount += 1;
        const timer = setTimeout(startListener, getRetryDelayMs(failureCount));
        cancel = () => clearTimeout(timer);
      },
    );
  }

  startListener();
  return () => cancel();
}

/** The instance is terminated with its last listener, so that its memory cache does not outlive a sign-out. */
export function createRealtimeClient(createFirestore: () => Firestore): RealtimeClient {
  const subscriptions = new Set<Unsubscribe>();
  let sharedInstance: Firestore | undefined;

  return {
    watchQuery(createQuery, listener) {
      const instance = (sharedInstance ??= createFirestore());
      const unsubscribe = listenWithRetry(createQuery(instance), listener);
      subscriptions.add(unsubscribe);

      return () => {
        if (!subscriptions.delete(unsubscribe)) return;
        unsubscribe();
        if (subscriptions.size > 0) return;
        sharedInstance = undefined;
        void terminate(instance);
      };
    },
  };
}
