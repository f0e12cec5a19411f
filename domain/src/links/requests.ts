import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { idSchema } from '../schemas/fields';
import { profileSchema } from '../schemas/profile';

export const MAX_SEARCH_LENGTH = 80;

export const RATE_LIMITS = {
  search: { maxCount: 300, windowMs: millisecondsInHour },
  invitation: { maxCount: 100, windowMs: millisecondsInDay },
};

export const searchRequestSchema = z.object({ query: z.string().min(1).max(MAX_SEARCH_LENGTH) });

/** Everything that a search reveals about a skater. */
export const searchResultSchema = profileSchema.pick({ id: true, displayName: true, username: true });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const linkKeySchema = z.object({ coachId: idSchema, skaterId: idSchema });
export type LinkKey = z.infer<typeof linkKeySchema>;

export const invitationRequestSchema = linkKeySchema.pick({ skaterId: true });
export const responseRequestSchema = z.object({ coachId: idSchema, response: z.enum(['accept', 'decline']) });
