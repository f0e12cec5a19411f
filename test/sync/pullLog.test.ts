import { selectRunThroughs } from '../../src/store/logs/logSelectors';
import { pullLog } from '../../src/store/logs/pullLog';
import { createMemoryLogServer } from '../support/memoryLogServer';
import { createTestRunThrough, SKATER } from '../support/records';
import { createTestServices, loadStore } from '../support/services';

const IDS = ['run-1', 'run-2', 'run-3', 'run-4', 'run-5'];
let server, services, store;

const listIds = (source = store) =>
  selectRunThroughs(source.getState(), SKATER.id)
    .map(({ id }) => id)
    .sort();

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryLogServer();
  IDS.forEach((id) => server.storeDocument('runThroughs', createTestRunThrough({ id }), 100));
  services = createTestServices({ server });
  store = await loadStore(services);
  await store.dispatch(pullLog(SKATER.id));
});

afterEach(() => jest.clearAllTimers());

describe('pullLog', () => {
  it('reads documents with one syncedAt across a page boundary', () => {
    expect(listIds()).toEqual(IDS);
  });

  it('reads a document that became visible with an earlier syncedAt', async () => {
    server.storeDocument('runThroughs', createTestRunThrough({ id: 'late' }), 98);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(listIds()).toContain('late');
  });

  it('starts after the last document once the overlap has elapsed', async () => {
    await jest.advanceTimersByTimeAsync(5_000);
    const fetchPage = jest.spyOn(services.log, 'fetchPage');
    await store.dispatch(pullLog(SKATER.id));
    expect(fetchPage).toHaveBeenCalledWith(SKATER.id, 'runThroughs', {
      seconds: 100,
      nanoseconds: 0,
      documentId: 'run-5',
    });
  });
});

describe.each(['{"version":1,"val', 'null', '{"version":1,"value":{"id":"run-2"}}'])(
  'a cached row that holds %s',
  (text) => {
    let restartedStore;

    beforeEach(async () => {
      await jest.advanceTimersByTimeAsync(5_000);
      services.storage.rows.set('edgemark/accounts/skater-1/cache/skater-1/runThroughs/run-2', text);
      restartedStore = await loadStore(services);
    });

    it('hides no other row', () => {
      expect(listIds(restartedStore)).toEqual(['run-1', 'run-3', 'run-4', 'run-5']);
    });

    it('is replaced by the next pull', async () => {
      await restartedStore.dispatch(pullLog(SKATER.id));
      expect(listIds(restartedStore)).toEqual(IDS);
    });
  },
);
