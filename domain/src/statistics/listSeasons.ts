import { getSeasonOfDate, getSeasonRange } from '../common/seasons';

interface Dated {
  date: string;
}

/** Returns the seasons that have at least one record, newest first. */
export function listSeasons(...recordLists: Dated[][]): string[] {
  const dates = new Set<string>();
  for (const records of recordLists) for (const { date } of records) dates.add(date);
  return [...new Set([...dates].map(getSeasonOfDate))].sort().reverse();
}

export function filterBySeason<Item extends Dated>(records: Item[], season: string): Item[] {
  const { firstDate, lastDate } = getSeasonRange(season);
  return records.filter(({ date }) => date >= firstDate && date <= lastDate);
}
