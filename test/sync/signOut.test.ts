import { signOut } from '../../src/store/account/signOut';
import { pullLog } from '../../src/store/logs/pullLog';
import { startSync } from '../../src/store/sync/startSync';
import { saveRecord } from '../../src/store/sync/writes';
import { createTestRunThrough, SKATER } from '../support/records';
import { createDeferred, createTestServices, loadStore } from '../support/services';

let services, store;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  services.log.storeDocument('runThroughs', createTestRunThrough());
  store = await loadStore(services);
  store.dispatch(startSync());
  await jest.advanceTimersByTimeAsync(0);
});

describe('startSync', () => {
  it('registers a token for the signed-in user', () => {
    expect(services.push.registrations).toEqual([SKATER.id]);
  });
});

describe('signOut', () => {
  it('keeps only the unsent entries', async () => {
    services.setConnected(false);
    await store.dispatch(saveRecord('runThroughs', createTestRunThrough({ id: 'unsent' })));
    await store.dispatch(signOut());
    expect([...services.storage.rows.keys()]).toEqual([
      'edgemark/accounts/skater-1/queue/skater-1/runThroughs/unsent',
    ]);
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    const response = createDeferred();
    services.log.fetchPage = () => response.promise;
    const pull = store.dispatch(pullLog(SKATER.id));
    await store.dispatch(signOut());
    response.resolve({ documents: [createTestRunThrough()], hasMore: false });
    await Promise.allSettled([pull]);
    expect(services.storage.rows.size).toBe(0);
  });

  it('clears displayed notifications', async () => {
    await services.push.deliverScore('score-1');
    await store.dispatch(signOut());
    expect(services.displayedMessages).toEqual([]);
  });

  it('stops deliveries', async () => {
    await store.dispatch(signOut());
    await services.push.deliverScore('score-1');
    expect(services.displayedMessages).toEqual([]);
  });
});
