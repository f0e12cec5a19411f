import { type CoachLink, getLinkId } from '../schemas/coachLink';
import type { Profile } from '../schemas/profile';

/** Returns a pending link. It copies both names, because neither party can read the other's profile. */
export function buildLink(coach: Profile, skater: Profile, createdAt: number): CoachLink {
  return {
    id: getLinkId(coach.id, skater.id),
    coachId: coach.id,
    coachName: coach.displayName,
    coachUsername: coach.username,
    skaterId: skater.id,
    skaterName: skater.displayName,
    skaterUsername: skater.username,
    status: 'pending',
    createdAt,
    changedAt: createdAt,
  };
}
