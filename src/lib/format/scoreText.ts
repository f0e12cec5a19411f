import {
  findCategory,
  type Score,
  type ScoreElement,
  type SheetComponent,
  type SheetElement,
} from '@edgemark/domain';

import { DEDUCTION_LABELS, SCORE_KIND_LABELS } from '../../constants/labels';
import { formatDate } from './dates';
import { formatPoints, formatSigned } from './numbers';
import { formatCoachName, formatSegment, getScoreTitle, joinDetails } from './skating';

export function getCategoryName(categoryId: string): string {
  return findCategory(categoryId)?.name ?? 'Custom';
}

/** Returns the grade, or the points if the element was copied from a protocol. */
export function formatGoe({ goe = 0, printedGoeValue }: SheetElement): string {
  return printedGoeValue === undefined ? formatSigned(goe) : formatSigned(printedGoeValue, 2);
}

export function formatFactors({ mark, factor }: SheetComponent, generalFactor: number): string {
  return (generalFactor === 1 ? [mark, factor] : [mark, factor, generalFactor]).map(formatPoints).join(' × ');
}

/** A protocol marks the second half with an x. */
export function formatProtocolCode({ code, isSecondHalf }: SheetElement): string {
  return isSecondHalf ? `${code} x` : code;
}

function formatElementLine(element: ScoreElement, index: number): string {
  const { baseValue, value, bonus, noValueReason, isProvisional } = element;
  const prefix = `${index + 1}. ${formatProtocolCode(element)}`;
  if (baseValue === null || value === null) return `${prefix}: no value (${noValueReason})`;

  const details = joinDetails([
    `base ${formatPoints(baseValue)}`,
    `GOE ${formatGoe(element)}`,
    bonus ? `bonus ${formatPoints(bonus)}` : undefined,
    isProvisional && 'provisional',
  ]);
  return `${prefix}: ${formatPoints(value)} (${details})`;
}

/** The score as plain text, for the share sheet. */
export function formatScoreText(score: Score): string {
  const sections = [
    [
      `${getScoreTitle(score)}: ${formatPoints(score.total)}`,
      joinDetails([SCORE_KIND_LABELS[score.kind], formatDate(score.date), formatSegment(score)]),
    ],
    [`Elements: ${formatPoints(score.tes)}`, ...score.elements.map(formatElementLine)],
    [
      `Components: ${formatPoints(score.pcs)}`,
      ...score.components.map(
        (component) =>
          `${component.name}: ${formatFactors(component, score.generalFactor)} = ${formatPoints(component.value)}`,
      ),
    ],
    score.deductions.map(
      ({ reason, points }) => `${DEDUCTION_LABELS[reason]} deduction: ${formatPoints(-points)}`,
    ),
    score.note ? [`${formatCoachName(score.coachName)}: ${score.note}`] : [],
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
