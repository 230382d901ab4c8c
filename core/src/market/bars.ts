import type { ChartRange } from './schemas';

export function getBarsKey(symbol: string, range: ChartRange): string {
  return `${symbol}:${range}`;
}
