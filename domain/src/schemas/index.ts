export * from './coachLink';
export * from './drill';
export * from './fields';
export * from './logDocument';
export * from './profile';
export * from './program';
export * from './runThrough';
export * from './score';
