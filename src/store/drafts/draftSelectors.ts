import { type DraftKey, type DraftType, type DraftValues, formatDraftKey } from '../../lib/sync/draftTypes';
import type { RootState } from '../createAccountStore';

export function selectDraft<Type extends DraftType>(
  state: RootState,
  key: DraftKey<Type>,
): DraftValues[Type] | undefined {
  // loadDrafts validates each value against the type in its key.
  return state.drafts.values[formatDraftKey(key)] as DraftValues[Type] | undefined;
}

/** Returns a new array on every call, so `useSelector` needs `shallowEqual`. */
export function selectDraftIds(state: RootState, skaterId: string, type: DraftType): string[] {
  const prefix = formatDraftKey({ skaterId, type, id: '' });
  return Object.keys(state.drafts.values)
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}
