import { LOG_COLLECTIONS, type Profile } from '@edgemark/domain';

import type { KeyValueStorage } from '../../src/lib/services';
import { createAccountStorage } from '../../src/lib/sync/accountStorage';
import { writeCachedDocuments, writeCursor } from '../../src/lib/sync/logCache';
import { START_CURSOR } from '../../src/lib/sync/pullCursor';
import { PROFILE_KEY } from '../../src/store/account/profile';
import { type ConfirmedLink, LINKS_KEY } from '../../src/store/links/linksSlice';
import type { GeneratedLog } from './generateLog';

interface PhoneCache {
  profile: Profile;
  links?: ConfirmedLink[];
  skaterId: string;
  log: Partial<GeneratedLog>;
}

/** Writes the rows that a phone holds after it has synced `log`. */
export async function seedPhoneCache(
  keyValueStorage: KeyValueStorage,
  { profile, links = [], skaterId, log }: PhoneCache,
): Promise<void> {
  const storage = createAccountStorage(keyValueStorage, profile.id);
  await storage.writeRows([
    [PROFILE_KEY, profile],
    [LINKS_KEY, links],
  ]);
  for (const collection of LOG_COLLECTIONS) {
    await writeCachedDocuments(storage, collection, log[collection] ?? []);
    await writeCursor(storage, skaterId, collection, START_CURSOR);
  }
}
