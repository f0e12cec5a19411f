import type { Program } from '@edgemark/domain';

export interface ProgramPlan extends Pick<Program, 'name' | 'discipline' | 'segment'> {
  category: string;
  /** Codes separated by spaces. A trailing `:x` marks the second half. */
  codes: string;
  /** The component mark at the start of the season. */
  componentMark: number;
}

export const PROGRAM_PLANS = {
  seniorShort: {
    name: 'Clair de Lune',
    discipline: 'singles',
    segment: 'short',
    category: 'senior_women',
    componentMark: 5.75,
    codes: '3Lz+3T 2A FCSp4 3F:x CCoSp4 StSq3 LSp4',
  },
  seniorFree: {
    name: 'Firebird',
    discipline: 'singles',
    segment: 'free',
    category: 'senior_women',
    componentMark: 5.5,
    codes: '3Lz+3T 3F 2A FCSp4 3Lo:x StSq3 3S+2T:x 2A:x ChSq1 CCoSp4 ChSp1',
  },
  juniorShort: {
    name: 'Take Five',
    discipline: 'singles',
    segment: 'short',
    category: 'junior_men',
    componentMark: 4.5,
    codes: '2A 3S+2T FCSp3 3Lz:x CSSp3 StSq2 CCoSp3',
  },
  noviceShort: {
    name: 'Swan Lake',
    discipline: 'singles',
    segment: 'short',
    category: 'advanced_novice_girls',
    componentMark: 3.5,
    codes: '1A 2Lz+2T 2F LSp2 StSq1 CCoSp2',
  },
  pairsShort: {
    name: 'Libertango',
    discipline: 'pairs',
    segment: 'short',
    category: 'junior_pairs',
    componentMark: 5,
    codes: '3Tw2 2A 3LoTh 3Li4 PCoSp4 FiDs3 StSq3',
  },
  rhythmDance: {
    name: 'Masquerade Waltz',
    discipline: 'dance',
    segment: 'rhythm',
    category: 'senior_dance',
    componentMark: 6,
    codes: '1GW3 SqTwW4+SqTwM4 CiStW2+CiStM2 RoLi4 CDE3',
  },
  freeDance: {
    name: 'Northern Lights',
    discipline: 'dance',
    segment: 'free',
    category: 'senior_dance',
    componentMark: 6,
    codes: 'SyTwW4+SyTwM3 StaLi4+RoLi4 DSp3 DiStW2+DiStM2 OFTW2+OFTM2 CuLi4 ChSt1 ChSl1',
  },
} satisfies Record<string, ProgramPlan>;

/** The probability of a clean attempt at the start and at the end of the generated period. */
const CLEAN_RATES: Record<string, [number, number]> = {
  '3Lz+3T': [0.55, 0.25],
  '2A': [0.35, 0.97],
  '3F': [0.5, 0.68],
  '3Lo': [0.55, 0.8],
  '3Lz': [0.3, 0.6],
  '3LoTh': [0.4, 0.7],
};

/** `progress` is the share of the period that has elapsed, from 0 to 1. */
export function getCleanProbability(code: string, progress: number): number {
  const [startRate, endRate] = CLEAN_RATES[code] ?? [0.82, 0.92];
  return startRate + (endRate - startRate) * progress;
}
