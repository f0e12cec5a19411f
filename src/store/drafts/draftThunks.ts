import { z } from 'zod';

import type { AccountStorage } from '../../lib/sync/accountStorage';
import {
  type DraftKey,
  type DraftType,
  type DraftValues,
  formatDraftKey,
  isValidDraft,
} from '../../lib/sync/draftTypes';
import type { AppThunk } from '../createAccountStore';
import { draftChanged, draftDeleted, draftsLoaded, draftWriteSettled } from './draftsSlice';

export function loadDrafts(): AppThunk {
  return (dispatch, _getState, session) =>
    session.withStorage(async (storage) => {
      const { values } = await storage.readRows('drafts/', z.unknown());
      const validDrafts = Object.entries(values).filter(([key, value]) => isValidDraft(key, value));
      dispatch(draftsLoaded(Object.fromEntries(validDrafts)));
    });
}

/** Never rejects: a failure sets `drafts.hasWriteFailed`, and the form keeps working from memory. */
function persistChange(task: (storage: AccountStorage) => Promise<void>): AppThunk {
  return async (dispatch, _getState, session) => {
    const [outcome] = await Promise.allSettled([session.withStorage(task)]);
    dispatch(draftWriteSettled({ hasFailed: outcome.status === 'rejected' }));
  };
}

export function saveDraft<Type extends DraftType>(
  draftKey: DraftKey<Type>,
  value: DraftValues[Type],
): AppThunk {
  const key = formatDraftKey(draftKey);
  return (dispatch) => {
    dispatch(draftChanged({ key, value }));
    return dispatch(persistChange((storage) => storage.writeRows([[`drafts/${key}`, value]])));
  };
}

export function deleteDraft(draftKey: DraftKey): AppThunk {
  const key = formatDraftKey(draftKey);
  return (dispatch) => {
    dispatch(draftDeleted(key));
    return dispatch(persistChange((storage) => storage.removeRow(`drafts/${key}`)));
  };
}
