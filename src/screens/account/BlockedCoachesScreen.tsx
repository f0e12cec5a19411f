import { type ReactNode, useMemo } from 'react';

import { PersonRow } from '../../components/links/PersonRow';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { AppText, EmptyView, ErrorNotice, ListBody, Skeleton, StackHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useRequest } from '../../hooks/useRequest';
import { selectUserId } from '../../store/account/accountSelectors';
import { fetchBlockedCoaches, unblockCoach } from '../../store/links/linkActions';

export function BlockedCoachesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const skaterId = useAppSelector(selectUserId);
  const {
    result: coaches,
    errorMessage,
    retry: reload,
  } = useRequest(useMemo(() => fetchBlockedCoaches(), []));
  const fallback = errorMessage ? (
    <ErrorNotice message={errorMessage} onRetry={reload} />
  ) : (
    <Skeleton cardCount={1} />
  );

  return (
    <SignedInScreen header={<StackHeader title="Blocked coaches" />}>
      <ListBody
        isGrouped
        items={coaches ?? []}
        getKey={({ coachId }) => coachId}
        header={
          coaches?.length !== 0 && (
            <AppText color="muted" className="px-1">
              A blocked coach cannot find or invite you.
            </AppText>
          )
        }
        renderItem={({ coachId, coachName, coachUsername }) => (
          <PersonRow
            displayName={coachName}
            username={coachUsername}
            action={{
              label: 'Unblock',
              variant: 'text',
              run: () => dispatch(unblockCoach({ coachId, skaterId })).then(reload),
            }}
          />
        )}
        empty={
          coaches ? (
            <EmptyView
              icon="ban"
              title="Nobody is blocked"
              message="You can block a coach when you decline or remove them."
            />
          ) : (
            fallback
          )
        }
      />
    </SignedInScreen>
  );
}
