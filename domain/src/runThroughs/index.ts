export * from './runThroughDraft';
