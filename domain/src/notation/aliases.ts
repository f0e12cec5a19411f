import { memoize } from '../common/memoize';
import type { ElementFamily } from '../elements/elementFamily';
import type { ElementIndex } from '../elements/elementIndex';

const WORD_REPLACEMENTS: Record<string, string> = {
  single: '1',
  double: '2',
  triple: '3',
  quadruple: '4',
  quad: '4',
  quintuple: '5',
  quint: '5',
  choreographic: 'choreo',
  combination: 'combo',
  sequence: 'seq',
  changeof: 'change',
  backward: 'back',
  synchronised: 'synchronized',
  level: '',
  lvl: '',
  basic: 'b',
};
const WORD_PATTERN = new RegExp(Object.keys(WORD_REPLACEMENTS).join('|'), 'g');
const SEPARATOR_PATTERN = /[\s\u200b/()\-‐–—]/g;

/** `l` is listed twice, which makes `3L` ambiguous. `R` is the loop's European name, Rittberger. */
const JUMP_SPELLINGS: Record<string, { letters: string[]; words: string[] }> = {
  T: { letters: ['t'], words: ['toe', 'toeloop'] },
  S: { letters: ['s'], words: ['sal', 'salchow'] },
  Lo: { letters: ['lo', 'lp', 'l', 'r'], words: ['loop', 'rittberger'] },
  F: { letters: ['f'], words: ['flip'] },
  Lz: { letters: ['lz', 'l', 'z'], words: ['lutz'] },
  A: { letters: ['a'], words: ['axel'] },
};

const EXTRA_ALIASES: Record<string, string[]> = {
  Eu: ['1eu', '1euler', 'halfloop'],
  StSq: ['steps', 'footwork'],
};

/** Reduces typed text, a code or a name to the form in which they are compared. Keeps `+`. */
export function toAliasForm(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(WORD_PATTERN, (word) => WORD_REPLACEMENTS[word] ?? word);
}

function listJumpAliases(baseCode: string): string[] {
  const [, rotations = '', jumpCode = '', throwSuffix] = /^(\d)(T|S|Lo|F|Lz|A)(Th)?$/.exec(baseCode) ?? [];
  const spellings = JUMP_SPELLINGS[jumpCode];
  if (!spellings) return [];

  const aliases = [...spellings.letters, ...spellings.words].map((spelling) => rotations + spelling);
  if (rotations === '1') aliases.push(...spellings.words);
  return throwSuffix ? aliases.flatMap((alias) => [`${alias}th`, `${alias}throw`, `throw${alias}`]) : aliases;
}

function listNameAliases({ name, unlistedReason }: ElementFamily): string[] {
  if (unlistedReason) return [];
  const shortName = name
    .replace(/(Upright|Layback|Camel|Sit) Spin$/, '$1')
    .replace('Twist Lift', 'Twist')
    .replace(/^Group \d /, '');
  return [toAliasForm(name), toAliasForm(shortName)];
}

/** Maps each spelling to its meanings. A meaning is one family, or the two of a two-partner element. */
export const getAliases = memoize(({ families }: ElementIndex): Map<string, ElementFamily[][]> => {
  const meaningsByAlias = new Map<string, ElementFamily[][]>();
  function addMeaning(meaning: ElementFamily[], aliases: string[]): void {
    for (const alias of new Set(aliases))
      meaningsByAlias.set(alias, [...(meaningsByAlias.get(alias) ?? []), meaning]);
  }

  for (const family of families) {
    const { baseCode, partner } = family;
    const nameAliases = partner ? [] : listNameAliases(family);
    addMeaning(
      [family],
      [
        baseCode.toLowerCase(),
        ...nameAliases,
        ...listJumpAliases(baseCode),
        ...(EXTRA_ALIASES[baseCode] ?? []),
      ],
    );

    if (partner === 'W') {
      const sharedCode = baseCode.slice(0, -1);
      const bothPartners = families.filter(
        (other) => other.partner && other.baseCode.slice(0, -1) === sharedCode,
      );
      addMeaning(bothPartners, [sharedCode.toLowerCase(), ...listNameAliases(family)]);
    }
  }
  return meaningsByAlias;
});
