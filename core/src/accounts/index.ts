export * from './endpoints';
export * from './products';
export * from './schemas';
