import { RATE_LIMITS } from '@edgemark/domain';

import { type ErrorKind, ServiceError } from '../errors';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const CREDENTIALS_MESSAGE = 'That email and password do not match.';

const MESSAGES_BY_KIND: Record<ErrorKind, string> = {
  unreachable: 'Needs a connection. Try again when you are online.',
  timeout: 'Needs a connection. This one is too slow right now.',
  denied: 'You no longer have access to this.',
  rejected: FALLBACK_MESSAGE,
  storage: 'This phone could not save it. Free up some space and try again.',
};

const MESSAGES_BY_REASON: Record<string, string> = {
  'auth/invalid-credential': CREDENTIALS_MESSAGE,
  'auth/wrong-password': CREDENTIALS_MESSAGE,
  'auth/user-not-found': CREDENTIALS_MESSAGE,
  'auth/user-mismatch': 'This account no longer exists. Sign out to finish.',
  'auth/invalid-email': 'That does not look like an email address.',
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/weak-password': 'That password is too easy to guess. Try a longer one.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been switched off.',
  'username-taken': 'That username is taken. Try another.',
  'link-changed': 'This invitation or link has just changed.',
  'skater-not-found': 'That skater could not be found.',
  'search-limit': `You can search ${RATE_LIMITS.search.maxCount} times an hour. Try again later.`,
  'invitation-limit': `You can send ${RATE_LIMITS.invitation.maxCount} invitations a day. Try again tomorrow.`,
  'invalid-score': 'This score could not be saved. Check its date and elements.',
  'score-deleted': 'This score was deleted, so it cannot be changed.',
};

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ServiceError)) return FALLBACK_MESSAGE;
  return MESSAGES_BY_REASON[error.reason ?? ''] ?? MESSAGES_BY_KIND[error.kind];
}
