import type { ReactNode } from 'react';

import { Screen, type ScreenLayoutProps } from '../ui';
import { SyncBanner } from './SyncBanner';

/** A screen with the account's sync notices below its header. */
export function SignedInScreen({ children, ...screenProps }: ScreenLayoutProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <SyncBanner />
      {children}
    </Screen>
  );
}
