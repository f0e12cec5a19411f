import type { Discipline } from '../schemas/fields';
import { type ElementDef, LEVELS } from './elementDef';

/** The table rows that share a base code, such as every level and call of CCoSp. */
export interface ElementFamily extends Pick<ElementDef, 'baseCode' | 'name' | 'kind' | 'partner'> {
  levels: string[];
  /** Each combination of calls that the table lists, such as `e<`; includes the empty string. */
  callSuffixes: Set<string>;
  /** Set for a code that protocols print but that has no table row: why it has no value. */
  unlistedReason?: string;
}

export const NATIONAL_CODE_REASON = 'Not in the ISU table';
export const UNPUBLISHED_VALUE_REASON = 'No published value was found';

export function groupIntoFamilies(definitions: ElementDef[]): ElementFamily[] {
  const families = new Map<string, ElementFamily>();
  for (const { code, baseCode, name, kind, partner, level } of definitions) {
    const family: ElementFamily = families.get(baseCode) ?? {
      baseCode,
      name,
      kind,
      partner,
      levels: [],
      callSuffixes: new Set(),
    };
    const levelText = LEVELS[level ?? -1] ?? '';
    if (levelText && !family.levels.includes(levelText)) family.levels.push(levelText);
    family.callSuffixes.add(code.slice(baseCode.length + levelText.length));
    families.set(baseCode, family);
  }
  return [...families.values()];
}

function createUnlistedFamilies(
  unlistedReason: string,
  kind: ElementDef['kind'],
  namesByCode: Record<string, string>,
  partner?: ElementDef['partner'],
): ElementFamily[] {
  const levels = unlistedReason === NATIONAL_CODE_REASON ? [...LEVELS] : [];
  return Object.entries(namesByCode).map(([baseCode, name]) => ({
    baseCode,
    name,
    kind,
    partner,
    levels,
    callSuffixes: new Set(['']),
    unlistedReason,
  }));
}

const NO_ROTATION = 'No rotation was awarded';
const NO_POSITION = 'No position was awarded';

const JUMP_NAMES = { T: 'Toe Loop', S: 'Salchow', Lo: 'Loop', F: 'Flip', Lz: 'Lutz', A: 'Axel' };
const THROW_NAMES = Object.fromEntries(
  Object.entries(JUMP_NAMES).map(([code, name]) => [`${code}Th`, `Throw ${name}`]),
);

const UNLISTED_SINGLES = [
  ...createUnlistedFamilies(NO_ROTATION, 'jump', JUMP_NAMES),
  ...createUnlistedFamilies(NO_POSITION, 'spin', { Sp: 'Spin', FSp: 'Flying Spin' }),
  ...createUnlistedFamilies(NATIONAL_CODE_REASON, 'step', { pChSq: 'Choreographic Sequence' }),
];

/** Codes that only a protocol prints: attempts that the panel could not identify, and U.S. domestic codes. */
export const UNLISTED_FAMILIES: Record<Discipline, ElementFamily[]> = {
  singles: UNLISTED_SINGLES,
  pairs: [
    ...UNLISTED_SINGLES,
    ...createUnlistedFamilies(NO_ROTATION, 'throw', { ...THROW_NAMES, Th: 'Throw' }),
    ...createUnlistedFamilies(NO_ROTATION, 'lift', { Tw: 'Twist Lift' }),
    ...createUnlistedFamilies(NO_POSITION, 'lift', { Li: 'Lift' }),
    ...createUnlistedFamilies(NO_POSITION, 'other', { Ds: 'Death Spiral' }),
  ],
  dance: [
    ...createUnlistedFamilies(NO_POSITION, 'lift', { Li: 'Lift' }),
    ...createUnlistedFamilies(NO_POSITION, 'spin', { Sp: 'Spin' }),
    ...createUnlistedFamilies(NATIONAL_CODE_REASON, 'step', { pChSt: 'Choreographic step sequence' }),
    ...createUnlistedFamilies(NATIONAL_CODE_REASON, 'twizzle', { pSTwW: 'Twizzles' }, 'W'),
    ...createUnlistedFamilies(NATIONAL_CODE_REASON, 'twizzle', { pSTwM: 'Twizzles' }, 'M'),
  ],
};
