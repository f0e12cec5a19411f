import type { Drill } from '@edgemark/domain';

import { formatCoachName } from '../lib/format/skating';
import { selectUserId } from '../store/account/accountSelectors';
import { useAppSelector } from './storeHooks';

export function useRunByLabel({ runById, runByName }: Drill): string {
  return useAppSelector(selectUserId) === runById ? 'Run by you' : `Run by ${formatCoachName(runByName)}`;
}
