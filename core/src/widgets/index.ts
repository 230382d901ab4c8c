export * from './catalog';
export * from './chartPaths';
export * from './fonts';
export * from './setup';
export * from './tree';
