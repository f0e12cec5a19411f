import {
  type CoachLink,
  coachLinkSchema,
  type LinkAction,
  type LinkKey,
  OPEN_LINK_STATUSES,
  type Profile,
  type SearchResult,
  searchResultSchema,
} from '@edgemark/domain';
import * as realtimeSdk from 'firebase/firestore';
import { collection, getDocs, query, type QueryConstraint, where } from 'firebase/firestore/lite';

import type { Unsubscribe } from '../services';
import type { FirebaseClients } from './clients';
import { parseDocuments } from './parseDocuments';
import { awaitResponse, callFunction } from './requests';

/** A coach waits for this request before seeing a cached log, so it gets less time than others. */
const CONFIRMATION_TIMEOUT_MS = 6_000;

type Party = Pick<Profile, 'id' | 'role'>;

/** Every read returns only pending and active links. */
export interface LinkService {
  fetchLinks(party: Party): Promise<CoachLink[]>;
  fetchLink(key: LinkKey): Promise<CoachLink | undefined>;
  watchLinks(party: Party, listener: (links: CoachLink[]) => void): Unsubscribe;
  searchSkaters(query: string): Promise<SearchResult[]>;
  applyAction(action: LinkAction, key: LinkKey): Promise<CoachLink>;
}

function getCallable(action: LinkAction, { coachId, skaterId }: LinkKey): { name: string; input: object } {
  switch (action) {
    case 'invite':
      return { name: 'inviteSkater', input: { skaterId } };
    case 'withdraw':
      return { name: 'withdrawInvitation', input: { skaterId } };
    case 'accept':
    case 'decline':
      return { name: 'respondToInvitation', input: { coachId, response: action } };
    case 'remove':
      return { name: 'removeLink', input: { coachId, skaterId } };
  }
}

export function createLinkService({ firestore, functions, realtime }: FirebaseClients): LinkService {
  async function queryLinks(filters: QueryConstraint[], timeoutMs?: number): Promise<CoachLink[]> {
    const linksQuery = query(
      collection(firestore, 'coachLinks'),
      ...filters,
      where('status', 'in', OPEN_LINK_STATUSES),
    );
    const { docs } = await awaitResponse(getDocs(linksQuery), timeoutMs);
    return parseDocuments(docs, coachLinkSchema);
  }

  return {
    fetchLinks: ({ id, role }) => queryLinks([where(`${role}Id`, '==', id)]),

    async fetchLink({ coachId, skaterId }) {
      const [link] = await queryLinks(
        [where('coachId', '==', coachId), where('skaterId', '==', skaterId)],
        CONFIRMATION_TIMEOUT_MS,
      );
      return link;
    },

    watchLinks: ({ id, role }, listener) =>
      realtime.watchQuery(
        (instance) =>
          realtimeSdk.query(
            realtimeSdk.collection(instance, 'coachLinks'),
            realtimeSdk.where(`${role}Id`, '==', id),
            realtimeSdk.where('status', 'in', OPEN_LINK_STATUSES),
          ),
        (docs) => listener(parseDocuments(docs, coachLinkSchema)),
      ),

    searchSkaters: async (text) =>
      searchResultSchema.array().parse(await callFunction(functions, 'searchSkaters', { query: text })),

    async applyAction(action, key) {
      const { name, input } = getCallable(action, key);
      return coachLinkSchema.parse(await callFunction(functions, name, input));
    },
  };
}
