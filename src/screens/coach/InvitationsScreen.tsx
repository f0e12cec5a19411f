import { toLocalDate, toSearchKey } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { SearchResults } from '../../components/coach/SearchResults';
import { PersonRow } from '../../components/links/PersonRow';
import { LoadingFallback } from '../../components/sync/LoadingFallback';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { EmptyView, ListBody, SearchField, Section, TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { formatRelativeDate } from '../../lib/format/dates';
import { applyLinkAction } from '../../store/links/linkActions';
import { selectHasLoadedLinks, selectPendingInvitations } from '../../store/links/linkSelectors';
import { syncAccount } from '../../store/sync/syncAccount';

const SEARCH_DELAY_MS = 500;

export function InvitationsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const invitations = useAppSelector(selectPendingInvitations);
  const hasLoadedLinks = useAppSelector(selectHasLoadedLinks);
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(toSearchKey(searchText), SEARCH_DELAY_MS);
  const isSearching = searchText !== '' && query !== '';
  const emptyView = hasLoadedLinks ? (
    <EmptyView
      icon="mail-outline"
      title="No invitations waiting"
      message="Ask your skater for their username, then search for it above."
    />
  ) : (
    <LoadingFallback />
  );

  return (
    <SignedInScreen
      header={<TabHeader title="Invitations" subtitle="You see a log once its skater accepts" />}
    >
      <ListBody
        isGrouped
        items={invitations}
        getKey={({ id }) => id}
        onRefresh={() => dispatch(syncAccount())}
        header={
          <>
            <SearchField
              label="Find a skater"
              placeholder="Exact username or full name"
              value={searchText}
              onChangeText={setSearchText}
            />
            {isSearching && <SearchResults query={query} />}
            {invitations.length > 0 && <Section title="Waiting for an answer" />}
          </>
        }
        renderItem={(link) => (
          <PersonRow
            displayName={link.skaterName}
            username={link.skaterUsername}
            detail={`sent ${formatRelativeDate(toLocalDate(link.changedAt), 'inline')}`}
            action={{
              label: 'Withdraw',
              variant: 'text',
              run: () => dispatch(applyLinkAction('withdraw', link)),
            }}
          />
        )}
        empty={!isSearching && emptyView}
      />
    </SignedInScreen>
  );
}
