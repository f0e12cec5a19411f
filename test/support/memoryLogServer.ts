import { isNewerVersion } from '@edgemark/domain';
import { getUnixTime } from 'date-fns/getUnixTime';

import { isCursorAfter } from '../../src/lib/sync/pullCursor';

const PAGE_SIZE = 3;

/**
 * A LogService in memory, for tests that need more runs or faults than the emulator allows.
 * test/server/sync.test.ts runs the same schedules against the real service.
 */
export function createMemoryLogServer() {
  const rows = new Map();
  let writeCount = 0;

  function listRows(skaterId, collection) {
    return [...rows.values()].filter(
      (row) => row.collection === collection && row.document.skaterId === skaterId,
    );
  }

  /** By default `syncedAt` is up to two whole seconds old, so that writes share one or appear out of order. */
  function storeDocument(collection, document, seconds = getUnixTime(new Date()) - (writeCount % 3)) {
    const key = `${document.skaterId}/${collection}/${document.id}`;
    if (isNewerVersion(document, rows.get(key)?.document)) {
      rows.set(key, { collection, document, cursor: { seconds, nanoseconds: 0, documentId: document.id } });
      writeCount += 1;
    }
    return rows.get(key).document;
  }

  return {
    storeDocument,
    getWriteCount: () => writeCount,
    listDocuments: (skaterId, collection) => listRows(skaterId, collection).map(({ document }) => document),
    writeDocument: async (collection, document) => storeDocument(collection, document),
    saveCoachDrill: async (drill) => storeDocument('drills', drill),
    async fetchPage(skaterId, collection, cursor) {
      const page = listRows(skaterId, collection)
        .filter((row) => isCursorAfter(row.cursor, cursor))
        .sort((first, second) => (isCursorAfter(first.cursor, second.cursor) ? 1 : -1))
        .slice(0, PAGE_SIZE);
      return {
        documents: page.map(({ document }) => document),
        endCursor: page.at(-1)?.cursor,
        hasMore: page.length === PAGE_SIZE,
      };
    },
  };
}
