import { getElementKey } from '../notation/describeElement';
import type { Drill } from '../schemas/drill';
import type { Program } from '../schemas/program';
import type { ElementStatistics } from '../statistics/elementStatistics';

const MAX_RANKED_CODE_COUNT = 4;

export interface DrillSuggestions {
  failing: string[];
  recent: string[];
  planned: string[];
}

/** Returns codes to drill. `planned` omits those that another group already has. */
export function suggestDrillCodes(
  drills: Drill[],
  programs: Program[],
  mostFailed: ElementStatistics[],
): DrillSuggestions {
  const programCodes = [
    ...new Set(programs.flatMap((program) => program.elements.map((element) => element.code))),
  ];
  const drillCodes = [...new Set(drills.map((drill) => drill.code))];

  const failing = mostFailed
    .slice(0, MAX_RANKED_CODE_COUNT)
    .map(({ key }) => programCodes.find((code) => getElementKey(code) === key) ?? key);
  const recent = drillCodes.slice(0, MAX_RANKED_CODE_COUNT);
  const planned = programCodes.filter((code) => !failing.includes(code) && !recent.includes(code));
  return { failing, recent, planned };
}
