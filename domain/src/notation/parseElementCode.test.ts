import fc from 'fast-check';

import { getElementTable } from '../elements/elementTables';
import { findDiscipline, parseElementCode } from './parseElementCode';

const season = '2026-27';
const { elements } = getElementTable(season);

describe('parseElementCode with usage plan', () => {
  it.each([
    ['3lz+3t', 'singles', '3Lz+3T'],
    ['3LZ + 3T', 'singles', '3Lz+3T'],
    ['3lz3t', 'singles', '3Lz+3T'],
    ['3f 2t', 'singles', '3F+2T'],
    ['2A-2T', 'singles', '2A+2T'],
    ['2lz/2lo', 'singles', '2Lz+2Lo'],
    ['2 lo', 'singles', '2Lo'],
    ['３Ｌｚ＋３Ｔ', 'singles', '3Lz+3T'],
    ['axel', 'singles', '1A'],
    ['double axel', 'singles', '2A'],
    ['2sal', 'singles', '2S'],
    ['2-toe', 'singles', '2T'],
    ['triple toe loop', 'singles', '3T'],
    ['triple lutz + double toe', 'singles', '3Lz+2T'],
    ['quad salchow', 'singles', '4S'],
    ['3Z', 'singles', '3Lz'],
    ['3R', 'singles', '3Lo'],
    ['3lz+1eu+3s', 'singles', '3Lz+Eu+3S'],
    ['3feu3s', 'singles', '3F+Eu+3S'],
    ['3t+2a+seq', 'singles', '3T+2A+SEQ'],
    ['3a eu 3s 2a seq', 'singles', '3A+Eu+3S+2A+SEQ'],
    ['3LZQ', 'singles', '3Lzq'],
    ['ccosp4', 'singles', 'CCoSp4'],
    ['ccosp', 'singles', 'CCoSp'],
    ['fsspb', 'singles', 'FSSpB'],
    ['stsq 3', 'singles', 'StSq3'],
    ['chsq', 'singles', 'ChSq1'],
    ['layback spin', 'singles', 'LSp'],
    ['flying camel level 3', 'singles', 'FCSp3'],
    ['step sequence 2', 'singles', 'StSq2'],
    ['3tw4', 'pairs', '3Tw4'],
    ['3loth', 'pairs', '3LoTh'],
    ['5ali4', 'pairs', '5ALi4'],
    ['throw triple loop', 'pairs', '3LoTh'],
    ['triple twist 2', 'pairs', '3Tw2'],
    ['sqtw4', 'dance', 'SqTwW4+SqTwM4'],
    ['sqtwm3+sqtww4', 'dance', 'SqTwW4+SqTwM3'],
    ['stali4+roli4', 'dance', 'StaLi4+RoLi4'],
    ['3tw4', undefined, '3Tw4'],
  ])('converts %j in %s to %s', (text, discipline, code) => {
    expect(parseElementCode(text, { season, usage: 'plan', discipline })).toEqual({ status: 'valid', code });
  });

  it.each([
    ['', 'singles'],
    ['9Q', 'singles'],
    ['6T', 'singles'],
    ['CCoSp5', 'singles'],
    ['3Te', 'singles'],
    ['3Lzq<', 'singles'],
    ['3Lz+', 'singles'],
    ['+3Lz', 'singles'],
    ['3Lz+CCoSp4', 'singles'],
    ['2T+2T+2T+2T', 'singles'],
    ['3Tw4', 'singles'],
    ['3Lz', 'dance'],
    ['SqTwW4+SyTwM4', 'dance'],
    ['2A*', 'singles'],
    ['A', 'singles'],
    ['Sp', undefined],
  ])('rejects %j in %s', (text, discipline) => {
    expect(parseElementCode(text, { season, usage: 'plan', discipline })).toEqual({ status: 'unknown' });
  });

  it.each([
    ['3L', ['3Lo', '3Lz']],
    ['2l+2t', ['2Lo+2T', '2Lz+2T']],
  ])('returns the candidates of %j', (text, candidates) => {
    expect(parseElementCode(text, { season, usage: 'plan', discipline: 'singles' })).toEqual({
      status: 'ambiguous',
      candidates,
    });
  });

  it('rejects text above MAX_INPUT_LENGTH', () => {
    expect(parseElementCode(`2A${' '.repeat(1_000_000)}`, { season, usage: 'plan' })).toEqual({
      status: 'unknown',
    });
  });
});

