import { z } from 'zod';

import type { AuthUser } from '../firebase/auth';
import type { KeyValueStorage } from '../services';
import { readRow, writeRow } from './storedRow';

const LAST_USER_KEY = 'edgemark/lastUser';
const authUserSchema = z.object({ id: z.string(), email: z.string() });

/** Returns the user who was signed in when the app last ran, or null. */
export async function readLastUser(storage: KeyValueStorage): Promise<AuthUser | null> {
  return (await readRow(storage, LAST_USER_KEY, authUserSchema)) ?? null;
}

export function writeLastUser(storage: KeyValueStorage, user: AuthUser | null): Promise<void> {
  return writeRow(storage, LAST_USER_KEY, user ?? undefined);
}
