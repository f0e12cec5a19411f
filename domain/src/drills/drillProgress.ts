import { compareNewestFirst, type DatedRecord, getToday } from '../common/dates';
import { type Drill, MAX_TRY_COUNT } from '../schemas/drill';
import type { Profile } from '../schemas/profile';

export function createDrill(
  plan: Pick<Drill, 'id' | 'skaterId' | 'code' | 'plannedTries'>,
  runBy: Profile,
): Drill {
  const now = Date.now();
  return {
    ...plan,
    runById: runBy.id,
    runByName: runBy.displayName,
    tries: [],
    status: 'in_progress',
    date: getToday(),
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns undefined unless `text` is a whole number from 1 to `MAX_TRY_COUNT`. */
export function parseTryCount(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  const tryCount = /^\d+$/.test(digits) ? Number(digits) : 0;
  return tryCount >= 1 && tryCount <= MAX_TRY_COUNT ? tryCount : undefined;
}

/** A try beyond `plannedTries` is ignored. */
export function recordTry(drill: Drill, isLanded: boolean): Drill {
  if (drill.tries.length >= drill.plannedTries) return drill;
  const tries = [...drill.tries, isLanded];
  return { ...drill, tries, status: tries.length === drill.plannedTries ? 'finished' : 'in_progress' };
}

export function undoTry(drill: Drill): Drill {
  return { ...drill, tries: drill.tries.slice(0, -1), status: 'in_progress' };
}

export function hasConsistentStatus({ status, tries, plannedTries }: Drill): boolean {
  return status === 'finished' ? tries.length === plannedTries : tries.length < plannedTries;
}

export function countLanded(tries: boolean[]): number {
  return tries.filter(Boolean).length;
}

/** Returns landed / recorded, or null before the first try. */
export function getSuccessRate(tries: boolean[]): number | null {
  return tries.length === 0 ? null : countLanded(tries) / tries.length;
}

/** Returns the latest finished drill on the same code before `drill`. `drills` must be newest first. */
export function findPreviousDrill(drill: DatedRecord & { code: string }, drills: Drill[]): Drill | undefined {
  return drills.find(
    (other) =>
      other.code === drill.code && other.status === 'finished' && compareNewestFirst(drill, other) < 0,
  );
}
