import type { ReactNode } from 'react';

import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  guard: LeaveGuard;
  message: string;
  onDiscard?: () => void;
}

/** Asks before Back or a swipe leaves a form with unsaved input. */
export function DiscardSheet({ guard, message, onDiscard }: DiscardSheetProps): ReactNode {
  if (!guard.isAsking) return null;

  function discardAndLeave(): void {
    guard.confirmLeave();
    onDiscard?.();
  }

  return (
    <ConfirmSheet
      title="Leave without saving?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardAndLeave}
      onClose={guard.cancelLeave}
    />
  );
}
