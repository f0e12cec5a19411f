import { createDrill, type Drill, recordTry, undoTry } from '@edgemark/domain';
import { useState } from 'react';

import { playSuccessHaptic, playTapHaptic } from '../lib/device/haptics';
import { getErrorMessage } from '../lib/format/errorMessages';
import type { AppRoutes } from '../lib/routes';
import { selectProfile } from '../store/account/accountSelectors';
import { selectDraft } from '../store/drafts/draftSelectors';
import { saveRecord } from '../store/sync/writes';
import { useAppStore } from './storeHooks';
import { useDraft } from './useDraft';
import { useInitialValue } from './useInitialValue';

interface LiveDrill {
  drill: Drill;
  /** Set if the finished drill could not be queued. Its draft is kept. */
  errorMessage: string | undefined;
  addTry: (isLanded: boolean) => void;
  undoLastTry: () => void;
  /** Ensures that the drill is queued: as it is if finished, otherwise as abandoned. */
  endDrill: () => Promise<void>;
}

/** Each try updates only the draft on the phone. A write is queued only when the drill's status changes. */
export function useLiveDrill(plan: AppRoutes['Drill']): LiveDrill {
  const store = useAppStore();
  const draftKey = { skaterId: plan.skaterId, type: 'drill', id: plan.id } as const;
  const initialDrill = useInitialValue(
    (state) => selectDraft(state, draftKey) ?? createDrill(plan, selectProfile(state)),
  );
  const { draft: drill, isStored, updateDraft, discardDraft } = useDraft(draftKey, initialDrill);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function saveDrill(version: Drill): Promise<void> {
    await store.dispatch(saveRecord('drills', version));
    // An Undo during the save has made a newer draft, which must stay.
    const isLatestVersion = selectDraft(store.getState(), draftKey)?.tries === version.tries;
    if (version.status !== 'in_progress' && isLatestVersion) await discardDraft();
  }

  function changeDrill(update: (current: Drill) => Drill): void {
    const nextDrill = updateDraft(update);
    if (nextDrill.status === 'finished') playSuccessHaptic();
    else playTapHaptic();
    if (nextDrill.status === drill.status) return;

    setErrorMessage(undefined);
    saveDrill(nextDrill).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  return {
    drill,
    errorMessage,
    addTry: (isLanded) => changeDrill((current) => recordTry(current, isLanded)),
    undoLastTry: () => changeDrill(undoTry),
    async endDrill() {
      if (drill.status !== 'finished') await saveDrill({ ...drill, status: 'abandoned' });
      else if (isStored) await saveDrill(drill);
    },
  };
}
