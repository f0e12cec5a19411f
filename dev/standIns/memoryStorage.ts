import type { KeyValueStorage } from '../../src/lib/services';

export interface MemoryStorage extends KeyValueStorage {
  rows: Map<string, string>;
}

/** Stands in for AsyncStorage in tests and benchmarks. */
export function createMemoryStorage(initialRows: Iterable<[string, string]> = []): MemoryStorage {
  const rows = new Map(initialRows);
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}
