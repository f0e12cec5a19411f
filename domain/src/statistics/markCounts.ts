import type { ElementMark, MarkResult } from '../schemas/runThrough';

export type MarkCounts = Record<MarkResult, number>;

export function createMarkCounts(): MarkCounts {
  return { clean: 0, error: 0, fall: 0, not_attempted: 0 };
}

export function countMarks(marks: ElementMark[]): MarkCounts {
  const counts = createMarkCounts();
  for (const { result } of marks) counts[result] += 1;
  return counts;
}

export function sumMarkCounts(countsList: MarkCounts[]): MarkCounts {
  const sum = createMarkCounts();
  for (const counts of countsList) {
    sum.clean += counts.clean;
    sum.error += counts.error;
    sum.fall += counts.fall;
    sum.not_attempted += counts.not_attempted;
  }
  return sum;
}

export function countAttempts({ clean, error, fall }: MarkCounts): number {
  return clean + error + fall;
}

/** Returns clean / attempts, or null without attempts, which is not the same as 0. */
export function getCleanRate(counts: MarkCounts): number | null {
  const attemptCount = countAttempts(counts);
  return attemptCount === 0 ? null : counts.clean / attemptCount;
}
