export * from './access';
export * from './requests';
export * from './skaterSummary';
export * from './transitions';
