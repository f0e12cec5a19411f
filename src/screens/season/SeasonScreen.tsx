import type { ReactNode } from 'react';

import { SeasonSelect } from '../../components/season/SeasonSelect';
import { SeasonView } from '../../components/season/SeasonView';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSeasonSelection } from '../../hooks/useSeason';
import { formatCount } from '../../lib/format/numbers';
import { joinDetails } from '../../lib/format/skating';
import { selectUserId } from '../../store/account/accountSelectors';
import { selectSeasonRunThroughs, selectSeasonScores } from '../../store/logs/seasonSelectors';
import { syncAccount } from '../../store/sync/syncAccount';

export function SeasonScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const skaterId = useAppSelector(selectUserId);
  const selection = useSeasonSelection(skaterId);
  const runThroughCount = useAppSelector(
    (state) => selectSeasonRunThroughs(state, skaterId, selection.season).length,
  );
  const scoreCount = useAppSelector((state) => selectSeasonScores(state, skaterId, selection.season).length);

  return (
    <SignedInScreen
      header={
        <TabHeader
          title="Season"
          subtitle={joinDetails([
            formatCount(runThroughCount, 'run-through'),
            formatCount(scoreCount, 'score'),
          ])}
        >
          <SeasonSelect {...selection} />
        </TabHeader>
      }
    >
      <SeasonView skaterId={skaterId} selection={selection} onRefresh={() => dispatch(syncAccount())} />
    </SignedInScreen>
  );
}
