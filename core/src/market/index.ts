export * from './bars';
export * from './indexSets';
export * from './schemas';
export * from './sparkline';
export * from './splits';
export * from './staleness';
export * from './status';
