import { toSearchKey } from './names';

describe('toSearchKey', () => {
  it.each([
    ['  MIA   Lund ', 'mia lund'],
    [' @Mia_Lund', 'mia_lund'],
    ['Sofía Marín', 'sofia marin'],
    ['Søren Łuk', 'soren luk'],
    ['O’Neil', "o'neil"],
  ])('converts %j to %j', (text, expectedKey) => {
    expect(toSearchKey(text)).toBe(expectedKey);
  });
});
