export * from './compareScores';
export * from './elementDetails';
export * from './elementStatistics';
export * from './listSeasons';
export * from './markCounts';
export * from './pointsBreakdown';
export * from './scoreSeries';
