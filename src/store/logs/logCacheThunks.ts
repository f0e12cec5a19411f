import { isNewerVersion, type LogDocument } from '@edgemark/domain';
import { nanoid } from '@reduxjs/toolkit';

import { readCachedLog, writeCachedDocuments } from '../../lib/sync/logCache';
import type { AppThunk } from '../createAccountStore';
import { type CollectionTarget, documentsCached, logLoaded } from './logsSlice';

/** Reads a skater's cached log into memory, unless it is already there. */
export function loadLog(skaterId: string): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      if (getState().logs[skaterId]) return;
      const cachedLog = await readCachedLog(storage, skaterId);
      dispatch(logLoaded({ skaterId, log: { ...cachedLog, loadId: nanoid() } }));
    });
}

/** Caches the server's `documents`, except versions that are not newer. Does nothing for a purged log. */
export function cacheDocuments(target: CollectionTarget, documents: LogDocument[]): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      const cached = getState().logs[target.skaterId]?.[target.collection];
      if (!cached) return;
      const newerDocuments = documents.filter((document) =>
        isNewerVersion(document, cached.documents[document.id]),
      );
      if (newerDocuments.length === 0) return;
      await writeCachedDocuments(storage, target.collection, newerDocuments);
      dispatch(documentsCached({ ...target, documents: newerDocuments }));
    });
}
