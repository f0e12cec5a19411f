export * from './buildProfile';
export * from './requests';
