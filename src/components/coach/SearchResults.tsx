import { type ReactNode, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useRequest } from '../../hooks/useRequest';
import { selectUserId } from '../../store/account/accountSelectors';
import { applyLinkAction, searchSkaters } from '../../store/links/linkActions';
import { selectOpenLinks } from '../../store/links/linkSelectors';
import { PersonRow } from '../links/PersonRow';
import { Badge, ErrorNotice, ListRow, RowCard, Skeleton, TintedIcon } from '../ui';

export function SearchResults({ query }: { query: string }): ReactNode {
  const dispatch = useAppDispatch();
  const coachId = useAppSelector(selectUserId);
  const links = useAppSelector(selectOpenLinks);
  const { result: skaters, errorMessage, retry } = useRequest(useMemo(() => searchSkaters(query), [query]));

  if (errorMessage) return <ErrorNotice message={errorMessage} onRetry={retry} />;
  if (!skaters) return <Skeleton cardCount={1} />;

  return (
    <RowCard>
      {skaters.length === 0 && (
        <ListRow
          title="No skater found"
          subtitle="Type their whole username or their full name."
          leading={<TintedIcon name="search" tone="muted" />}
        />
      )}
      {skaters.map(({ id: skaterId, displayName, username }) => {
        const status = links.find((link) => link.skaterId === skaterId)?.status;
        const inviteAction = {
          label: 'Invite',
          run: () => dispatch(applyLinkAction('invite', { coachId, skaterId })),
        };
        return (
          <PersonRow
            key={skaterId}
            displayName={displayName}
            username={username}
            action={status ? undefined : inviteAction}
          >
            {status === 'active' ? (
              <Badge label="Linked" tone="success" icon="checkmark" />
            ) : (
              <Badge label="Pending" tone="warning" icon="time-outline" />
            )}
          </PersonRow>
        );
      })}
    </RowCard>
  );
}
