export * from './account';
export * from './drills';
export * from './links';
export * from './push';
export * from './scores';
