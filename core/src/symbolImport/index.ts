export * from './importLimits';
export { SKIP_REASONS, type SkipReason } from './readSymbolCell';
export * from './readSymbolList';
