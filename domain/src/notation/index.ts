export * from './describeElement';
export * from './elementOptions';
export {
  findDiscipline,
  MAX_INPUT_LENGTH,
  parseElementCode,
  type ParseOptions,
  type ParseResult,
} from './parseElementCode';
export * from './parseElementList';
export * from './suggestElements';
