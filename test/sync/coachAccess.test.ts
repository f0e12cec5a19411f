import { signOut } from '../../src/store/account/signOut';
import { openSkater, visitSkater } from '../../src/store/coach/visits';
import { saveDraft } from '../../src/store/drafts/draftThunks';
import { applyLinkAction } from '../../src/store/links/linkActions';
import { refreshLinks, replaceLink } from '../../src/store/links/linkSync';
import { pullLog } from '../../src/store/logs/pullLog';
import { flushWriteQueue } from '../../src/store/sync/flushWriteQueue';
import { saveRecord } from '../../src/store/sync/writes';
import { COACH, createTestDrill, createTestLink, createTestRunThrough, SKATER } from '../support/records';
import { createDeferred, createFailingRequest, createTestServices, loadStore } from '../support/services';

const link = createTestLink();
let services, store;

function serializePhone() {
  return JSON.stringify([store.getState(), [...services.storage.rows]]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices({ profile: COACH, links: [link] });
  services.log.storeDocument('runThroughs', createTestRunThrough());
  services.log.saveCoachDrill = createFailingRequest('unreachable');
  store = await loadStore(services, COACH);
  await store.dispatch(openSkater(SKATER.id));
  await store.dispatch(visitSkater(SKATER.id));
  await store.dispatch(saveDraft({ skaterId: SKATER.id, type: 'drill', id: 'draft' }, createTestDrill()));
  await store.dispatch(saveRecord('drills', createTestDrill({ runById: COACH.id })));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.clearAllTimers());

describe("a coach's copy of a log", () => {
  it('remains while the link is active', async () => {
    await store.dispatch(refreshLinks());
    expect(serializePhone()).toContain('Clair de Lune');
  });

  it('is purged when the link ends', async () => {
    await store.dispatch(replaceLink(link, undefined));
    expect(serializePhone()).not.toContain(SKATER.id);
  });

  it('is purged when a read is denied', async () => {
    services.log.fetchPage = createFailingRequest('denied');
    await Promise.allSettled([store.dispatch(pullLog(SKATER.id))]);
    expect(serializePhone()).not.toContain(SKATER.id);
  });

  it('is not restored by a page that arrives after the purge', async () => {
    const response = createDeferred();
    services.log.fetchPage = () => response.promise;
    const visit = store.dispatch(visitSkater(SKATER.id));
    await store.dispatch(replaceLink(link, undefined));
    response.resolve({ documents: [createTestRunThrough()], hasMore: false });
    await visit;
    expect(serializePhone()).not.toContain(SKATER.id);
  });

  it('is not restored by a list of links that predates the purge', async () => {
    const response = createDeferred();
    services.links.fetchLinks = () => response.promise;
    const refresh = store.dispatch(refreshLinks());
    await store.dispatch(replaceLink(link, undefined));
    response.resolve([link]);
    await refresh;
    expect(serializePhone()).not.toContain(SKATER.id);
  });
});

describe("a coach's queued drill", () => {
  it('is reported as unsaved if the link has ended', async () => {
    services.log.saveCoachDrill = createFailingRequest('denied', 'link-inactive');
    await store.dispatch(flushWriteQueue());
    expect(store.getState().sync).toMatchObject({ queue: {}, purgedDrillCount: 1 });
  });
});

describe('applyLinkAction before the links have loaded', () => {
  it("keeps another skater's queued drill", async () => {
    await store.dispatch(signOut());
    const nextStore = await loadStore(services, COACH);
    const invitation = createTestLink({ id: 'coach-1_skater-2', skaterId: 'skater-2', status: 'pending' });
    services.links.applyAction = async () => invitation;
    await nextStore.dispatch(applyLinkAction('invite', invitation));
    expect(Object.keys(nextStore.getState().sync.queue)).toHaveLength(1);
  });
});
