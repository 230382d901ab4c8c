export * from './oauth';
export * from './products';
export * from './schemas';
