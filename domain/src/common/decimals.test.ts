import { parseDecimal } from './decimals';

const range = { min: -5, max: 20 };

describe('parseDecimal', () => {
  it.each([
    ['0,5', 0.5],
    [' 0.5 ', 0.5],
    ['.5', 0.5],
    ['−1,68', -1.68],
    ['+2', 2],
    ['-0', 0],
    ['１６．３９', 16.39],
  ])('parses %j as %d', (text, value) => {
    expect(parseDecimal(text, range)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['', 'empty'],
    ['1639', 'outOfRange'],
    ['1.234', 'tooPrecise'],
    ['1e1', 'malformed'],
    ['1,2,3', 'malformed'],
    ['1 2', 'malformed'],
  ])('reports %j as %s', (text, status) => {
    expect(parseDecimal(text, range)).toEqual({ status });
  });
});
