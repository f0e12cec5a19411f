import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { readRegistration } from '../../src/lib/push/registration';
import { readLastUser } from '../../src/lib/sync/lastUser';
import { loadLog } from '../../src/store/logs/logCacheThunks';
import phones from '../fixtures/format-1/asyncStorage.json';
import { createTestServices, loadStore } from '../support/services';

function listNestedValues(value) {
  return value && typeof value === 'object'
    ? [value, ...Object.values(value).flatMap(listNestedValues)]
    : [value];
}

describe.each(Object.entries(phones))('AsyncStorage format 1 on the %s', (_name, rows) => {
  let loadedValues;

  beforeAll(async () => {
    const storage = createMemoryStorage(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));
    const user = await readLastUser(storage);
    const store = await loadStore(createTestServices({ storage }), user);
    await store.dispatch(loadLog('skater-1'));
    loadedValues = listNestedValues([user, await readRegistration(storage), store.getState()]);
  });

  it.each(Object.keys(rows))('loads %s whole', (key) => {
    expect(loadedValues).toContainEqual(rows[key].value);
  });
});
