export type MarketData = object;
