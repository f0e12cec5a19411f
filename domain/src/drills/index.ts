export * from './drillProgress';
export * from './suggestDrillCodes';
