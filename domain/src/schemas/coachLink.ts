import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { displayNameSchema, usernameSchema } from './profile';

export const LINK_STATUSES = ['pending', 'active', 'declined', 'withdrawn', 'removed'] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];

/** The statuses of a link that has not ended. */
export const OPEN_LINK_STATUSES: readonly LinkStatus[] = ['pending', 'active'];

export const coachLinkSchema = z.object({
  id: z.string(),
  coachId: idSchema,
  coachName: displayNameSchema,
  coachUsername: usernameSchema,
  skaterId: idSchema,
  skaterName: displayNameSchema,
  skaterUsername: usernameSchema,
  status: z.enum(LINK_STATUSES),
  createdAt: timestampSchema,
  /** Time of the latest change of `status`. */
  changedAt: timestampSchema,
});
export type CoachLink = z.infer<typeof coachLinkSchema>;

export const blockedCoachSchema = coachLinkSchema.pick({
  coachId: true,
  coachName: true,
  coachUsername: true,
  createdAt: true,
});
export type BlockedCoach = z.infer<typeof blockedCoachSchema>;

export function getLinkId(coachId: string, skaterId: string): string {
  return `${coachId}_${skaterId}`;
}
