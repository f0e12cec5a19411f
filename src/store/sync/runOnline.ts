import { ServiceError } from '../../lib/errors';
import type { Services } from '../../lib/services';
import type { AppThunk } from '../createAccountStore';
import { selectIsOffline } from './syncSelectors';

/** Sends a request that is never queued. Offline, it rejects at once with an `unreachable` ServiceError. */
export function runOnline<Result>(
  request: (services: Services) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { services }) => {
    if (selectIsOffline(getState()))
      throw new ServiceError('unreachable', 'The request was not sent: the app is offline');
    return request(services);
  };
}
