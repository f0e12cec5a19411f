import { fireEvent, screen } from '@testing-library/react-native';

import { createTestProgram, SKATER } from '../../../test/support/records';
import {
  pressControl,
  renderApp,
  renderSkaterPage,
  runAndSettle,
  typeText,
} from '../../../test/support/renderApp';

async function renderEditor(codes = ['3F', 'CCoSp4']) {
  const { log } = await renderApp({ log: { programs: [createTestProgram({ codes })] } });
  await pressControl('Edit Clair de Lune');
  return () =>
    log.listDocuments(SKATER.id, 'programs').flatMap(({ elements }) => elements.map(({ code }) => code));
}

describe('ProgramEditorScreen', () => {
  it.each([
    ['9Q', 'Not a recognised element'],
    ['3L', 'Do you mean 3Lo or 3Lz?'],
    ['3tw4', 'That element is for pairs, not singles'],
  ])('explains why %j is refused', async (text, expectedMessage) => {
    await renderEditor();
    await typeText('Add element', text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('leaves the unrecognised items of a pasted list in the field', async () => {
    await renderEditor();
    await typeText('Add element', '1. 2a\n2. 9Q\n3. lsp4');
    expect(screen.getByLabelText('Add element')).toHaveDisplayValue('9Q');
  });

  it('leaves element 21 in the field', async () => {
    await renderEditor(Array(19).fill('2A'));
    await typeText('Add element', '2t\n3t');
    expect(screen.getByLabelText('Add element')).toHaveDisplayValue('3t');
  });

  it('saves a code that was typed but not submitted', async () => {
    const listSavedCodes = await renderEditor();
    await typeText('Add element', 'double axel');
    await pressControl('Save');
    expect(listSavedCodes()).toEqual(['3F', 'CCoSp4', '2A']);
  });

  it('reorders with the accessibility action moveDown', async () => {
    const listSavedCodes = await renderEditor();
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText('Reorder 3F'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
      }),
    );
    await pressControl('Save');
    expect(listSavedCodes()).toEqual(['CCoSp4', '3F']);
  });

  it('adds the second-half factor to the planned base value', async () => {
    await renderEditor();
    await pressControl('Change 3F');
    await pressControl('Second half', 'switch');
    await pressControl('Done');
    expect(screen.getByText('10.03')).toBeVisible();
  });

  it('shows why an element has no value', async () => {
    await renderEditor(['2A', 'CCoSp']);
    expect(screen.getByLabelText('Change CCoSp')).toHaveTextContent(/No level was given.*no value/);
  });

  it('does not save elements of another discipline', async () => {
    const listSavedCodes = await renderEditor();
    await pressControl('Discipline: Singles');
    await pressControl('Ice dance', 'radio');
    await pressControl('Save');
    expect(listSavedCodes()).toEqual([]);
  });

  it('asks before Back discards a change', async () => {
    await renderEditor();
    await pressControl('Delete 3F');
    await pressControl('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('duplicates the program', async () => {
    await renderEditor();
    await pressControl('More actions');
    await pressControl('Duplicate program');
    expect(screen.getAllByLabelText(/^Edit Clair de Lune/)).toHaveLength(2);
  });

  it('deletes the program after a confirmation', async () => {
    await renderEditor();
    for (const name of ['More actions', 'Delete program', 'Delete']) await pressControl(name);
    expect(screen.getByText('Create your first program')).toBeVisible();
  });
});

describe('ProgramDetailScreen', () => {
  it('shows a coach the planned base value', async () => {
    await renderSkaterPage({ log: { programs: [createTestProgram({ codes: ['3F', 'CCoSp4'] })] } });
    await pressControl('View Clair de Lune');
    expect(screen.getByLabelText('Base value: 9.50')).toBeVisible();
  });
});
