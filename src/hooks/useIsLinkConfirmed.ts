import { isConfirmationValid } from '@edgemark/domain';

import type { ConfirmedLink } from '../store/links/linksSlice';
import { CLOCK_INTERVAL_MS, useNow } from './useNow';

/** Returns true if the server confirmed `link` recently enough to show cached data until the next check. */
export function useIsLinkConfirmed(link: ConfirmedLink | undefined): boolean {
  const now = useNow();
  return link !== undefined && isConfirmationValid(link.confirmedAt, now + CLOCK_INTERVAL_MS);
}
