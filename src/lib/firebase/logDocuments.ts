import { isNewerVersion, LOG_DOCUMENT_SCHEMAS, type LogCollection, type LogDocument } from '@edgemark/domain';
import {
  collection,
  doc,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  runTransaction,
  serverTimestamp,
  startAfter,
  startAt,
  Timestamp,
} from 'firebase/firestore/lite';

import type { PullCursor } from '../sync/pullCursor';
import type { FirebaseClients } from './clients';
import { parseDocuments } from './parseDocuments';
import { awaitResponse, callFunction } from './requests';

/** Small enough that a page of run-throughs arrives within the request timeout on a slow connection. */
const PAGE_SIZE = 100;

export interface LogPage {
  documents: LogDocument[];
  /** Position of the last document read, valid or not; undefined for an empty page. */
  endCursor: PullCursor | undefined;
  hasMore: boolean;
}

export interface LogService {
  /** Reads the documents after `cursor` in `(syncedAt, documentId)` order. */
  fetchPage(skaterId: string, collectionName: LogCollection, cursor: PullCursor): Promise<LogPage>;
  /** Writes the owner's `document` unless the server has a later version. Resolves to the version kept. */
  writeDocument(collectionName: LogCollection, document: LogDocument): Promise<LogDocument>;
  /** Like `writeDocument`, for a drill that a coach ran in a linked skater's log. */
  saveCoachDrill(drill: LogDocument): Promise<LogDocument>;
}

function toStartConstraint(cursor: PullCursor): QueryConstraint {
  const syncedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return cursor.documentId === '' ? startAt(syncedAt) : startAfter(syncedAt, cursor.documentId);
}

function toCursor(snapshot: QueryDocumentSnapshot): PullCursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return { seconds, nanoseconds, documentId: snapshot.id };
}

function addReceivedAt(snapshot: QueryDocumentSnapshot): { data(): unknown } {
  const syncedAt: Timestamp = snapshot.get('syncedAt');
  return { data: () => ({ ...snapshot.data(), receivedAt: Math.ceil(syncedAt.toMillis()) }) };
}

export function createLogService({ firestore, functions }: FirebaseClients): LogService {
  return {
    async fetchPage(skaterId, collectionName, cursor) {
      const pageQuery = query(
        collection(firestore, 'users', skaterId, collectionName),
        orderBy('syncedAt'),
        orderBy(documentId()),
        toStartConstraint(cursor),
        limit(PAGE_SIZE),
      );
      const { docs } = await awaitResponse(getDocs(pageQuery));
      const lastSnapshot = docs.at(-1);
      return {
        documents: parseDocuments<LogDocument>(docs.map(addReceivedAt), LOG_DOCUMENT_SCHEMAS[collectionName]),
        endCursor: lastSnapshot && toCursor(lastSnapshot),
        hasMore: docs.length === PAGE_SIZE,
      };
    },

    writeDocument(collectionName, document) {
      const reference = doc(firestore, 'users', document.skaterId, collectionName, document.id);
      const write = runTransaction(
        firestore,
        async (transaction) => {
          const snapshot = await transaction.get(reference);
          const stored = LOG_DOCUMENT_SCHEMAS[collectionName].safeParse(snapshot.data()).data;
          if (stored && !isNewerVersion(document, stored)) return stored;
          transaction.set(reference, { ...document, receivedAt: undefined, syncedAt: serverTimestamp() });
          return document;
        },
        // The write queue retries with its own backoff.
        { maxAttempts: 1 },
      );
      return awaitResponse(write);
    },

    saveCoachDrill: async (drill) =>
      LOG_DOCUMENT_SCHEMAS.drills.parse(await callFunction(functions, 'saveCoachDrill', drill)),
  };
}
