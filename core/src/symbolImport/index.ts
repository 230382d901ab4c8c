export * from './importLimits';
export { SKIP_REASONS } from './readSymbolCell';
export * from './readSymbolList';
