import {
  applyPreviousCategory,
  applyProgram,
  applyRunThrough,
  createCorrectionDraft,
  createEmptyScoreDraft,
  type ScoreDraft,
} from '@edgemark/domain';

import type { AppRoutes } from '../../lib/routes';
import { COMPETITION_DRAFT_ID, type DraftKey } from '../../lib/sync/draftTypes';
import type { RootState } from '../createAccountStore';
import { selectDraft } from '../drafts/draftSelectors';
import { selectRecord, selectScores } from '../logs/logSelectors';

type SheetParams = AppRoutes['ScoreSheet'];

export function getScoreDraftKey({ skaterId, source }: SheetParams): DraftKey<'score'> {
  return { skaterId, type: 'score', id: source.type === 'competition' ? COMPETITION_DRAFT_ID : source.id };
}

/** Returns the stored draft, or a new one from the sheet's source; undefined if neither exists. */
export function getInitialScoreDraft(
  state: RootState,
  params: SheetParams,
  newScoreId: string,
): ScoreDraft | undefined {
  const key = getScoreDraftKey(params);
  const storedDraft = selectDraft(state, key);
  if (storedDraft) return storedDraft;

  const emptyDraft = createEmptyScoreDraft(newScoreId, key.skaterId, 'practice');
  const scores = selectScores(state, key.skaterId);
  switch (params.source.type) {
    case 'programs': {
      const program = selectRecord(state, 'programs', key);
      return program && applyPreviousCategory(applyProgram(emptyDraft, program), scores);
    }
    case 'runThroughs': {
      const runThrough = selectRecord(state, 'runThroughs', key);
      return runThrough && applyPreviousCategory(applyRunThrough(emptyDraft, runThrough), scores);
    }
    case 'scores': {
      const score = selectRecord(state, 'scores', key);
      return score && createCorrectionDraft(score);
    }
    case 'competition':
      return undefined;
  }
}
