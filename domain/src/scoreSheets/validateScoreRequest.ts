import { millisecondsInHour } from 'date-fns/constants';

import { isValidDecimal } from '../common/decimals';
import { parseElementCode } from '../notation/parseElementCode';
import { MAX_CODE_LENGTH, SEGMENTS_BY_DISCIPLINE } from '../schemas/fields';
import type { SheetElement } from '../schemas/score';
import { COMPONENT_NAMES, CUSTOM_CATEGORY_ID, listCategories } from '../scoring/categories';
import { computeElement } from '../scoring/computeScore';
import { getGoeRange, needsPrintedBaseValue } from '../scoring/elementQueries';
import {
  COMPONENT_STEP,
  FIRST_COMPETITION_DATE,
  getScoreScope,
  isEventNameMissing,
  type ScoreRequest,
} from './scoreRequest';

const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

/** Returns true if `text` could be a federation's own code, which a competition result stores as typed. */
export function isNationalCode(text: string): boolean {
  return text.length <= MAX_CODE_LENGTH && /^\d?[A-Za-z][A-Za-z0-9+<!*.]*$/.test(text);
}

function findElementViolation(element: SheetElement, request: ScoreRequest): string | undefined {
  const { code, goe, printedGoeValue, printedBaseValue, plannedIndex } = element;
  const scope = getScoreScope(request);
  const isCompetition = request.kind === 'competition';

  const parsed = parseElementCode(code, { ...scope, usage: 'score' });
  const isValidCode =
    parsed.status === 'valid' ? parsed.code === code : isCompetition && isNationalCode(code);
  if (!isValidCode) return `code must be a normalised ${request.discipline} element, received ${code}`;

  if (plannedIndex !== undefined && plannedIndex >= request.plannedElements.length) {
    return `plannedIndex must be below ${request.plannedElements.length}, received ${plannedIndex}`;
  }
  if (!isCompetition && (printedGoeValue ?? printedBaseValue) !== undefined)
    return 'printed values require kind competition';
  if (printedBaseValue !== undefined && !needsPrintedBaseValue(code, scope))
    return `printedBaseValue is not allowed for table code ${code}`;

  const goeRange = getGoeRange(code, scope);
  if (printedGoeValue !== undefined && !isValidDecimal(printedGoeValue, goeRange)) {
    return `printedGoeValue must be between ${goeRange.min} and ${goeRange.max}, received ${printedGoeValue}`;
  }
  const isUngraded = (printedGoeValue ?? goe) === undefined && computeElement(element, scope).value !== null;
  return isUngraded ? 'goe or printedGoeValue is required' : undefined;
}

function findComponentViolation(request: ScoreRequest): string | undefined {
  const { components, category: categoryId, segment, kind } = request;
  if (components.some(({ name }, index) => name !== COMPONENT_NAMES[index]))
    return `components must be ${COMPONENT_NAMES.join(', ')}`;
  if (kind === 'practice' && components.some(({ mark }) => mark % COMPONENT_STEP !== 0)) {
    return `components[].mark must be a multiple of ${COMPONENT_STEP} for kind practice`;
  }
  if (categoryId === CUSTOM_CATEGORY_ID) return undefined;

  const expectedFactor = listCategories(request).find(({ id }) => id === categoryId)?.factors[segment];
  if (expectedFactor === undefined)
    return `category ${categoryId} does not exist for ${request.discipline} ${segment}`;
  const hasPresetFactors =
    request.generalFactor === 1 && components.every(({ factor }) => factor === expectedFactor);
  return hasPresetFactors
    ? undefined
    : `category ${categoryId} requires factor ${expectedFactor} and generalFactor 1`;
}

/** Returns the first rule that `request` breaks beyond those of `scoreRequestSchema`, or undefined. */
export function findScoreViolation(request: ScoreRequest, now: number): string | undefined {
  // The server does not know the coach's time zone, so it allows the latest date anywhere.
  const latestDate = new Date(now + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
  if (request.date > latestDate) return `date must not be after ${latestDate}, received ${request.date}`;

  if (!SEGMENTS_BY_DISCIPLINE[request.discipline].includes(request.segment)) {
    return `segment ${request.segment} does not exist in discipline ${request.discipline}`;
  }

  if (request.kind === 'competition') {
    if (isEventNameMissing(request)) return 'eventName is required for kind competition';
    if (request.date < FIRST_COMPETITION_DATE)
      return `date must not be before ${FIRST_COMPETITION_DATE}, received ${request.date}`;
  }

  const plannedIndexes = request.elements.flatMap((element) => element.plannedIndex ?? []);
  if (new Set(plannedIndexes).size < plannedIndexes.length) return 'elements[].plannedIndex must be unique';

  for (const [index, element] of request.elements.entries()) {
    const violation = findElementViolation(element, request);
    if (violation) return `elements[${index}]: ${violation}`;
  }
  return findComponentViolation(request);
}
