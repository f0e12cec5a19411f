import type { z } from 'zod';

import { ServiceError } from '../errors';
import type { KeyValueStorage } from '../services';
import { decodeRow, encodeRow, readRow } from './storedRow';

const READ_BATCH_SIZE = 250;

/** Sign-out removes `cache` and keeps the other areas for the account's next sign-in. */
const STORAGE_AREAS = ['cache', 'queue', 'drafts', 'preferences'] as const;

/** A row about a skater has the key `{area}/{skaterId}/…`, which is what a purge removes. */
export type StorageKey = `${(typeof STORAGE_AREAS)[number]}/${string}`;

/** Returns the prefix of every area, narrowed to one skater's rows if `skaterId` is given. */
export function getAreaPrefixes(skaterId?: string): StorageKey[] {
  return STORAGE_AREAS.map((area): StorageKey => (skaterId ? `${area}/${skaterId}/` : `${area}/`));
}

export interface StoredRows<Value> {
  /** Valid rows by the part of their key that follows the prefix. */
  values: Record<string, Value>;
  invalidRowCount: number;
}

/** One account's versioned, validated rows. Every method rejects with a `storage` ServiceError. */
export interface AccountStorage {
  readRow<Value>(key: StorageKey, schema: z.ZodType<Value>): Promise<Value | undefined>;
  readRows<Value>(prefix: StorageKey, schema: z.ZodType<Value>): Promise<StoredRows<Value>>;
  /** Returns the id of every skater that has a row in any area. */
  listSkaterIds(): Promise<string[]>;
  writeRows(rows: [StorageKey, unknown][]): Promise<void>;
  removeRow(key: StorageKey): Promise<void>;
  removeRows(prefixes: StorageKey[]): Promise<void>;
}

function throwStorageError(cause: unknown): never {
  throw new ServiceError('storage', `AsyncStorage failed: ${String(cause)}`, { cause });
}

/** On iOS and Android, `multiGet` removes duplicate keys in quadratic time. */
async function readInBatches(
  storage: KeyValueStorage,
  keys: string[],
): ReturnType<KeyValueStorage['multiGet']> {
  const batches = [];
  for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
    batches.push(await storage.multiGet(keys.slice(offset, offset + READ_BATCH_SIZE)));
  }
  return batches.flat();
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const accountPrefix = `edgemark/accounts/${userId}/`;

  async function findKeys(prefixes: StorageKey[]): Promise<string[]> {
    const keys = await storage.getAllKeys().catch(throwStorageError);
    return prefixes.flatMap((prefix) => {
      const fullPrefix = accountPrefix + prefix;
      return keys.filter((key) => key.startsWith(fullPrefix));
    });
  }

  return {
    readRow: (key, schema) => readRow(storage, accountPrefix + key, schema).catch(throwStorageError),

    async readRows<Value>(prefix: StorageKey, schema: z.ZodType<Value>) {
      const rows = await readInBatches(storage, await findKeys([prefix])).catch(throwStorageError);
      const result: StoredRows<Value> = { values: {}, invalidRowCount: 0 };
      for (const [key, text] of rows) {
        const value = decodeRow(text, schema);
        if (value === undefined) result.invalidRowCount += 1;
        else result.values[key.slice(accountPrefix.length + prefix.length)] = value;
      }
      return result;
    },

    async listSkaterIds() {
      const keys = await findKeys(getAreaPrefixes());
      const paths = keys.map((key) => key.slice(accountPrefix.length).split('/'));
      return [...new Set(paths.flatMap(([, skaterId, rowName]) => (skaterId && rowName ? [skaterId] : [])))];
    },

    async writeRows(rows) {
      if (rows.length === 0) return;
      await storage
        .multiSet(rows.map(([key, value]) => [accountPrefix + key, encodeRow(value)]))
        .catch(throwStorageError);
    },

    removeRow: (key) => storage.multiRemove([accountPrefix + key]).catch(throwStorageError),

    async removeRows(prefixes) {
      const keys = await findKeys(prefixes);
      if (keys.length > 0) await storage.multiRemove(keys).catch(throwStorageError);
    },
  };
}
