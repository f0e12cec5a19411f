// Usage: npm run import:elements -- <season> <scale-of-values.csv>...
import { readFileSync, writeFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

import { toHundredths } from '../../domain/src/common/hundredths';
import {
  type ElementDef,
  elementDefSchema,
  getDefaultGoe,
  GRADES,
  LEVELS,
} from '../../domain/src/elements/elementDef';
import { UNPUBLISHED_VALUE_REASON } from '../../domain/src/elements/elementFamily';
import { seasonSchema } from '../../domain/src/schemas/fields';

const rowSchema = z
  .object({ code: z.string(), base_code: z.string(), level: z.string(), name: z.string() })
  .catchall(z.string());
type Row = z.infer<typeof rowSchema>;

function getNoValueReason(row: Row): string {
  if (row.code === 'Eu') return 'An Euler is not a listed jump';
  return row.code.endsWith('<<') ? 'A downgraded single earns no points' : UNPUBLISHED_VALUE_REASON;
}

/** Returns the row's GOE amounts, or undefined if they all follow the 10% rule. */
function getGoeValues(row: Row, baseValue: number): number[] | undefined {
  const getAmount = (grade: number): number =>
    grade === 0 ? 0 : Number(row[`goe_${grade < 0 ? 'm' : 'p'}${Math.abs(grade)}`]);
  const followsDefault = GRADES.every(
    (grade) => toHundredths(getAmount(grade)) === getDefaultGoe(baseValue, grade),
  );
  return followsDefault ? undefined : GRADES.map(getAmount);
}

function toElementDef(row: Row, season: string): ElementDef {
  const baseValue = Number(row.base_value) || null;
  return elementDefSchema.parse({
    code: row.code,
    baseCode: row.base_code,
    name: row.name.replace(/ \(.*\)$/, ''),
    disciplines: row.disciplines?.split('|') ?? ['dance'],
    kind: row.kind,
    level: row.level ? LEVELS.findIndex((level) => level === row.level) : undefined,
    partner: row.partner || undefined,
    baseValue,
    noValueReason: baseValue === null ? getNoValueReason(row) : undefined,
    goeValues: baseValue === null ? undefined : getGoeValues(row, baseValue),
    isProvisional: row.value_season && row.value_season !== season ? true : undefined,
    estimatedGrades: row.estimated_grades ? row.estimated_grades.split(' ').map(Number) : undefined,
  });
}

const [season, ...csvPaths] = z.tuple([seasonSchema, z.string()], z.string()).parse(process.argv.slice(2));
const lines = csvPaths
  .flatMap(
    (csvPath) => Papa.parse(readFileSync(csvPath, 'utf8'), { header: true, skipEmptyLines: true }).data,
  )
  .map((row) => JSON.stringify(toElementDef(rowSchema.parse(row), season)));

const outputPath = `domain/src/elements/tables/${season}.json`;
writeFileSync(outputPath, `{"season":"${season}","elements":[\n${lines.join(',\n')}\n]}\n`);
console.log(`Wrote ${lines.length} elements to ${outputPath}`);
