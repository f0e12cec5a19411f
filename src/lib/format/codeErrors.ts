import {
  findDiscipline,
  MAX_LIST_LENGTH,
  parseElementCode,
  type ParseOptions,
  splitElementList,
} from '@edgemark/domain';

import { DISCIPLINE_LABELS } from '../../constants/labels';

/** Explains why `text`, or the first item of a list, is not one element. Returns undefined if it is. */
export function getCodeError(text: string, options: ParseOptions): string | undefined {
  if (text.length > MAX_LIST_LENGTH) return 'That is too much text. Paste only the elements.';

  const [item = ''] = splitElementList(text);
  const result = parseElementCode(item, options);
  if (result.status === 'valid') return undefined;
  if (result.status === 'ambiguous') return `Do you mean ${result.candidates.join(' or ')}?`;

  const otherDiscipline = findDiscipline(item, options);
  if (!otherDiscipline || !options.discipline) return 'Not a recognised element';
  return `That element is for ${DISCIPLINE_LABELS[otherDiscipline].toLowerCase()}, not ${DISCIPLINE_LABELS[options.discipline].toLowerCase()}`;
}
