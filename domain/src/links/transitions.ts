import type { LinkStatus } from '../schemas/coachLink';
import type { Role } from '../schemas/profile';

export type LinkAction = 'invite' | 'withdraw' | 'accept' | 'decline' | 'remove';

/** `none` is a pair without a link document. */
type LinkState = LinkStatus | 'none';

const TRANSITIONS: Record<LinkAction, { roles: Role[]; from: LinkState[]; to: LinkStatus }> = {
  invite: { roles: ['coach'], from: ['none', 'declined', 'withdrawn', 'removed'], to: 'pending' },
  withdraw: { roles: ['coach'], from: ['pending'], to: 'withdrawn' },
  accept: { roles: ['skater'], from: ['pending'], to: 'active' },
  decline: { roles: ['skater'], from: ['pending'], to: 'declined' },
  remove: { roles: ['coach', 'skater'], from: ['active'], to: 'removed' },
};

export type LinkTransition =
  { outcome: 'changed'; status: LinkStatus } | { outcome: 'unchanged' | 'wrongRole' | 'wrongStatus' };

/** An action whose result already holds is `unchanged`, which makes a retry safe. */
export function getLinkTransition(action: LinkAction, role: Role, state: LinkState): LinkTransition {
  const { roles, from, to } = TRANSITIONS[action];
  if (!roles.includes(role)) return { outcome: 'wrongRole' };
  if (state === to) return { outcome: 'unchanged' };
  return from.includes(state) ? { outcome: 'changed', status: to } : { outcome: 'wrongStatus' };
}
