import { LOG_COLLECTIONS } from '@edgemark/domain';

import { adminFirestore } from '../../dev/emulators/admin';
import { signInClient } from '../../dev/emulators/signInClient';
import { START_CURSOR } from '../../src/lib/sync/pullCursor';
import fixture from '../fixtures/format-1/firestore.json';
import { seedPair } from '../support/accounts';

const TIMESTAMP_FIELDS = ['syncedAt', 'expiresAt'];

describe('Firestore format 1', () => {
  let skater, client, documents;

  /** Returns the stored documents under `prefix` without `syncedAt`, which no record carries. */
  function listStoredDocuments(prefix) {
    return Object.entries(documents).flatMap(([path, data]) =>
      path.startsWith(prefix) ? [{ ...data, syncedAt: undefined }] : [],
    );
  }

  beforeAll(async () => {
    const pair = await seedPair('none');
    skater = pair.skater;
    const text = JSON.stringify(fixture)
      .replaceAll('skater-1', skater.id)
      .replaceAll('coach-1', pair.coach.id);
    documents = JSON.parse(text, (field, value) =>
      TIMESTAMP_FIELDS.includes(field) ? new Date(value) : value,
    );
    await Promise.all(Object.entries(documents).map(([path, data]) => adminFirestore.doc(path).set(data)));
    client = await signInClient(skater);
  });

  it.each(LOG_COLLECTIONS)('loads every document of %s whole', async (collection) => {
    const page = await client.log.fetchPage(skater.id, collection, START_CURSOR);
    expect(new Set(page.documents.map((document) => ({ ...document, receivedAt: undefined })))).toEqual(
      new Set(listStoredDocuments(`users/${skater.id}/${collection}/`)),
    );
  });

  it('loads the profile whole', async () => {
    expect(await client.users.fetchProfile(skater.id)).toEqual(documents[`users/${skater.id}`]);
  });

  it('loads the links whole', async () => {
    expect(await client.links.fetchLinks(skater)).toEqual(listStoredDocuments('coachLinks/'));
  });

  it('loads the blocked coaches whole', async () => {
    expect(await client.blockedCoaches.fetchBlockedCoaches(skater.id)).toEqual(
      listStoredDocuments(`users/${skater.id}/blockedCoaches/`),
    );
  });
});
