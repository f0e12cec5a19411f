import type { PushMessage } from '@edgemark/domain';

import type { Unsubscribe } from '../services';

type OpenListener = (message: PushMessage) => void;

interface OpenChannel {
  emit: OpenListener;
  subscribe(listener: OpenListener): Unsubscribe;
}

/** Carries taps on notifications. A tap can start the app, so it is kept until the navigator subscribes. */
export function createOpenChannel(): OpenChannel {
  let activeListener: OpenListener | undefined;
  let pendingMessage: PushMessage | undefined;

  return {
    emit(message) {
      if (activeListener) activeListener(message);
      else pendingMessage = message;
    },
    subscribe(listener) {
      activeListener = listener;
      if (pendingMessage) listener(pendingMessage);
      pendingMessage = undefined;
      return () => {
        activeListener = undefined;
      };
    },
  };
}
