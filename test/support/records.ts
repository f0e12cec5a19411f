import { randomUUID } from 'node:crypto';

import { buildLink, buildProfile, buildScore, COMPONENT_NAMES, getToday } from '@edgemark/domain';

export const SKATER = buildProfile('skater-1', {
  role: 'skater',
  username: 'mia_lund',
  displayName: 'Mia Lund',
});
export const COACH = buildProfile('coach-1', {
  role: 'coach',
  username: 'elena_rossi',
  displayName: 'Elena Rossi',
});

function createRecordFields() {
  return { id: randomUUID(), skaterId: SKATER.id, createdAt: Date.now(), updatedAt: Date.now() };
}

export function createTestLink(overrides = {}) {
  return { ...buildLink(COACH, SKATER, Date.now()), status: 'active', ...overrides };
}

export function createTestProgram({ codes = ['3Lz+3T', '2A', 'FCSp4', '3F', 'StSq3'], ...overrides } = {}) {
  const elements = codes.map((code, index) => ({ id: `element-${index}`, code, isSecondHalf: false }));
  return {
    ...createRecordFields(),
    name: 'Clair de Lune',
    discipline: 'singles',
    segment: 'short',
    season: '2026-27',
    elements,
    ...overrides,
  };
}

/** Each item of `results` is `[code, result]`, optionally followed by more fields of the mark. */
export function createTestRunThrough({ results = [['2A', 'clean']], ...overrides } = {}) {
  const marks = results.map(([code, result, details], index) => ({
    programElementId: `element-${index}`,
    code,
    isSecondHalf: false,
    result,
    ...details,
  }));
  return {
    ...createRecordFields(),
    programId: 'program-1',
    programName: 'Clair de Lune',
    discipline: 'singles',
    segment: 'short',
    date: getToday(),
    marks,
    ...overrides,
  };
}

export function createTestDrill({ landedCount = 7, missedCount = 3, ...overrides } = {}) {
  const tries = [...Array(landedCount).fill(true), ...Array(missedCount).fill(false)];
  const runById = overrides.skaterId ?? SKATER.id;
  return {
    ...createRecordFields(),
    runById,
    runByName: 'Mia Lund',
    code: '2A',
    plannedTries: tries.length,
    tries,
    status: 'finished',
    date: getToday(),
    ...overrides,
  };
}

/** By default 3Lz at +2 (7.08) and three components of 5.00 × 1.33 (19.95): 27.03. */
export function createTestScoreRequest({
  mark = 5,
  factor = 1.33,
  elements = [{ code: '3Lz', goe: 2 }],
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    skaterId: SKATER.id,
    kind: 'practice',
    programName: 'Clair de Lune',
    date: getToday(),
    discipline: 'singles',
    segment: 'short',
    category: 'senior_women',
    plannedElements: [],
    elements: elements.map((element) => ({ isSecondHalf: false, ...element })),
    components: COMPONENT_NAMES.map((name) => ({ name, mark, factor })),
    generalFactor: 1,
    deductions: [],
    ...overrides,
  };
}

export function createTestScore({ coach = COACH, createdAt = Date.now(), ...overrides } = {}) {
  return buildScore(createTestScoreRequest(overrides), coach, createdAt);
}
