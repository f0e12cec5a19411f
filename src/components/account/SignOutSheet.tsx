import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { formatCount } from '../../lib/format/numbers';
import { signOut } from '../../store/account/signOut';
import { selectQueueEntries } from '../../store/sync/syncSelectors';
import { ConfirmSheet, Notice } from '../ui';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectQueueEntries).length;

  return (
    <ConfirmSheet
      title="Sign out?"
      message="The next person on this phone sees nothing of yours. You need a connection to sign in again."
      confirmLabel="Sign out"
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={`${formatCount(unsentCount, 'unsent change')} will stay on this phone and sync when you next sign in here.`}
        />
      )}
    </ConfirmSheet>
  );
}
