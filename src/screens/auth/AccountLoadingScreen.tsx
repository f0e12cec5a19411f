import type { ReactNode } from 'react';

import { Button, EmptyView, Screen, ScrollBody, Skeleton, TabHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { loadAccount } from '../../store/account/loadAccount';
import { signOut } from '../../store/account/signOut';

export function AccountLoadingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { status, user } = useAppSelector((state) => state.account);
  const hasFailed = status === 'failed';

  return (
    <Screen
      header={<TabHeader title="Edgemark" subtitle={user.email} />}
      footer={
        hasFailed && <Button label="Sign out" variant="secondary" onPress={() => dispatch(signOut())} />
      }
    >
      <ScrollBody>
        {hasFailed ? (
          <EmptyView
            icon="cloud-offline-outline"
            title="Your account did not load"
            message="After you sign in, this phone needs a connection and some free space."
            action={{ label: 'Retry', onPress: () => dispatch(loadAccount()) }}
          />
        ) : (
          <Skeleton shape="panel" cardCount={2} />
        )}
      </ScrollBody>
    </Screen>
  );
}
