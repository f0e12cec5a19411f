import type { CoachLink } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { useAppDispatch } from '../../hooks/storeHooks';
import { getFirstName } from '../../lib/format/skating';
import { applyLinkAction, blockCoach } from '../../store/links/linkActions';
import { ConfirmSheet, RowCard, SwitchRow } from '../ui';

/** Declines a pending link or removes an active one, and offers to block its coach. */
export function EndLinkSheet({ link, onClose }: { link: CoachLink; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const [shouldBlock, setShouldBlock] = useState(false);
  const isPending = link.status === 'pending';
  const verb = isPending ? 'Decline' : 'Remove';
  const firstName = getFirstName(link.coachName);

  async function endLink(): Promise<void> {
    await dispatch(applyLinkAction(isPending ? 'decline' : 'remove', link));
    if (shouldBlock) await dispatch(blockCoach(link));
  }

  return (
    <ConfirmSheet
      title={`${verb} ${link.coachName}?`}
      message={
        isPending
          ? `${firstName} will not see your log.`
          : `${firstName} will stop seeing your log at once. You keep all your scores and drills.`
      }
      confirmLabel={verb}
      onConfirm={endLink}
      onClose={onClose}
    >
      <RowCard>
        <SwitchRow
          title="Block this coach"
          subtitle="They cannot find or invite you, and are not told."
          isOn={shouldBlock}
          onChange={setShouldBlock}
        />
      </RowCard>
    </ConfirmSheet>
  );
}
