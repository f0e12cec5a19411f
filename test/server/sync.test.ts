import { setTimeout as delay } from 'node:timers/promises';

import fc from 'fast-check';

import { adminFirestore } from '../../dev/emulators/admin';
import { signInClient } from '../../dev/emulators/signInClient';
import { seedLog } from '../../dev/seed/writers';
import { createHeadlessDevice } from '../../dev/standIns/headlessDevice';
import { selectPrograms } from '../../src/store/logs/logSelectors';
import { closeSession } from '../../src/store/sync/startSync';
import { syncAccount } from '../../src/store/sync/syncAccount';
import { connectionChanged } from '../../src/store/sync/syncSlice';
import { deleteRecord, saveRecord } from '../../src/store/sync/writes';
import { readCollection, seedSkater } from '../support/accounts';
import { createTestProgram } from '../support/records';
import { loadStore } from '../support/services';
import { assertScheduleConverges, scheduleArbitrary } from '../sync/simulation/schedule';

describe('two phones of one skater', () => {
  let skater, program, stores;

  const listNames = (store) => selectPrograms(store.getState(), skater.id).map(({ name }) => name);

  async function syncStores(orderedStores) {
    for (const store of orderedStores) {
      store.dispatch(connectionChanged(true));
      await store.dispatch(syncAccount());
    }
  }

  beforeEach(async () => {
    skater = await seedSkater();
    program = createTestProgram({ skaterId: skater.id });
    await seedLog({ programs: [program] });
    stores = await Promise.all(
      [0, 1].map(async () =>
        loadStore({ ...(await signInClient(skater)), ...createHeadlessDevice() }, skater),
      ),
    );
    await syncStores(stores);
  });

  afterEach(() => Promise.all(stores.map((store) => store.dispatch(closeSession()))));

  it.each([[[0, 1, 0]], [[1, 0, 1]]])(
    'keep the edit with the later updatedAt when they sync in the order %j',
    async (order) => {
      stores.forEach((store) => store.dispatch(connectionChanged(false)));
      const [pulledProgram] = selectPrograms(stores[0].getState(), skater.id);
      await stores[0].dispatch(saveRecord('programs', { ...pulledProgram, name: 'Earlier' }));
      await delay(5);
      await stores[1].dispatch(saveRecord('programs', { ...pulledProgram, name: 'Later' }));
      await syncStores(order.map((index) => stores[index]));
      expect(stores.map(listNames)).toEqual([['Later'], ['Later']]);
    },
  );

  it('both drop a program that one of them deleted', async () => {
    await stores[0].dispatch(deleteRecord('programs', program));
    await syncStores(stores);
    expect(stores.map(listNames)).toEqual([[], []]);
  });

  it('leave no content in a tombstone', async () => {
    await stores[0].dispatch(deleteRecord('programs', program));
    await syncStores(stores);
    const [tombstone] = await readCollection(skater, 'programs');
    expect(Object.keys(tombstone).sort()).toEqual(['id', 'isDeleted', 'skaterId', 'syncedAt', 'updatedAt']);
  });

  it('pull 250 documents that share one syncedAt', async () => {
    const updatedAt = Date.now();
    await seedLog({
      programs: Array.from({ length: 250 }, () => createTestProgram({ skaterId: skater.id, updatedAt })),
    });
    await syncStores(stores);
    expect(listNames(stores[0])).toHaveLength(251);
  });

  it('pull the valid documents beside an invalid one', async () => {
    await adminFirestore.doc(`users/${skater.id}/programs/invalid`).set({ name: 7, syncedAt: new Date() });
    await seedLog({ programs: [createTestProgram({ skaterId: skater.id, name: 'Firebird' })] });
    await syncStores(stores);
    expect(listNames(stores[0])).toEqual(['Clair de Lune', 'Firebird']);
  });
});

it('keeps every confirmed save exactly once and converges, over 10 schedules', async () => {
  async function createEmulatorBackend() {
    const accounts = [await seedSkater(), await seedSkater()];
    const clients = await Promise.all(accounts.map(signInClient));
    return {
      accounts,
      getLogService: (account) => clients[accounts.indexOf(account)].log,
      listDocuments: (account) => readCollection(account, 'runThroughs'),
      advanceTime: (choice) => delay(choice * 10),
    };
  }

  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async (schedule) =>
      assertScheduleConverges(schedule, await createEmulatorBackend()),
    ),
    { seed: 1, numRuns: 10, endOnFailure: true },
  );
}, 240_000);
