export { computeAllocation, getBoxLabels } from './allocation';
export * from './balanceChanges';
export * from './boxSnapshots';
export * from './flows';
export { createRateCursor, type AccountSnapshot, type DatedRate, type Snapshot } from './history';
export {
  convertAmount,
  roundMoney,
  sumKnownAmounts,
  toMajorUnit,
  type ExchangeRates,
} from './money';
export { valueReportedHoldings } from './positions';
export { repricePosition } from './repricing';
export * from './returns';
export * from './schemas';
export * from './sorting';
export type * from './types';
export * from './valuation';