describe('parseElementCode with usage score', () => {
  it.each([
    ['3lz<e', 'singles', '3Lze<'],
    ['2lzq+2loq', 'singles', '2Lzq+2Loq'],
    ['3f<<+rep', 'singles', '3F<<+REP'],
    ['1a+seq+a*', 'singles', '1A+SEQ+A*'],
    ['ccosp3v', 'singles', 'CCoSp3V'],
    ['ChSp', 'singles', 'ChSp'],
    ['sp', 'singles', 'Sp'],
    ['3tb1+2t', 'singles', '3Tb1+2T'],
    ['3lz+eu<<+3s', 'singles', '3Lz+Eu<<+3S'],
    ['1gw2+kpyynt', 'dance', '1GW2+kpYYNT'],
    ['culi1+culi*', 'dance', 'CuLi1+CuLi*'],
    ['roli4+exel', 'dance', 'RoLi4+ExEl'],
  ])('converts %j in %s to %s', (text, discipline, code) => {
    expect(parseElementCode(text, { season, usage: 'score', discipline })).toEqual({ status: 'valid', code });
  });

  it('does not read a word as jumps without rotations', () => {
    expect(parseElementCode('fast', { season, usage: 'score' })).toEqual({ status: 'unknown' });
  });
});

describe.each(['plan', 'score'])('parseElementCode on the whole table with usage %s', (usage) => {
  it.each(['toLowerCase', 'toUpperCase'])('restores every code after %s', (convertCase) => {
    const mismatches = elements.filter(({ code, disciplines }) =>
      [...disciplines, undefined].some(
        (discipline) => parseElementCode(code[convertCase](), { season, usage, discipline }).code !== code,
      ),
    );
    expect(mismatches).toEqual([]);
  });
});

describe('parseElementCode properties', () => {
  const options = fc.record({
    season: fc.constant(season),
    usage: fc.constantFrom('plan', 'score'),
    discipline: fc.constantFrom('singles', 'pairs', 'dance', undefined),
  });
  const stem = fc.constantFrom(
    '3lz',
    '2A',
    '3f',
    '2t',
    'eu',
    'ccosp',
    'stsq',
    'sqtw',
    'roli',
    '1gw',
    '3tw',
    'bids',
    'chsq',
    'a',
  );
  const suffix = fc.constantFrom(
    '+',
    ' ',
    'e',
    '!',
    'q',
    '<',
    '*',
    'v',
    'b',
    '1',
    '4',
    '+seq',
    '+rep',
    '+kpyynt',
  );
  const typedCode = fc
    .tuple(stem, fc.array(fc.oneof(stem, suffix, suffix), { maxLength: 4 }))
    .map((parts) => parts.flat().join(''));

  it('returns a status for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string(), typedCode),
        options,
        (text, parseOptions) => {
          expect(['valid', 'ambiguous', 'unknown']).toContain(parseElementCode(text, parseOptions).status);
        },
      ),
      { seed: 1, numRuns: 2_000 },
    );
  });

  it('leaves a normalised code unchanged', () => {
    fc.assert(
      fc.property(typedCode, options, (text, parseOptions) => {
        const result = parseElementCode(text, parseOptions);
        fc.pre(result.status === 'valid');
        expect(parseElementCode(result.code, parseOptions)).toEqual(result);
      }),
      { seed: 1, numRuns: 3_000 },
    );
  });
});

describe('findDiscipline', () => {
  it('returns the discipline of an element from another one', () => {
    expect(findDiscipline('3tw4', { season, usage: 'plan', discipline: 'singles' })).toBe('pairs');
  });
});
