import type { Discipline } from '../schemas/fields';
import { type ElementPart, isPart, type Token, type Usage } from './tokens';

/** A protocol also prints the jumps that exceed the limit of three. */
const MAX_JUMP_COUNTS: Record<Usage, number> = { plan: 3, score: 5 };

export function isEuler(part: ElementPart): boolean {
  return part.family.baseCode === 'Eu';
}

/** Without a level before it, the bonus call `b` would read as the basic level. */
function hasAmbiguousBonus({ family, level, bonus }: ElementPart): boolean {
  return bonus !== '' && level === '' && family.levels.length > 0;
}

export function hasListedCalls(part: ElementPart): boolean {
  return (
    !hasAmbiguousBonus(part) &&
    part.family.callSuffixes.has(part.edge + part.rotation + part.reduction + part.bonus)
  );
}

/** Protocols print some calls that have no table row because they leave the value unchanged. */
function hasPrintableCalls(part: ElementPart, discipline: Discipline): boolean {
  if (hasAmbiguousBonus(part)) return false;
  if (hasListedCalls({ ...part, bonus: '' })) return true;
  if (part.reduction) return false;
  if (discipline === 'dance') return part.rotation !== 'q';

  const { baseCode, kind, unlistedReason } = part.family;
  const isUnvaluedJump =
    isEuler(part) || (unlistedReason !== undefined && (kind === 'jump' || kind === 'throw'));
  return isUnvaluedJump && (!part.edge || baseCode === 'F' || baseCode === 'Lz');
}

function isValidPart(part: ElementPart, discipline: Discipline, usage: Usage): boolean {
  if (part.level && !part.family.levels.includes(part.level)) return false;
  if (usage === 'score') return hasPrintableCalls(part, discipline);
  return hasListedCalls(part) && !part.invalidation && !part.family.unlistedReason;
}

function isValidCombination(parts: ElementPart[], discipline: Discipline, usage: Usage): boolean {
  const [first, second] = parts.map((part) => part.family);
  if (!first || !second) return true;

  if (parts.every((part) => part.family.kind === 'jump')) {
    const eulerCount = parts.filter(isEuler).length;
    return parts.length - eulerCount <= MAX_JUMP_COUNTS[usage] && (usage === 'score' || eulerCount <= 1);
  }

  if (discipline !== 'dance' || parts.length > 2) return false;
  if (first.partner) return first.partner === 'W' && second.baseCode === `${first.baseCode.slice(0, -1)}M`;
  return [first, second].every(({ kind, baseCode }) => kind === 'lift' && !baseCode.startsWith('Ch'));
}

function isValidMarker(marker: string, { family }: ElementPart, usage: Usage): boolean {
  if (usage === 'plan') return family.kind === 'jump' && (marker === 'SEQ' || marker === 'REP');
  if (marker === 'SEQ') return family.kind === 'jump';
  if (marker === 'COMBO') return family.kind === 'jump' || family.kind === 'lift';
  if (marker === 'REP') return ['jump', 'throw', 'lift'].includes(family.kind);
  if (marker.startsWith('kp')) return family.kind === 'step' || family.kind === 'other';
  return true;
}

/** Returns true if `tokens` form one element of `discipline`. */
export function isValidElement(tokens: Token[], discipline: Discipline, usage: Usage): boolean {
  const [firstToken] = tokens;
  if (firstToken === undefined || !isPart(firstToken)) return false;

  const parts = tokens.filter(isPart);
  const markers = tokens.filter((token) => typeof token === 'string');
  return (
    parts.every((part) => isValidPart(part, discipline, usage)) &&
    isValidCombination(parts, discipline, usage) &&
    new Set(markers).size === markers.length &&
    markers.every((marker) => isValidMarker(marker, firstToken, usage))
  );
}
