import { DISCIPLINES } from '../schemas/fields';
import { elementDefSchema } from './elementDef';
import { ELEMENT_TABLES, getTableSeason } from './elementTables';

describe.each(ELEMENT_TABLES)('element table $season', ({ elements }) => {
  it('satisfies elementDefSchema in every row', () => {
    expect(elementDefSchema.array().parse(elements)).toEqual(elements);
  });

  it('gives a noValueReason wherever baseValue is null', () => {
    expect(elements.filter((row) => row.baseValue === null && !row.noValueReason)).toEqual([]);
  });

  it.each(DISCIPLINES)('has no two %s codes that differ only in case', (discipline) => {
    const codes = elements
      .filter((row) => row.disciplines.includes(discipline))
      .map((row) => row.code.toLowerCase());
    expect(new Set(codes).size).toBe(codes.length);
  });
});

describe('getTableSeason', () => {
  it('returns the newest season for a season without a table', () => {
    expect(getTableSeason('2099-00')).toBe(ELEMENT_TABLES[0].season);
  });
});
