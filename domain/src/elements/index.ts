export { GRADES } from './elementDef';
export { getTableSeason } from './elementTables';
