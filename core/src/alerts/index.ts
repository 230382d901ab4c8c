export * from './limits';
export * from './rules';
export * from './schemas';
export * from './threshold';
export * from './wording';
