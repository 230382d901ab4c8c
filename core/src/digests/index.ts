export * from './schemas';
export * from './text';
