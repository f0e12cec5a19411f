import type { DraftEvaluation, ScoreDraft } from '@edgemark/domain';

import type { DraftUpdater } from '../../hooks/useDraft';
import type { SectionSteps } from '../../hooks/useScoreSteps';

export interface SheetSectionProps {
  draft: ScoreDraft;
  evaluation: DraftEvaluation;
  updateDraft: DraftUpdater<ScoreDraft>;
}

export type StepSectionProps = SheetSectionProps & SectionSteps;
