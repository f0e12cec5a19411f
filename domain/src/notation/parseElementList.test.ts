import { parseElementList } from './parseElementList';

const options = { season: '2026-27', usage: 'plan', discipline: 'singles' };

describe('parseElementList', () => {
  it.each([
    '3lz+3t\r\n2a\n\nccosp4\n',
    '3lz+3t, 2a; ccosp4',
    '1. 3lz+3t\n2) 2a\n3: ccosp4',
    '1. 3lz+3t 2. 2a 3. ccosp4',
    '1\t3lz+3t\n2\t2a\n3\tccosp4',
    '- 3lz+3t\n• 2a\n* ccosp4',
    '1.3lz+3t,2.2a,3.ccosp4',
  ])('parses %j', (text) => {
    expect(parseElementList(text, options, 20)).toEqual({
      codes: ['3Lz+3T', '2A', 'CCoSp4'],
      remainingItems: [],
    });
  });

  it('reads a number before a jump as its rotations', () => {
    expect(parseElementList('2 lo\n3 flip', options, 20).codes).toEqual(['2Lo', '3F']);
  });

  it('returns unknown and ambiguous items as typed', () => {
    expect(parseElementList('2a, 9Q, 3L', options, 20)).toEqual({
      codes: ['2A'],
      remainingItems: ['9Q', '3L'],
    });
  });

  it('returns the items beyond maxCount as typed', () => {
    expect(parseElementList('2a, 3t', options, 1)).toEqual({ codes: ['2A'], remainingItems: ['3t'] });
  });

  it('parses nothing from text above MAX_LIST_LENGTH', () => {
    expect(parseElementList('2a,'.repeat(1_000), options, 20).codes).toEqual([]);
  });
});
