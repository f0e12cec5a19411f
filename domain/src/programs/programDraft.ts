import { getToday } from '../common/dates';
import { collapseWhitespace } from '../common/names';
import { getSeasonOfDate } from '../common/seasons';
import { parseElementCode } from '../notation/parseElementCode';
import { type Discipline, SEGMENTS_BY_DISCIPLINE } from '../schemas/fields';
import { MAX_PROGRAM_NAME_LENGTH, type Program, type ProgramElement } from '../schemas/program';
import { allowsSecondHalf } from '../scoring/elementQueries';

export type ProgramError = 'missingName' | 'missingElements' | 'invalidElement';

export function createProgramDraft(id: string, skaterId: string, discipline: Discipline): Program {
  const now = Date.now();
  const [segment] = SEGMENTS_BY_DISCIPLINE[discipline];
  return {
    id,
    skaterId,
    name: '',
    discipline,
    segment,
    season: getSeasonOfDate(getToday()),
    elements: [],
    createdAt: now,
    updatedAt: now,
  };
}

/** Keeps the elements, so that a wrong tap loses nothing; `findProgramErrors` reports those that no longer apply. */
export function changeDiscipline<Draft extends Pick<Program, 'discipline' | 'segment'>>(
  draft: Draft,
  discipline: Discipline,
): Draft {
  return {
    ...draft,
    discipline,
    segment: draft.segment === 'free' ? 'free' : SEGMENTS_BY_DISCIPLINE[discipline][0],
  };
}

export function isValidProgramCode(code: string, { season, discipline }: Program): boolean {
  return parseElementCode(code, { season, discipline, usage: 'plan' }).status === 'valid';
}

export function findProgramErrors(draft: Program): ProgramError[] {
  const errors: ProgramError[] = [];
  if (draft.name.trim() === '') errors.push('missingName');
  if (draft.elements.length === 0) errors.push('missingElements');
  if (draft.elements.some(({ code }) => !isValidProgramCode(code, draft))) errors.push('invalidElement');
  return errors;
}

function normalizeElement(element: ProgramElement, program: Program): ProgramElement {
  return { ...element, isSecondHalf: element.isSecondHalf && allowsSecondHalf(element.code, program) };
}

export function addProgramElements(program: Program, codes: string[], createId: () => string): Program {
  return {
    ...program,
    elements: [...program.elements, ...codes.map((code) => ({ id: createId(), code, isSecondHalf: false }))],
  };
}

export function replaceProgramElement(program: Program, replacement: ProgramElement): Program {
  return {
    ...program,
    elements: program.elements.map((element) =>
      element.id === replacement.id ? normalizeElement(replacement, program) : element,
    ),
  };
}

export function removeProgramElement(program: Program, elementId: string): Program {
  return { ...program, elements: program.elements.filter(({ id }) => id !== elementId) };
}

/** An element at either end of the list stays there. */
export function moveProgramElement(program: Program, elementId: string, offset: -1 | 1): Program {
  const elements = [...program.elements];
  const index = elements.findIndex(({ id }) => id === elementId);
  const movedElements = elements.splice(index, 1);
  elements.splice(Math.max(index + offset, 0), 0, ...movedElements);
  return { ...program, elements };
}

export function normalizeProgram(draft: Program): Program {
  const elements = draft.elements.map((element) => normalizeElement(element, draft));
  return { ...draft, name: collapseWhitespace(draft.name), elements };
}

export function duplicateProgram(program: Program, id: string): Program {
  const copyName = `${program.name} copy`;
  return {
    ...program,
    id,
    name: copyName.length <= MAX_PROGRAM_NAME_LENGTH ? copyName : program.name,
    createdAt: Date.now(),
  };
}
