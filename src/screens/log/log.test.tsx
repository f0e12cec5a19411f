import { fireEvent, screen } from '@testing-library/react-native';

import { stallRequest } from '../../../dev/standIns/stalledServices';
import {
  createTestProgram,
  createTestRunThrough,
  createTestScore,
  SKATER,
} from '../../../test/support/records';
import {
  pressControl,
  renderApp,
  renderSkaterPage,
  runAndSettle,
  typeText,
} from '../../../test/support/renderApp';
import { listMarkDetails } from '../../lib/format/skating';

// MarkRow calls listMarkDetails once per render, which makes its renders observable.
jest.mock('../../lib/format/skating', () => {
  const actualModule = jest.requireActual('../../lib/format/skating');
  return { ...actualModule, listMarkDetails: jest.fn(actualModule.listMarkDetails) };
});

describe('RunThroughEditorScreen', () => {
  let services;

  const listSavedRunThroughs = () => services.log.listDocuments(SKATER.id, 'runThroughs');

  async function saveClean() {
    await pressControl('Mark the rest clean');
    await pressControl('Save');
  }

  beforeEach(async () => {
    services = await renderApp({ log: { programs: [createTestProgram({ codes: ['2A', '3F', 'LSp4'] })] } });
    await pressControl('Log run-through: Clair de Lune');
  });

  it('renders only the marked row again', async () => {
    listMarkDetails.mockClear();
    await pressControl('3F: Fall', 'radio');
    expect(listMarkDetails.mock.calls.map(([mark]) => mark.code)).toEqual(['3F']);
  });

  it('keeps existing marks when the rest are marked clean', async () => {
    await pressControl('3F: Fall', 'radio');
    await saveClean();
    expect(listSavedRunThroughs()[0].marks.map(({ result }) => result)).toEqual(['clean', 'fall', 'clean']);
  });

  it('saves the details of a mark', async () => {
    await pressControl('Details for 2A');
    await pressControl('Outside', 'radio');
    await pressControl('Step-out', 'radio');
    await typeText('Note', ' Rushed ');
    await pressControl('Done');
    await saveClean();
    expect(listSavedRunThroughs()[0].marks[0]).toMatchObject({
      edge: 'outside',
      landing: 'step_out',
      note: 'Rushed',
    });
  });

  it('saves an earlier date', async () => {
    await pressControl('Date: Today, 8 Jan');
    await pressControl('Previous month');
    await pressControl('Thursday 31 December 2026', 'radio');
    await saveClean();
    expect(listSavedRunThroughs()[0].date).toBe('2026-12-31');
  });

  it('disables dates after today', async () => {
    await pressControl('Date: Today, 8 Jan');
    expect(screen.getByLabelText('Saturday 9 January 2027')).toBeDisabled();
  });

  it('saves once for two quick taps', async () => {
    await pressControl('Mark the rest clean');
    const saveButton = screen.getByLabelText('Save');
    await runAndSettle(() => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));
    expect(services.log.getWriteCount()).toBe(1);
  });

  it('lists the run-through as pending while the server does not answer', async () => {
    services.log.writeDocument = stallRequest;
    await saveClean();
    expect(screen.getByText('Pending')).toBeVisible();
  });

  describe('when the storage write fails', () => {
    beforeEach(async () => {
      services.storage.multiSet = () => Promise.reject(new Error('Disk full'));
      await saveClean();
    });

    it('reports the failure', () => {
      expect(screen.getByText(/This phone could not save it/)).toBeVisible();
    });

    it('keeps the form', () => {
      expect(screen.getByLabelText('2A: Clean')).toBeChecked();
    });
  });
});

describe('LogScreen', () => {
  it('filters the list by a day of the calendar', async () => {
    await renderApp({
      log: { runThroughs: [createTestRunThrough(), createTestRunThrough({ date: '2027-01-05' })] },
    });
    await pressControl('Log', 'tab');
    await pressControl('Tuesday 5 January 2027, training day', 'radio');
    expect(screen.getByLabelText(/^Clair de Lune/)).toHaveAccessibleName(
      'Clair de Lune · 5 Jan · 1 of 1 clean',
    );
  });
});

describe('RunThroughDetailScreen', () => {
  const createLog = () => ({
    runThroughs: [createTestRunThrough({ id: 'run-1' })],
    scores: [createTestScore({ runThroughId: 'run-1', note: 'Good speed' })],
  });

  async function renderDetail() {
    await renderApp({ log: createLog() });
    await pressControl('Log', 'tab');
    await pressControl(/^Clair de Lune/);
  }

  it('lists its scores with their notes', async () => {
    await renderDetail();
    expect(screen.getByText('Good speed')).toBeVisible();
  });

  it('shows an edited mark', async () => {
    await renderDetail();
    await pressControl('More actions');
    await pressControl('Edit marks');
    await pressControl('2A: Fall', 'radio');
    await pressControl('Save');
    expect(screen.getByText('0 of 1 clean')).toBeVisible();
  });

  it('deletes the run-through after a confirmation', async () => {
    await renderDetail();
    for (const name of ['More actions', 'Delete run-through', 'Delete']) await pressControl(name);
    expect(screen.getByText('No run-throughs yet')).toBeVisible();
  });

  it('offers a coach neither edit nor delete', async () => {
    await renderSkaterPage({ log: createLog() });
    await pressControl(/^Clair de Lune/);
    expect(screen.queryByLabelText('More actions')).toBeNull();
  });
});
