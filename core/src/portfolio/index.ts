export * from './money';
export * from './returns';
export * from './schemas';
