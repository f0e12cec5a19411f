import { getToday } from '../common/dates';
import type { PlannedElement, Program } from '../schemas/program';
import type { RunThrough } from '../schemas/runThrough';
import type { Score } from '../schemas/score';
import { COMPONENT_NAMES } from '../scoring/categories';
import { type DraftElement, type ScoreDraft, scoreDraftSchema } from './scoreDraft';

export function createDraftElement(
  { code, isSecondHalf }: PlannedElement,
  plannedIndex?: number,
): DraftElement {
  return { code, isSecondHalf, plannedIndex, goeText: '', baseValueText: '', bonusText: '' };
}

export function createEmptyScoreDraft(id: string, skaterId: string, kind: Score['kind']): ScoreDraft {
  return {
    id,
    skaterId,
    kind,
    date: getToday(),
    discipline: 'singles',
    segment: 'short',
    category: null,
    entryMode: kind === 'competition' ? 'protocol' : 'grades',
    plannedElements: [],
    elements: [],
    components: COMPONENT_NAMES.map((name) => ({ name, markText: '', factorText: '' })),
    generalFactorText: '1.00',
    deductions: [],
    officialTotalText: '',
  };
}

/** Replaces the draft's elements with those of `program`. */
export function applyProgram(draft: ScoreDraft, program: Program): ScoreDraft {
  return {
    ...draft,
    programId: program.id,
    programName: program.name,
    discipline: program.discipline,
    segment: program.segment,
    plannedElements: program.elements.map(({ code, isSecondHalf }) => ({ code, isSecondHalf })),
    elements: program.elements.map(createDraftElement),
  };
}

/** Replaces the draft's date and elements with those of `runThrough`, including the skater's marks. */
export function applyRunThrough(draft: ScoreDraft, runThrough: RunThrough): ScoreDraft {
  const { id, programId, programName, discipline, segment, date, marks } = runThrough;
  return {
    ...draft,
    runThroughId: id,
    programId,
    programName,
    discipline,
    segment,
    date,
    plannedElements: marks.map(({ code, isSecondHalf }) => ({ code, isSecondHalf })),
    elements: marks.map((mark, index) => ({
      ...createDraftElement(mark, index),
      skaterResult: mark.result,
      isNotAttempted: mark.result === 'not_attempted',
    })),
  };
}

/** Returns the draft from which a saved score is corrected. */
export function createCorrectionDraft(score: Score): ScoreDraft {
  return scoreDraftSchema.parse({
    ...score,
    entryMode:
      score.kind === 'competition' && score.elements.every(({ goe }) => goe === undefined)
        ? 'protocol'
        : 'grades',
    elements: score.elements.map((element) => ({
      ...element,
      goeText: element.printedGoeValue?.toFixed(2) ?? '',
      baseValueText: element.printedBaseValue?.toFixed(2) ?? '',
      bonusText: element.bonus?.toFixed(2) ?? '',
    })),
    components: score.components.map(({ name, mark, factor }) => ({
      name,
      markText: mark.toFixed(2),
      factorText: factor.toFixed(2),
    })),
    generalFactorText: score.generalFactor.toFixed(2),
    officialTotalText: '',
  });
}
