import { COMPETITION_DRAFT_ID } from '../lib/sync/draftTypes';
import { selectDraft } from '../store/drafts/draftSelectors';
import { useAppSelector } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';

/** Starts a competition result, or returns to the one in progress. */
export function useCompetitionAction(skaterId: string): { label: string; onPress: () => void } {
  const navigation = useAppNavigation();
  const hasDraft = useAppSelector(
    (state) => selectDraft(state, { skaterId, type: 'score', id: COMPETITION_DRAFT_ID }) !== undefined,
  );
  return hasDraft
    ? {
        label: 'Continue competition result',
        onPress: () => navigation.navigate('ScoreSheet', { skaterId, source: { type: 'competition' } }),
      }
    : {
        label: 'Add competition result',
        onPress: () => navigation.navigate('CompetitionSetup', { skaterId }),
      };
}
