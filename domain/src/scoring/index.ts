export type { TableScope } from '../elements/elementIndex';
export * from './categories';
export * from './computeScore';
export * from './elementQueries';
