import type { ElementFamily } from '../elements/elementFamily';
import { getElementIndex } from '../elements/elementIndex';
import { DISCIPLINES } from '../schemas/fields';
import { getAliases, toAliasForm } from './aliases';
import { MAX_INPUT_LENGTH, type ParseOptions, readElement } from './parseElementCode';
import { formatTokens } from './tokens';

function matchesName(name: string, query: string): boolean {
  const nameWords = name.toLowerCase().split(' ');
  const queryWords = query.toLowerCase().trim().split(/\s+/);
  return queryWords.every((queryWord) => nameWords.some((nameWord) => nameWord.startsWith(queryWord)));
}

/** Returns the families that `query` may be the start of: by code first, then by name, then by any alias. */
function findFamilies(query: string, { season, discipline }: ParseOptions): ElementFamily[] {
  const indexes = (discipline ? [discipline] : DISCIPLINES).map((name) =>
    getElementIndex({ season, discipline: name }),
  );
  const families = indexes.flatMap((index) => index.families);
  const prefix = toAliasForm(query);

  const byCode = families.filter((family) => family.baseCode.toLowerCase().startsWith(prefix));
  const byName = families.filter((family) => matchesName(family.name, query));
  const byAlias = indexes.flatMap((index) =>
    [...getAliases(index)].flatMap(([alias, meanings]) => (alias.startsWith(prefix) ? meanings.flat() : [])),
  );
  return [...new Set([...byCode, ...byName, ...byAlias])].filter(
    (family) => !family.unlistedReason && family.partner !== 'M',
  );
}

/** Lists a family's codes from the highest level down. Both partners get the same level. */
function listCodes({ baseCode, levels, partner }: ElementFamily): string[] {
  const sharedCode = partner ? baseCode.slice(0, -1) : baseCode;
  return levels.length === 0 ? [baseCode] : levels.map((level) => sharedCode + level).reverse();
}

/** Returns up to `maxCount` valid codes for partly typed `text`. Its exact readings come first. */
export function suggestElements(text: string, options: ParseOptions, maxCount: number): string[] {
  if (text.length > MAX_INPUT_LENGTH || toAliasForm(text) === '') return [];

  const codes = new Set(readElement(text, options).map(formatTokens));
  const completedText = text.slice(0, text.lastIndexOf('+') + 1);
  for (const completion of findFamilies(text.slice(completedText.length), options).flatMap(listCodes)) {
    if (codes.size >= maxCount) break;
    for (const reading of readElement(completedText + completion, options)) codes.add(formatTokens(reading));
  }
  return [...codes].slice(0, maxCount);
}
