import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { adminFirestore } from '../../dev/emulators/admin';
import { signInClient } from '../../dev/emulators/signInClient';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createDeviceTokenService } from '../../src/lib/firebase/deviceTokens';
import { createPushService } from '../../src/lib/push/createPushService';
import { readCollection, seedPair } from '../support/accounts';
import { createTestScoreRequest } from '../support/records';
import { createFailingRequest } from '../support/services';

async function createRecipient(profileChanges = {}) {
  const { coach, skater } = await seedPair();
  await adminFirestore.doc(`users/${skater.id}`).update({ notifyUpdates: false, ...profileChanges });
  const [{ scores }, { clients }] = await Promise.all([coach, skater].map(signInClient));
  const deviceTokens = createDeviceTokenService(clients, 'ios');
  const storage = createMemoryStorage();
  // Each call is a new process on the same phone, as a background launch is.
  const startPush = () => createPushService(deviceTokens, storage, randomUUID);
  await startPush().registerToken(skater.id);
  const [{ token }] = await readCollection(skater, 'deviceTokens');

  return {
    skater,
    deviceTokens,
    startPush,
    token,
    tokenPath: `users/${skater.id}/deviceTokens/${token}`,
    saveScore: (overrides) =>
      scores.saveScore(
        createTestScoreRequest({ id: 'first', skaterId: skater.id, note: 'Private', ...overrides }),
      ),
    readMessages: () => deviceTokens.fetchMessages({ userId: skater.id, token }),
  };
}

async function waitForMessages(recipient) {
  for (let attemptCount = 0; attemptCount < 400; attemptCount += 1) {
    const messages = await recipient.readMessages();
    if (messages.length > 0) return messages;
    await delay(100);
  }
  throw new Error(`No message arrived under ${recipient.tokenPath}`);
}

/** Waits for a later delivery to another skater, by which time an earlier trigger has run. */
async function waitForTriggers() {
  const control = await createRecipient();
  await control.saveScore();
  await waitForMessages(control);
}

async function createRecipientWithMessage() {
  const recipient = await createRecipient();
  await recipient.saveScore();
  await waitForMessages(recipient);
  return recipient;
}

describe('sendPush', () => {
  it('sends the fixed text without a score, note or name', async () => {
    const recipient = await createRecipientWithMessage();
    expect((await adminFirestore.doc(`${recipient.tokenPath}/messages/score-first`).get()).data()).toEqual({
      id: 'score-first',
      userId: recipient.skater.id,
      text: 'Your coach scored a run-through',
      scoreId: 'first',
      expiresAt: expect.anything(),
    });
  });

  it('sends nothing when notifyScores is false', async () => {
    const recipient = await createRecipient({ notifyScores: false });
    await recipient.saveScore();
    await waitForTriggers();
    expect(await recipient.readMessages()).toEqual([]);
  });

  it('sends nothing to an expired token', async () => {
    const recipient = await createRecipient();
    await adminFirestore.doc(recipient.tokenPath).update({ expiresAt: new Date(0) });
    await recipient.saveScore();
    await waitForTriggers();
    expect(await recipient.readMessages()).toEqual([]);
  });

  it.each([
    ['a retry', {}],
    ['a correction', { note: 'Corrected' }],
  ])('sends nothing more for %s', async (_title, overrides) => {
    const recipient = await createRecipientWithMessage();
    await recipient.startPush().checkMessages(jest.fn());
    await recipient.saveScore(overrides);
    await waitForTriggers();
    expect(await recipient.readMessages()).toEqual([]);
  });
});

describe('sendAppUpdate', () => {
  it('sends the fixed text only to accounts with notifyUpdates', async () => {
    const recipients = [
      await createRecipient({ notifyUpdates: true }),
      await createRecipient({ notifyUpdates: false }),
    ];
    await adminFirestore.doc(`appUpdates/${randomUUID()}`).set({});
    await waitForMessages(recipients[0]);
    await waitForTriggers();
    expect(await Promise.all(recipients.map(({ readMessages }) => readMessages()))).toMatchObject([
      [{ text: 'A new version of Edgemark is ready' }],
      [],
    ]);
  });
});

describe('checkMessages', () => {
  it('deletes a delivered message', async () => {
    const recipient = await createRecipientWithMessage();
    await recipient.startPush().checkMessages(jest.fn());
    expect(await recipient.readMessages()).toEqual([]);
  });

  it('displays a message once, even if its deletion failed', async () => {
    const recipient = await createRecipientWithMessage();
    const displayMessage = jest.fn();
    jest
      .spyOn(recipient.deviceTokens, 'deleteMessage')
      .mockImplementationOnce(createFailingRequest('timeout'));
    await Promise.allSettled([recipient.startPush().checkMessages(displayMessage)]);
    await recipient.startPush().checkMessages(displayMessage);
    expect(displayMessage).toHaveBeenCalledTimes(1);
  });

  it('does not display an expired message', async () => {
    const recipient = await createRecipientWithMessage();
    await adminFirestore
      .doc(`${recipient.tokenPath}/messages/score-first`)
      .update({ expiresAt: new Date(0) });
    const displayMessage = jest.fn();
    await recipient.startPush().checkMessages(displayMessage);
    expect(displayMessage).not.toHaveBeenCalled();
  });
});

describe('registerToken', () => {
  it('keeps the token across a restart', async () => {
    const { skater, startPush, token } = await createRecipient();
    await startPush().registerToken(skater.id);
    expect(await readCollection(skater, 'deviceTokens')).toMatchObject([{ token }]);
  });

  it('replaces the token after detachToken', async () => {
    const { skater, startPush, token } = await createRecipient();
    await startPush().detachToken();
    await startPush().registerToken(skater.id);
    expect(await readCollection(skater, 'deviceTokens')).toMatchObject([
      { token: expect.not.stringContaining(token) },
    ]);
  });
});
