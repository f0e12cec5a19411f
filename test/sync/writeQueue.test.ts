import { stallRequest } from '../../dev/standIns/stalledServices';
import { selectPrograms, selectRunThroughs } from '../../src/store/logs/logSelectors';
import { syncAccount } from '../../src/store/sync/syncAccount';
import { selectIsOffline, selectSyncState } from '../../src/store/sync/syncSelectors';
import { retryRejectedEntry, saveRecord } from '../../src/store/sync/writes';
import { createMemoryLogServer } from '../support/memoryLogServer';
import { createTestProgram, createTestRunThrough, SKATER } from '../support/records';
import { createDeferred, createFailingRequest, createTestServices, loadStore } from '../support/services';

let server, services, store;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryLogServer();
  services = createTestServices({ server });
  store = await loadStore(services);
});

afterEach(() => jest.clearAllTimers());

const saveRunThrough = (id) => store.dispatch(saveRecord('runThroughs', createTestRunThrough({ id })));
const listServerIds = () => server.listDocuments(SKATER.id, 'runThroughs').map(({ id }) => id);
const getSyncState = (id) => selectSyncState(store.getState(), 'runThroughs', { skaterId: SKATER.id, id });
const failNextWrite = (kind) =>
  jest.spyOn(services.log, 'writeDocument').mockImplementationOnce(createFailingRequest(kind));

describe('saveRecord', () => {
  it('resolves while the server does not answer', async () => {
    services.log.writeDocument = stallRequest;
    await saveRunThrough('first');
    await saveRunThrough('second');
    expect(getSyncState('second')).toBe('pending');
  });

  it('rejects with kind storage if the entry cannot be stored', async () => {
    services.storage.multiSet = () => Promise.reject(new Error('Disk full'));
    await expect(saveRunThrough('first')).rejects.toMatchObject({ kind: 'storage' });
  });

  it('shows no record whose entry could not be stored', async () => {
    services.storage.multiSet = () => Promise.reject(new Error('Disk full'));
    await Promise.allSettled([saveRunThrough('first')]);
    expect(selectRunThroughs(store.getState(), SKATER.id)).toEqual([]);
  });

  it('rejects a record that fails its schema', async () => {
    await expect(
      store.dispatch(saveRecord('programs', createTestProgram({ codes: [] }))),
    ).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('raises updatedAt by 1 ms after the clock is set back', async () => {
    jest.setSystemTime(5_000);
    const program = createTestProgram();
    await store.dispatch(saveRecord('programs', program));
    jest.setSystemTime(1_000);
    await store.dispatch(saveRecord('programs', program));
    expect(selectPrograms(store.getState(), SKATER.id)[0].updatedAt).toBe(5_001);
  });
});

describe('flushWriteQueue', () => {
  it('uploads the entries of an earlier run in order after a restart', async () => {
    services.log.writeDocument = stallRequest;
    for (const id of ['run-c', 'run-a', 'run-b']) await saveRunThrough(id);
    const restartedStore = await loadStore(createTestServices({ server, storage: services.storage }));
    await restartedStore.dispatch(syncAccount());
    expect(listServerIds()).toEqual(['run-c', 'run-a', 'run-b']);
  });

  it('reports the app as offline after a timeout', async () => {
    failNextWrite('timeout');
    await saveRunThrough('first');
    await jest.advanceTimersByTimeAsync(0);
    expect(selectIsOffline(store.getState())).toBe(true);
  });

  it('writes once when it retries after a lost response', async () => {
    jest
      .spyOn(services.log, 'writeDocument')
      .mockImplementationOnce((...args) =>
        server.writeDocument(...args).then(createFailingRequest('timeout')),
      );
    await saveRunThrough('first');
    await jest.advanceTimersByTimeAsync(1_000);
    expect([getSyncState('first'), server.getWriteCount()]).toEqual(['synced', 1]);
  });

  it('uploads an edit that was made during the upload of its record', async () => {
    const response = createDeferred();
    jest
      .spyOn(services.log, 'writeDocument')
      .mockImplementationOnce((...args) => response.promise.then(() => server.writeDocument(...args)));
    const program = createTestProgram();
    await store.dispatch(saveRecord('programs', program));
    await store.dispatch(saveRecord('programs', { ...program, name: 'Edited' }));
    response.resolve();
    await jest.advanceTimersByTimeAsync(0);
    expect(server.listDocuments(SKATER.id, 'programs')[0].name).toBe('Edited');
  });
});

describe('a rejected entry', () => {
  beforeEach(async () => {
    failNextWrite('denied');
    await saveRunThrough('rejected');
    await saveRunThrough('later');
    await jest.advanceTimersByTimeAsync(0);
  });

  it('stays in the queue', () => {
    expect(getSyncState('rejected')).toBe('rejected');
  });

  it('does not block a later entry', () => {
    expect(listServerIds()).toEqual(['later']);
  });

  it('is uploaded after retryRejectedEntry', async () => {
    await store.dispatch(retryRejectedEntry(Object.values(store.getState().sync.queue)[0]));
    await jest.advanceTimersByTimeAsync(0);
    expect(listServerIds()).toEqual(['later', 'rejected']);
  });
});
