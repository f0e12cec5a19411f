import { getElementTable } from '../elements/elementTables';
import { getElementOptions } from './elementOptions';
import { parseElementCode } from './parseElementCode';

const season = '2026-27';
const getOptions = (code, discipline = 'singles') => getElementOptions(code, { season, discipline });

describe('getElementOptions', () => {
  it.each([
    ['2Lz', 'singles', 'q < << ! e *'],
    ['2T', 'singles', 'q < << *'],
    ['CCoSp4', 'singles', 'V *'],
    ['LSp4', 'singles', '*'],
    ['3FTh', 'pairs', 'q < << *'],
    ['3Tw4', 'pairs', '<< *'],
  ])('offers %s in %s the calls %s', (code, discipline, expectedLabels) => {
    expect(
      getOptions(code, discipline)
        .parts[0].calls.map(({ label }) => label)
        .join(' '),
    ).toBe(expectedLabels);
  });

  it.each([
    ['3Lz+3T', 1, 'q', '3Lz+3Tq'],
    ['3Lz<', 0, 'e', '3Lze<'],
    ['3Lz<', 0, '<<', '3Lz<<'],
    ['3Lz<', 0, '<', '3Lz'],
    ['2Ab', 0, '<', '2A<'],
  ])('changes %s at part %i with call %s to %s', (code, partIndex, call, expectedCode) => {
    expect(getOptions(code).parts[partIndex].calls.find(({ label }) => label === call).nextCode).toBe(
      expectedCode,
    );
  });

  it('sets the level from the number of correct key points', () => {
    expect(getOptions('1GW2+kpYYNT', 'dance').keyPoints[2].nextCode).toBe('1GW3+kpYYYT');
  });

  it('produces only normalised codes from every table code', () => {
    const invalidCodes = getElementTable(season).elements.flatMap(({ code, disciplines: [discipline] }) => {
      const { parts, markers, keyPoints } = getOptions(code, discipline);
      return [...parts.flatMap(({ levels, calls }) => [...levels, ...calls]), ...markers, ...keyPoints]
        .map(({ nextCode }) => nextCode)
        .filter(
          (nextCode) => parseElementCode(nextCode, { season, discipline, usage: 'score' }).code !== nextCode,
        );
    });
    expect(invalidCodes).toEqual([]);
  });
});
