import {
  type BlockedCoach,
  type CoachLink,
  type Drill,
  getToday,
  type Profile,
  type Program,
  type RunThrough,
  type Score,
} from '@edgemark/domain';
import Papa from 'papaparse';

import type { SharedFile } from '../services';
import { type CsvTable, DRILLS_TABLE, MARKS_TABLE, SCORES_TABLE } from './csvTables';
import { mapInChunks, type ProgressListener } from './mapInChunks';

const EXPORT_FORMAT_VERSION = 1;

// Papa's default pattern does not match a cell that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type ExportType = 'everything' | 'marks' | 'drills' | 'scores';

export interface AccountData {
  email: string;
  profile: Profile;
  coachLinks: CoachLink[];
  blockedCoaches: BlockedCoach[];
  programs: Program[];
  runThroughs: RunThrough[];
  drills: Drill[];
  scores: Score[];
}

async function buildCsv<Item>(
  table: CsvTable<Item>,
  items: Item[],
  onProgress: ProgressListener,
): Promise<string> {
  const chunks = await mapInChunks(
    items,
    (chunk) => Papa.unparse(chunk.flatMap(table.toRows), { escapeFormulae: FORMULA_PATTERN }),
    onProgress,
  );
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  return Papa.BYTE_ORDER_MARK + [Papa.unparse([table.columns]), ...chunks].join('\r\n');
}

async function buildContent(
  type: ExportType,
  data: AccountData,
  onProgress: ProgressListener,
): Promise<string> {
  switch (type) {
    case 'everything':
      return JSON.stringify({ formatVersion: EXPORT_FORMAT_VERSION, ...data }, null, 2);
    case 'marks':
      return buildCsv(MARKS_TABLE, data.runThroughs, onProgress);
    case 'drills':
      return buildCsv(DRILLS_TABLE, data.drills, onProgress);
    case 'scores':
      return buildCsv(SCORES_TABLE, data.scores, onProgress);
  }
}

export async function buildExportFile(
  type: ExportType,
  data: AccountData,
  onProgress: ProgressListener,
): Promise<SharedFile> {
  const isJson = type === 'everything';
  return {
    name: `edgemark-${type}-${getToday()}.${isJson ? 'json' : 'csv'}`,
    mimeType: isJson ? 'application/json' : 'text/csv',
    content: await buildContent(type, data, onProgress),
  };
}
