import { FirebaseError } from 'firebase/app';

import { stallRequest } from '../../../dev/standIns/stalledServices';
import { awaitResponse } from './requests';

describe('awaitResponse', () => {
  it('rejects with kind timeout after 15 seconds', async () => {
    jest.useFakeTimers();
    const response = awaitResponse(stallRequest());
    jest.advanceTimersByTime(15_000);
    await expect(response).rejects.toMatchObject({ kind: 'timeout' });
  });

  it.each([
    ['unknown', 'unreachable'],
    ['failed-precondition', 'unreachable'],
    ['functions/internal', 'unreachable'],
    ['permission-denied', 'denied'],
    ['functions/invalid-argument', 'rejected'],
    ['auth/wrong-password', 'rejected'],
  ])('maps the code %s to the kind %s', async (code, kind) => {
    await expect(awaitResponse(Promise.reject(new FirebaseError(code, '')))).rejects.toMatchObject({ kind });
  });
});
