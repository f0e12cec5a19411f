import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

export interface LeaveGuard {
  /** True while a Back press or swipe waits for the user's answer. */
  isAsking: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Runs `navigate` without asking, as after a save. Only the first call has an effect. */
  leaveWithoutAsking: (navigate: () => void) => void;
}

export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const isLeavingRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isAsking: pendingAction !== undefined,
    confirmLeave() {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(undefined),
    leaveWithoutAsking(navigate) {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      navigate();
    },
  };
}
