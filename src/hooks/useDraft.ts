import { useCallback, useRef, useState } from 'react';

import type { DraftKey, DraftType, DraftValues } from '../lib/sync/draftTypes';
import { selectDraft } from '../store/drafts/draftSelectors';
import { deleteDraft, saveDraft } from '../store/drafts/draftThunks';
import { useAppDispatch, useAppSelector } from './storeHooks';

export type DraftUpdater<Value> = (update: (current: Value) => Value) => Value;

interface DraftState<Value> {
  draft: Value;
  /** True from the first change until `discardDraft`. */
  isStored: boolean;
  /** Applies and persists a change, and returns the new value. Its identity is stable. */
  updateDraft: DraftUpdater<Value>;
  /** Deletes the stored copy. `draft` keeps its value, so the screen does not change while it closes. */
  discardDraft: () => Promise<void>;
}

/** Form state that is persisted on every change. `initialValue` should be the stored draft if there is one. */
export function useDraft<Type extends DraftType>(
  { skaterId, type, id }: DraftKey<Type>,
  initialValue: DraftValues[Type],
): DraftState<DraftValues[Type]> {
  const dispatch = useAppDispatch();
  const isStored = useAppSelector((state) => selectDraft(state, { skaterId, type, id }) !== undefined);
  const [draft, setDraft] = useState(initialValue);
  // Two taps within one frame must both apply, so updates read this instead of the rendered value.
  const latestDraft = useRef(draft);

  const updateDraft = useCallback<DraftUpdater<DraftValues[Type]>>(
    (update) => {
      const nextDraft = update(latestDraft.current);
      latestDraft.current = nextDraft;
      setDraft(nextDraft);
      void dispatch(saveDraft({ skaterId, type, id }, nextDraft));
      return nextDraft;
    },
    [dispatch, skaterId, type, id],
  );

  return { draft, isStored, updateDraft, discardDraft: () => dispatch(deleteDraft({ skaterId, type, id })) };
}
