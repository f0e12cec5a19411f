import { z } from 'zod';

import type { KeyValueStorage } from '../services';
import { readRow, writeRow } from '../sync/storedRow';

const REGISTRATION_KEY = 'edgemark/pushRegistration';

/** The current sign-in's device token. It is stored so that the background task can read it. */
const registrationSchema = z.object({
  userId: z.string(),
  token: z.string(),
  /** When the token document was last written; 0 if never. */
  renewedAt: z.number(),
  /** Prevents a second notification for a message whose deletion did not reach the server. */
  deliveredIds: z.array(z.string()),
});
export type Registration = z.infer<typeof registrationSchema>;

export function readRegistration(storage: KeyValueStorage): Promise<Registration | undefined> {
  return readRow(storage, REGISTRATION_KEY, registrationSchema);
}

export function writeRegistration(
  storage: KeyValueStorage,
  registration: Registration | undefined,
): Promise<void> {
  return writeRow(storage, REGISTRATION_KEY, registration);
}
