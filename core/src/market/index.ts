export * from './schemas';
export * from './sparkline';
export * from './staleness';
export * from './status';
