import { selectUserId } from '../store/account/accountSelectors';
import { useAppSelector } from './storeHooks';

/** Returns false when a coach is reading the log of `skaterId`. */
export function useIsOwner(skaterId: string): boolean {
  return useAppSelector(selectUserId) === skaterId;
}
