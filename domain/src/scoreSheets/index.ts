export * from './createScoreDraft';
export * from './editScoreDraft';
export * from './evaluateScoreDraft';
export * from './scoreDraft';
export * from './scoreRequest';
export * from './validateScoreRequest';
