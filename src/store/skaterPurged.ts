import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds data about a skater drops it on this action. */
export const skaterPurged = createAction<{ skaterId: string }>('skaterPurged');

/** Deletes the entries of a draft state whose key has the form `{skaterId}/…`. Returns how many there were. */
export function deleteSkaterEntries(entries: Record<string, unknown>, skaterId: string): number {
  const keys = Object.keys(entries).filter((key) => key.startsWith(`${skaterId}/`));
  keys.forEach((key) => delete entries[key]);
  return keys.length;
}
