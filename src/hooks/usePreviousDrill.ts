import { type Drill, findPreviousDrill } from '@edgemark/domain';
import { useMemo } from 'react';

import { selectDrills } from '../store/logs/logSelectors';
import { useAppSelector } from './storeHooks';

/** Does not depend on the drill's tries, so recording one never searches the history. */
export function usePreviousDrill({ id, skaterId, code, date, createdAt }: Drill): Drill | undefined {
  const drills = useAppSelector((state) => selectDrills(state, skaterId));
  return useMemo(
    () => findPreviousDrill({ id, code, date, createdAt }, drills),
    [id, code, date, createdAt, drills],
  );
}
