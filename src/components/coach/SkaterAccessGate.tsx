import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsLinkConfirmed } from '../../hooks/useIsLinkConfirmed';
import { useIsOwner } from '../../hooks/useIsOwner';
import { openSkater } from '../../store/coach/visits';
import { selectSkaterLink } from '../../store/links/linkSelectors';
import { syncAccount } from '../../store/sync/syncAccount';
import { MessageScreen } from '../sync/MessageScreen';
import { SignedInScreen } from '../sync/SignedInScreen';
import { ScrollBody, Skeleton, StackHeader } from '../ui';

type GateProps = PropsWithChildren<{
  skaterId: string;
  /** True for the screen that opens the skater. Screens pushed above it rely on its confirmation. */
  isEntryScreen: boolean;
}>;

function CoachGate({ skaterId, isEntryScreen, children }: GateProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const link = useAppSelector((state) => selectSkaterLink(state, skaterId));
  const isLinked = link !== undefined;
  const isLogLoaded = useAppSelector((state) => skaterId in state.logs);
  const isConfirmed = useIsLinkConfirmed(link);
  const [isOpening, setIsOpening] = useState(isEntryScreen);
  const retry = useAsyncAction(() => dispatch(syncAccount()).then(() => dispatch(openSkater(skaterId))));

  useEffect(() => {
    // A failure leaves the log unloaded, which shows Retry.
    if (isEntryScreen && isLinked)
      void Promise.allSettled([dispatch(openSkater(skaterId))]).then(() => setIsOpening(false));
  }, [dispatch, isEntryScreen, isLinked, skaterId]);

  if (!link) {
    return (
      <MessageScreen
        icon="lock-closed-outline"
        title="Access has ended"
        message="You are no longer linked with this skater. Their log has been removed from this phone."
        action={{ label: 'Back to skaters', onPress: navigation.popToTop }}
      />
    );
  }
  if (isOpening) {
    return (
      <SignedInScreen header={<StackHeader title={link.skaterName} subtitle={`@${link.skaterUsername}`} />}>
        <ScrollBody>
          <Skeleton shape="panel" cardCount={2} />
        </ScrollBody>
      </SignedInScreen>
    );
  }
  if (!isConfirmed || !isLogLoaded) {
    return (
      <MessageScreen
        icon="cloud-offline-outline"
        title="Needs a connection"
        message="To keep this log private, Edgemark checks at least once a day that you are still linked."
        action={{ label: 'Retry', isLoading: retry.isRunning, onPress: retry.run }}
      />
    );
  }
  return children;
}

/** Renders a skater's log for its owner, and for a coach only while the link is active and confirmed. */
export function SkaterAccessGate(gateProps: GateProps): ReactNode {
  return useIsOwner(gateProps.skaterId) ? gateProps.children : <CoachGate {...gateProps} />;
}
