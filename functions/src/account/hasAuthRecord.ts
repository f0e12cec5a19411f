import { auth } from '../common/admin';

/** A valid ID token does not prove this: it outlives its deleted Auth record by up to an hour. */
export async function hasAuthRecord(userId: string): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.length > 0;
}
