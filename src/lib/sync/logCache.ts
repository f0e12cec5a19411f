import { LOG_DOCUMENT_SCHEMAS, type LogCollection, type LogDocument } from '@edgemark/domain';

import type { AccountStorage, StorageKey } from './accountStorage';
import { type PullCursor, pullCursorSchema } from './pullCursor';
import { getDocumentKey } from './queueEntry';

export interface CachedCollection<Name extends LogCollection = LogCollection> {
  /** The server's documents by id. Tombstones stay, so that a late response cannot restore a record. */
  documents: Record<string, LogDocument<Name>>;
  /** Where the next pull starts; undefined until a pull has succeeded. */
  cursor: PullCursor | undefined;
}

export type CachedLog = { [Name in LogCollection]: CachedCollection<Name> };

function getCursorKey(skaterId: string, collection: LogCollection): StorageKey {
  return `cache/${skaterId}/cursors/${collection}`;
}

async function readCollection<Name extends LogCollection>(
  storage: AccountStorage,
  skaterId: string,
  collection: Name,
): Promise<CachedCollection<Name>> {
  const cursorKey = getCursorKey(skaterId, collection);
  const rows = await storage.readRows(`cache/${skaterId}/${collection}/`, LOG_DOCUMENT_SCHEMAS[collection]);
  // Without a cursor the next pull reads the whole collection, which replaces a corrupt row.
  const cursor = rows.invalidRowCount > 0 ? undefined : await storage.readRow(cursorKey, pullCursorSchema);
  return { documents: rows.values, cursor };
}

export async function readCachedLog(storage: AccountStorage, skaterId: string): Promise<CachedLog> {
  const [programs, runThroughs, drills, scores] = await Promise.all([
    readCollection(storage, skaterId, 'programs'),
    readCollection(storage, skaterId, 'runThroughs'),
    readCollection(storage, skaterId, 'drills'),
    readCollection(storage, skaterId, 'scores'),
  ]);
  return { programs, runThroughs, drills, scores };
}

export function writeCachedDocuments(
  storage: AccountStorage,
  collection: LogCollection,
  documents: LogDocument[],
): Promise<void> {
  return storage.writeRows(
    documents.map((document) => [`cache/${getDocumentKey(collection, document)}`, document]),
  );
}

export function writeCursor(
  storage: AccountStorage,
  skaterId: string,
  collection: LogCollection,
  cursor: PullCursor,
): Promise<void> {
  return storage.writeRows([[getCursorKey(skaterId, collection), cursor]]);
}
