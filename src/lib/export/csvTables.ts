import { countLanded, type Drill, type RunThrough, type Score } from '@edgemark/domain';

type Cell = string | number | boolean | null | undefined;

export interface CsvTable<Item> {
  columns: string[];
  toRows(item: Item): Cell[][];
}

export const MARKS_TABLE: CsvTable<RunThrough> = {
  columns: [
    'date',
    'run_through_id',
    'program',
    'discipline',
    'segment',
    'position',
    'element',
    'second_half',
    'result',
    'edge',
    'landing',
    'note',
  ],
  toRows: ({ date, id, programName, discipline, segment, marks }) =>
    marks.map(({ code, isSecondHalf, result, edge, landing, note }, index) => [
      date,
      id,
      programName,
      discipline,
      segment,
      index + 1,
      code,
      isSecondHalf,
      result,
      edge,
      landing,
      note,
    ]),
};

export const DRILLS_TABLE: CsvTable<Drill> = {
  columns: ['date', 'element', 'status', 'planned_tries', 'tries', 'landed', 'run_by'],
  toRows: ({ date, code, status, plannedTries, tries, runByName }) => [
    [date, code, status, plannedTries, tries.length, countLanded(tries), runByName],
  ],
};

export const SCORES_TABLE: CsvTable<Score> = {
  columns: [
    'date',
    'kind',
    'event',
    'program',
    'discipline',
    'segment',
    'category',
    'coach',
    'elements',
    'tes',
    'pcs',
    'deductions',
    'total',
    'note',
  ],
  toRows: (score) => [
    [
      score.date,
      score.kind,
      score.eventName,
      score.programName,
      score.discipline,
      score.segment,
      score.category,
      score.coachName,
      score.elements.map(({ code }) => code).join(' '),
      score.tes,
      score.pcs,
      score.deductionTotal,
      score.total,
      score.note,
    ],
  ],
};
