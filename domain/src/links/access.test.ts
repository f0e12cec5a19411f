import { isConfirmationValid } from './access';

const HOUR_MS = 3_600_000;

describe('isConfirmationValid', () => {
  it.each([
    [0, true],
    [23.99, true],
    [24, false],
    [-1, false],
  ])('returns for an age of %d hours %s', (ageInHours, expected) => {
    expect(isConfirmationValid(0, ageInHours * HOUR_MS)).toBe(expected);
  });
});
