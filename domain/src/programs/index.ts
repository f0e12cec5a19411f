export * from './programDraft';
