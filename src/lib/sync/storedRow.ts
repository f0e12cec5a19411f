import type { z } from 'zod';

import type { KeyValueStorage } from '../services';

/** The format version of AsyncStorage rows. Raising it requires a migration in `decodeRow`. */
const FORMAT_VERSION = 1;

export function encodeRow(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns undefined for a row that is missing, is not JSON, has another version or fails `schema`. */
export function decodeRow<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (!text) return undefined;
  try {
    const row: { version?: unknown; value?: unknown } = JSON.parse(text);
    return row.version === FORMAT_VERSION ? schema.safeParse(row.value).data : undefined;
  } catch {
    return undefined;
  }
}

export async function readRow<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const [row] = await storage.multiGet([key]);
  return decodeRow(row?.[1], schema);
}

/** Removes the row if `value` is undefined. */
export function writeRow(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return value === undefined ? storage.multiRemove([key]) : storage.multiSet([[key, encodeRow(value)]]);
}
