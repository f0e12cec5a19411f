import type { z } from 'zod';

/** Parses query results and omits those that fail `schema`, so that one invalid document hides no other. */
export function parseDocuments<Value>(
  snapshots: readonly { data(): unknown }[],
  schema: z.ZodType<Value>,
): Value[] {
  return snapshots.flatMap((snapshot) => {
    const parsed = schema.safeParse(snapshot.data());
    return parsed.success ? [parsed.data] : [];
  });
}
