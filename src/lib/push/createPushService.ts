import type { PushMessage } from '@edgemark/domain';
import { millisecondsInDay } from 'date-fns/constants';
import pLimit from 'p-limit';

import type { DeviceTokenService, TokenKey } from '../firebase/deviceTokens';
import type { KeyValueStorage, MessageHandler, PushService, Unsubscribe } from '../services';
import { readRegistration, type Registration, writeRegistration } from './registration';

const MAX_DELIVERED_ID_COUNT = 100;

export interface PollingPushService extends PushService {
  /** Passes the waiting messages to `handler` without opening a listener. */
  checkMessages(handler: MessageHandler): Promise<void>;
}

/** Push without a vendor: the server writes a message document under each token, and the phone reads them. */
export function createPushService(
  deviceTokens: DeviceTokenService,
  storage: KeyValueStorage,
  createToken: () => string,
): PollingPushService {
  // Guards the stored registration. It is never held during a request, so that sign-out does not wait for one.
  const withLock = pLimit(1);
  let activeKey: TokenKey | undefined;
  let activeHandler: MessageHandler | undefined;
  let stopListener: Unsubscribe | undefined;

  /** Does nothing if `key` has been detached meanwhile. */
  function updateRegistration(
    key: TokenKey,
    update: (current: Registration) => Promise<Registration>,
  ): Promise<void> {
    return withLock(async () => {
      const current = await readRegistration(storage);
      if (current?.token === key.token) await writeRegistration(storage, await update(current));
    });
  }

  async function deliverMessage(key: TokenKey, message: PushMessage, handler: MessageHandler): Promise<void> {
    await updateRegistration(key, async (current) => {
      if (current.deliveredIds.includes(message.id)) return current;
      await handler(message);
      return {
        ...current,
        deliveredIds: [...current.deliveredIds, message.id].slice(-MAX_DELIVERED_ID_COUNT),
      };
    });
    await deviceTokens.deleteMessage(key, message.id);
  }

  function restartListener(): void {
    const [key, handler] = [activeKey, activeHandler];
    stopListener?.();
    stopListener = undefined;
    if (!key || !handler) return;
    const startedIds = new Set<string>();
    stopListener = deviceTokens.watchMessages(key, (messages) => {
      const newMessages = messages.filter(({ id }) => !startedIds.has(id));
      newMessages.forEach(({ id }) => startedIds.add(id));
      // A message whose delivery fails stays on the server for the next start or background check.
      void Promise.allSettled(newMessages.map((message) => deliverMessage(key, message, handler)));
    });
  }

  function activateToken(key: TokenKey | undefined): void {
    if (key?.token === activeKey?.token) return;
    activeKey = key;
    restartListener();
  }

  return {
    async registerToken(userId) {
      const registration = await withLock(async () => {
        const stored = await readRegistration(storage);
        const current =
          stored?.userId === userId
            ? stored
            : { userId, token: createToken(), renewedAt: 0, deliveredIds: [] };
        if (current !== stored) await writeRegistration(storage, current);
        activateToken(current);
        return current;
      });

      if (Math.abs(Date.now() - registration.renewedAt) < millisecondsInDay) return;
      await deviceTokens.writeToken(registration);
      await updateRegistration(registration, async (current) => ({ ...current, renewedAt: Date.now() }));
    },

    async detachToken() {
      const registration = await withLock(async () => {
        activateToken(undefined);
        const stored = await readRegistration(storage);
        await writeRegistration(storage, undefined);
        return stored;
      });
      // If this fails, no phone holds the token any more, and the server lets it expire.
      if (registration) await Promise.allSettled([deviceTokens.deleteToken(registration)]);
    },

    onReceive(handler) {
      activeHandler = handler;
      restartListener();
      return () => {
        activeHandler = undefined;
        restartListener();
      };
    },

    async checkMessages(handler) {
      const registration = await readRegistration(storage);
      if (!registration) return;
      const messages = await deviceTokens.fetchMessages(registration);
      await Promise.all(messages.map((message) => deliverMessage(registration, message, handler)));
    },
  };
}
