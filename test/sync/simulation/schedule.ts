import fc from 'fast-check';

import { syncAccount } from '../../../src/store/sync/syncAccount';
import { deleteRecord, saveRecord } from '../../../src/store/sync/writes';
import { createTestRunThrough } from '../../support/records';
import { NETWORK_FAULTS, SimulatedPhone } from './simulatedPhone';

const CLOCK_OFFSETS_MS = [0, 1, -60_000, 60_000, -600_000];

const pickItem = (items, choice) => items[choice % items.length];

/** A step that saves resolves to the confirmed document. Each version has its own `programName`. */
const WRITE_STEPS = {
  create: (phone, { stepIndex }) =>
    phone.dispatchWrite(
      saveRecord(
        'runThroughs',
        createTestRunThrough({
          id: `run-${stepIndex}`,
          skaterId: phone.account.id,
          programName: `Version ${stepIndex}`,
        }),
      ),
    ),
  edit(phone, { choice, stepIndex }) {
    const record = pickItem(phone.listRecords(), choice);
    return (
      record &&
      phone.dispatchWrite(saveRecord('runThroughs', { ...record, programName: `Version ${stepIndex}` }))
    );
  },
  delete(phone, { choice }) {
    const record = pickItem(phone.listRecords(), choice);
    return record && phone.dispatchWrite(deleteRecord('runThroughs', record));
  },
};

const OTHER_STEPS = {
  sync: (phone) => void phone.store.dispatch(syncAccount()),
  wait: (phone, { choice }) => phone.backend.advanceTime(choice),
  setNetworkFault: (phone, { choice }) =>
    Object.assign(phone, { networkFault: pickItem(NETWORK_FAULTS, choice) }),
  restoreNetwork: (phone) => Object.assign(phone, { networkFault: 'none' }),
  releaseDelayedTasks: (phone) => phone.releaseDelayedTasks(),
  failStorage: (phone, { choice }) =>
    Object.assign(phone, { failingWriteNumber: pickItem([1, 2, 3], choice) }),
  setClock: (phone, { choice }) =>
    Object.assign(phone, { clockOffsetMs: pickItem(CLOCK_OFFSETS_MS, choice) }),
  restart(phone) {
    phone.killApp();
    return phone.startApp(phone.account);
  },
  // Mostly the first account, so that both phones often edit the same records.
  switchAccount: (phone, { choice }) =>
    phone.switchAccount(phone.backend.accounts[pickItem([0, 0, 1], choice)]),
};

const STEP_TYPES = [
  ...Object.keys({ ...WRITE_STEPS, ...OTHER_STEPS }),
  'create',
  'edit',
  'edit',
  'sync',
  'wait',
];

export const scheduleArbitrary = fc.array(
  fc.record({ type: fc.constantFrom(...STEP_TYPES), phoneIndex: fc.nat(1), choice: fc.nat(29) }),
  { minLength: 10, maxLength: 50, size: 'max' },
);

function describeVersions(documents) {
  return documents
    .map(
      ({ skaterId, id, updatedAt, programName = 'deleted' }) =>
        `${skaterId}/${id} ${updatedAt} ${programName}`,
    )
    .sort();
}

/** Returns what each phone shows for `account` after both have synced without faults. */
async function convergePhones(phones, account) {
  for (const phone of phones) {
    if (phone.account !== account) await phone.switchAccount(account);
  }
  // One round uploads, one resolves an upload that lost a race, and one pulls the result.
  for (const phone of [...phones, ...phones, ...phones]) await phone.store.dispatch(syncAccount());
  return phones.map((phone) => ({
    records: describeVersions(phone.listRecords()),
    queue: phone.store.getState().sync.queue,
  }));
}

function assertLatestVersionsStored(serverDocuments, confirmedDocuments) {
  const latestDocuments = confirmedDocuments.filter(
    (document) =>
      !confirmedDocuments.some(({ id, updatedAt }) => id === document.id && updatedAt > document.updatedAt),
  );
  // Equal id sets exclude a lost record, a duplicate, and a record of the other account.
  expect(serverDocuments.map(({ id }) => id).sort()).toEqual(
    [...new Set(confirmedDocuments.map(({ id }) => id))].sort(),
  );
  expect(describeVersions(latestDocuments)).toEqual(
    expect.arrayContaining(describeVersions(serverDocuments)),
  );
}

/** Runs `schedule` on two phones, removes every fault, and asserts that the server and both phones agree. */
export async function assertScheduleConverges(schedule, backend) {
  const phones = [new SimulatedPhone(backend), new SimulatedPhone(backend)];
  for (const phone of phones) await phone.startApp(backend.accounts[0]);

  try {
    const confirmedDocuments = [];
    for (const [stepIndex, { type, phoneIndex, choice }] of schedule.entries()) {
      const result = await (WRITE_STEPS[type] ?? OTHER_STEPS[type])(phones[phoneIndex], {
        choice,
        stepIndex,
      });
      if (type in WRITE_STEPS && result) confirmedDocuments.push(result);
    }

    for (const phone of phones)
      await Object.assign(phone, { networkFault: 'none', failingWriteNumber: 0 }).releaseDelayedTasks();

    for (const account of backend.accounts) {
      const views = await convergePhones(phones, account);
      const serverDocuments = await backend.listDocuments(account);
      assertLatestVersionsStored(
        serverDocuments,
        confirmedDocuments.filter(({ skaterId }) => skaterId === account.id),
      );
      const expectedView = {
        records: describeVersions(serverDocuments.filter(({ isDeleted }) => !isDeleted)),
        queue: {},
      };
      expect(views).toEqual([expectedView, expectedView]);
    }
  } finally {
    phones.forEach((phone) => phone.killApp());
  }
}
