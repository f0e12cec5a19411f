import Papa from 'papaparse';

import { createTestRunThrough, SKATER } from '../../../test/support/records';
import { buildExportFile } from './buildExportFile';

function createData(runThroughs) {
  return {
    email: 'mia@example.test',
    profile: SKATER,
    coachLinks: [],
    blockedCoaches: [],
    programs: [],
    runThroughs,
    drills: [],
    scores: [],
  };
}

async function exportMarkRows(runThroughs) {
  const { content } = await buildExportFile('marks', createData(runThroughs), () => {});
  return Papa.parse(content, { header: true }).data;
}

async function exportNote(note) {
  const [row] = await exportMarkRows([createTestRunThrough({ results: [['2A', 'fall', { note }]] })]);
  return row.note;
}

describe('buildExportFile', () => {
  it.each(['=1+1', '+2 felt easy', '-3 at best', '@coach', '=1+1\nsecond line'])(
    'escapes the formula prefix of %j',
    async (note) => {
      expect(await exportNote(note)).toBe(`'${note}`);
    },
  );

  it('preserves commas, quotes, line breaks and accents', async () => {
    expect(await exportNote('Très "lent",\nencore')).toBe('Très "lent",\nencore');
  });

  it('writes one row per mark across chunk boundaries', async () => {
    expect(await exportMarkRows(Array.from({ length: 450 }, () => createTestRunThrough()))).toHaveLength(450);
  });

  it('writes every record to the JSON file', async () => {
    const data = createData([createTestRunThrough()]);
    const { content } = await buildExportFile('everything', data, () => {});
    expect(JSON.parse(content)).toEqual({ formatVersion: 1, ...data });
  });
});
