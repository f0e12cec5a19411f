const FIRST_MONTH_OF_SEASON = 7;

function formatSeason(startYear: number): string {
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}

/** Returns the season, such as `2026-27`, of a `yyyy-MM-dd` date. A season runs from 1 July to 30 June. */
export function getSeasonOfDate(date: string): string {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  return formatSeason(month >= FIRST_MONTH_OF_SEASON ? year : year - 1);
}

export function addSeasons(season: string, seasonCount: number): string {
  return formatSeason(Number(season.slice(0, 4)) + seasonCount);
}

/** Returns the first and the last date of `season`, both inclusive. */
export function getSeasonRange(season: string): { firstDate: string; lastDate: string } {
  const startYear = Number(season.slice(0, 4));
  return { firstDate: `${startYear}-07-01`, lastDate: `${startYear + 1}-06-30` };
}
