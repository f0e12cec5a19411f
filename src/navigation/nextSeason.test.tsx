import { buildScore, COMPONENT_NAMES, findScoreViolation, scoreRequestSchema } from '@edgemark/domain';
import { screen } from '@testing-library/react-native';

import {
  COACH,
  createTestProgram,
  createTestRunThrough,
  createTestScore,
  SKATER,
} from '../../test/support/records';
import { pressControl, renderApp, renderSkaterPage, typeText } from '../../test/support/renderApp';

describe('on 1 July 2027, without a table for the new season', () => {
  let log;

  beforeEach(() => {
    log = {
      programs: [createTestProgram({ codes: ['3Lz'] })],
      runThroughs: [createTestRunThrough({ results: [['3Lz', 'fall']] })],
      scores: [createTestScore({ mark: 4 })],
    };
    jest.setSystemTime(new Date(2027, 6, 1, 12));
  });

  it('saves a new program in 2027-28', async () => {
    const services = await renderApp();
    await pressControl('Create');
    await typeText('Program name', 'Bolero');
    await typeText('Add element', '3lz');
    await pressControl('Save');
    expect(services.log.listDocuments(SKATER.id, 'programs')).toMatchObject([
      { season: '2027-28', elements: [{ code: '3Lz' }] },
    ]);
  });

  it('names the table that it uses', async () => {
    await renderApp();
    await pressControl('Create');
    expect(screen.getByText(/^Using the 2026-27 values/)).toBeVisible();
  });

  it('counts a new run-through in the new season only', async () => {
    await renderApp({ log });
    for (const name of [/^Log run-through/, 'Mark the rest clean', 'Save']) await pressControl(name);
    await pressControl('Season', 'tab');
    await pressControl('Elements', 'tab');
    expect(screen.getByLabelText('In programs: 100%, 1/1')).toBeVisible();
  });

  it("scores a program with a request that passes the server's validation", async () => {
    const { scores } = await renderSkaterPage({ log });
    scores.saveScore = async (request) => {
      const violation = findScoreViolation(scoreRequestSchema.parse(request), Date.now());
      if (violation) throw new Error(violation);
      return buildScore(request, COACH, Date.now());
    };
    await pressControl(/^Score now/);
    for (const name of [
      'GOE +2',
      ...COMPONENT_NAMES.flatMap((component) => [`${component} 5`, `${component} 5.00`]),
    ])
      await pressControl(name, 'radio');
    await pressControl('Save score');
    expect(screen.getByLabelText('Total 27.03')).toBeVisible();
  });
});
