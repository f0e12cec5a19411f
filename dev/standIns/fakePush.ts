import { PUSH_TEXTS } from '@edgemark/domain';

import type { MessageHandler, PushService } from '../../src/lib/services';

export interface FakePushService extends PushService {
  /** The user id of each sign-in that registered a token, in order. */
  registrations: string[];
  /** Delivers the fixed score text to the registered user, if there is one. */
  deliverScore(scoreId: string): Promise<void>;
}

export function createFakePush(): FakePushService {
  const registrations: string[] = [];
  let registeredUserId: string | undefined;
  let activeHandler: MessageHandler | undefined;

  return {
    registrations,
    async registerToken(userId) {
      if (userId !== registeredUserId) registrations.push(userId);
      registeredUserId = userId;
    },
    async detachToken() {
      registeredUserId = undefined;
    },
    onReceive(handler) {
      activeHandler = handler;
      return () => {
        activeHandler = undefined;
      };
    },
    async deliverScore(scoreId) {
      if (registeredUserId)
        await activeHandler?.({
          id: `score-${scoreId}`,
          userId: registeredUserId,
          text: PUSH_TEXTS.score,
          scoreId,
        });
    },
  };
}
