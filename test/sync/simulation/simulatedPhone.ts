import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { stallRequest } from '../../../dev/standIns/stalledServices';
import { loadAccount } from '../../../src/store/account/loadAccount';
import { signOut } from '../../../src/store/account/signOut';
import { selectRunThroughs } from '../../../src/store/logs/logSelectors';
import { closeSession, startSync } from '../../../src/store/sync/startSync';
import { createDeferred, createFailingRequest, createTestServices, loadStore } from '../../support/services';

export const NETWORK_FAULTS = ['none', 'unreachable', 'lostResponse', 'lateCommit', 'lateResponse'];

/** The real store, queue, cache and pull, on a storage and a connection that can fail. */
export class SimulatedPhone {
  storage = createMemoryStorage();
  networkFault = 'none';
  /** The storage write that fails, counted from the next one; 0 for none. */
  failingWriteNumber = 0;
  clockOffsetMs = 0;
  delayedTasks = [];
  /** The document of the latest queue row that was stored. */
  lastQueuedDocument;

  constructor(backend) {
    this.backend = backend;
  }

  async sendRequest(request) {
    const fault = this.networkFault;
    if (fault === 'lateCommit') this.delayedTasks.push(request);
    if (fault === 'unreachable' || fault === 'lateCommit')
      return createFailingRequest(fault === 'unreachable' ? fault : 'timeout')();

    const response = await request();
    if (fault === 'lostResponse') return createFailingRequest('timeout')();
    if (this.networkFault === 'lateResponse') {
      const release = createDeferred();
      this.delayedTasks.push(release.resolve);
      await release.promise;
    }
    return response;
  }

  async writeStorage(write) {
    this.failingWriteNumber -= 1;
    if (this.failingWriteNumber === 0) throw new Error('Injected storage failure');
    return write();
  }

  storeRows(rows) {
    const queueRow = rows.find(([key]) => key.includes('/queue/'));
    if (queueRow) this.lastQueuedDocument = JSON.parse(queueRow[1]).value.write.document;
    return this.storage.multiSet(rows);
  }

  async startApp(account) {
    const appRun = { isKilled: false };
    // A killed process performs no further I/O.
    const guardIo =
      (task) =>
      (...args) =>
        appRun.isKilled ? stallRequest() : task(...args);
    const log = this.backend.getLogService(account);

    const services = createTestServices({
      profile: account,
      storage: {
        ...this.storage,
        multiSet: guardIo((rows) => this.writeStorage(() => this.storeRows(rows))),
        multiRemove: guardIo((keys) => this.writeStorage(() => this.storage.multiRemove(keys))),
      },
      server: {
        fetchPage: guardIo((...args) => this.sendRequest(() => log.fetchPage(...args))),
        writeDocument: guardIo((...args) => this.sendRequest(() => log.writeDocument(...args))),
      },
    });
    Object.assign(this, { account, appRun, store: await loadStore(services, account) });
    // After a storage failure the user presses Retry.
    if (this.store.getState().account.status === 'failed') await this.store.dispatch(loadAccount());
    this.store.dispatch(startSync());
  }

  killApp() {
    this.appRun.isKilled = true;
    void this.store.dispatch(closeSession());
  }

  /** The previous store's requests stay in flight, as they do on a phone. */
  async switchAccount(account) {
    await this.store.dispatch(signOut());
    await this.startApp(account);
  }

  releaseDelayedTasks() {
    return Promise.allSettled(this.delayedTasks.splice(0).map((task) => task()));
  }

  /** Resolves to the queued document if the save was confirmed, otherwise to undefined. */
  async dispatchWrite(thunk) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + this.clockOffsetMs);
    const [outcome] = await Promise.allSettled([this.store.dispatch(thunk)]);
    clock.mockRestore();
    if (outcome.status === 'rejected' && outcome.reason.kind !== 'storage') throw outcome.reason;
    return outcome.status === 'fulfilled' ? this.lastQueuedDocument : undefined;
  }

  listRecords() {
    return selectRunThroughs(this.store.getState(), this.account.id);
  }
}
