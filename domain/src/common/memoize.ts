/** Bounds the memory of a long-running server, whose keys come from clients. */
const MAX_ENTRY_COUNT = 5_000;

/** Caches the results of a pure function by the identity of its argument. */
export function memoize<Key, Result extends object | string | number>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
