export * from './limits';
export * from './notifications';
export * from './rules';
export * from './schemas';
export * from './threshold';
export * from './wording';
