import type { ElementFamily } from '../elements/elementFamily';

/** `score` also accepts what only a protocol prints. */
export type Usage = 'plan' | 'score';

/** One jump, spin or partner of an element. Each suffix is its spelling in a code, or empty. */
export interface ElementPart {
  family: ElementFamily;
  level: string;
  /** `e` or `!` */
  edge: string;
  /** `q`, `<` or `<<` */
  rotation: string;
  /** `V` */
  reduction: string;
  /** `b`, or `b` with its points, as in `b0.5` */
  bonus: string;
  /** `*` */
  invalidation: string;
}

export type CallField = Exclude<keyof ElementPart, 'family' | 'level'>;

/** The text between two `+` signs: a part, or a marker such as `SEQ` or `kpYYNT`. */
export type Token = ElementPart | string;

export const NO_CALLS: Record<CallField, string> = {
  edge: '',
  rotation: '',
  reduction: '',
  bonus: '',
  invalidation: '',
};

/** Every call, in the order in which the score sheet offers them. */
export const CALLS: { call: string; field: CallField }[] = [
  { call: 'q', field: 'rotation' },
  { call: '<', field: 'rotation' },
  { call: '<<', field: 'rotation' },
  { call: '!', field: 'edge' },
  { call: 'e', field: 'edge' },
  { call: 'V', field: 'reduction' },
  { call: 'b', field: 'bonus' },
  { call: '*', field: 'invalidation' },
];

export function isPart(token: Token): token is ElementPart {
  return typeof token !== 'string';
}

function formatToken(token: Token): string {
  if (!isPart(token)) return token;
  const { family, level, edge, rotation, reduction, bonus, invalidation } = token;
  return family.baseCode + level + edge + rotation + reduction + bonus + invalidation;
}

export function formatTokens(tokens: Token[]): string {
  return tokens.map(formatToken).join('+');
}
