export * from './pushMessage';
