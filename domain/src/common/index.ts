export * from './dates';
export * from './decimals';
export * from './hundredths';
export * from './names';
export * from './seasons';
