import { toSearchKey } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { SkaterCard } from '../../components/coach/SkaterCard';
import { LoadingFallback } from '../../components/sync/LoadingFallback';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { CircleButton, EmptyView, ListBody, SearchField, TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncOnFocus } from '../../hooks/useSyncOnFocus';
import { joinDetails } from '../../lib/format/skating';
import { selectLinkedSkaters } from '../../store/coach/coachSelectors';
import { refreshSummaries } from '../../store/coach/summaries';
import { selectHasLoadedLinks } from '../../store/links/linkSelectors';
import { runSyncTask } from '../../store/sync/syncAccount';

export function SkatersScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const skaters = useAppSelector(selectLinkedSkaters);
  const hasLoadedLinks = useAppSelector(selectHasLoadedLinks);
  const [filterText, setFilterText] = useState('');
  useSyncOnFocus(
    refreshSummaries(),
    skaters
      .map(({ link }) => link.skaterId)
      .sort()
      .join(),
  );

  const filterKey = toSearchKey(filterText);
  const visibleSkaters = skaters.filter(
    ({ link }) => toSearchKey(link.skaterName).includes(filterKey) || link.skaterUsername.includes(filterKey),
  );
  const updatedCount = skaters.filter(({ summary }) => summary?.newEntryCount).length;
  const openInvitations = (): void => navigation.navigate('Home', { screen: 'Invitations' });

  const emptyView =
    skaters.length > 0 ? (
      <EmptyView
        icon="search"
        title="No match"
        message="None of your skaters has that name or username."
        action={{ label: 'Show all', variant: 'secondary', onPress: () => setFilterText('') }}
      />
    ) : (
      <EmptyView
        icon="people-outline"
        title="Invite your first skater"
        message="Once they accept, you can read their log and score their programs."
        action={{ label: 'Find a skater', icon: 'search', onPress: openInvitations }}
      />
    );

  return (
    <SignedInScreen
      header={
        <TabHeader
          title="Skaters"
          subtitle={joinDetails([
            `${skaters.length} linked`,
            updatedCount > 0 && `${updatedCount} with new entries`,
          ])}
        >
          <CircleButton
            label="Invite a skater"
            icon="person-add"
            iconSize={22}
            isFilled
            onPress={openInvitations}
          />
        </TabHeader>
      }
    >
      <ListBody
        items={visibleSkaters}
        getKey={({ link }) => link.skaterId}
        renderItem={(skater) => <SkaterCard {...skater} />}
        onRefresh={() => dispatch(runSyncTask(refreshSummaries(0)))}
        header={
          skaters.length > 0 && (
            <SearchField
              label="Filter skaters"
              placeholder="Name or username"
              value={filterText}
              onChangeText={setFilterText}
            />
          )
        }
        empty={hasLoadedLinks ? emptyView : <LoadingFallback />}
      />
    </SignedInScreen>
  );
}
