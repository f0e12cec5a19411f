export * from './access';
export * from './buildLink';
export * from './requests';
export * from './skaterSummary';
export * from './transitions';
