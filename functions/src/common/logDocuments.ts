import { LOG_DOCUMENT_SCHEMAS, type LogCollection, type LogDocument } from '@edgemark/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getLogDocumentRef } from './references';

export async function readLogDocument<Name extends LogCollection>(
  transaction: Transaction,
  collection: Name,
  key: { skaterId: string; id: string },
): Promise<LogDocument<Name> | undefined> {
  const snapshot = await transaction.get(getLogDocumentRef(collection, key));
  return snapshot.exists ? LOG_DOCUMENT_SCHEMAS[collection].parse(snapshot.data()) : undefined;
}

/** Phones ignore a version whose `updatedAt` is not later than their copy's: set it with `getNextUpdatedAt`. */
export function writeLogDocument<Name extends LogCollection>(
  transaction: Transaction,
  collection: Name,
  document: LogDocument<Name>,
): void {
  transaction.set(getLogDocumentRef(collection, document), {
    ...document,
    syncedAt: FieldValue.serverTimestamp(),
  });
}
