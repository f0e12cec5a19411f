import { suggestElements } from './suggestElements';

describe('suggestElements', () => {
  it.each([
    ['cco', 'singles', ['CCoSp4', 'CCoSp3', 'CCoSp2']],
    ['flying sit', 'singles', ['FSSp', 'FSSp4', 'FSSp3']],
    ['axel', 'singles', ['1A', '2A', '3A']],
    ['3lz+2', 'singles', ['3Lz+2T', '3Lz+2S', '3Lz+2Lo']],
    ['twiz', 'dance', ['SqTwW4+SqTwM4', 'SqTwW3+SqTwM3', 'SqTwW2+SqTwM2']],
    ['twiz', 'singles', []],
    [' ', 'singles', []],
  ])('completes %j in %s to %j', (text, discipline, expectedCodes) => {
    expect(suggestElements(text, { season: '2026-27', usage: 'plan', discipline }, 3)).toEqual(expectedCodes);
  });
});
