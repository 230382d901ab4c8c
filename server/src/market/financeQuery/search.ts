import { isValidSymbol, type SymbolMatch } from '@tickpane/core';
import * as v from 'valibot';

import type { RequestGateway } from './client';
import { getExchangeName } from './exchanges';
import { defineOptional, defineRows, TextField } from './fields';

const MAX_RESULT_COUNT = 20;

const LookupReplySchema = v.object({
  quotes: defineRows(
    v.object({
      symbol: v.pipe(v.string(), v.check(isValidSymbol)),
      shortName: defineOptional(TextField),
      exchange: defineOptional(TextField),
      exchDisp: defineOptional(TextField),
    }),
  ),
});

export async function searchSymbols(
  requestGateway: RequestGateway,
  query: string,
): Promise<SymbolMatch[]> {
  const count = String(MAX_RESULT_COUNT);
  const reply = await requestGateway(LookupReplySchema, ['lookup'], { q: query, count });
  const rowsBySymbol = new Map(reply?.quotes.map((row) => [row.symbol, row]));
  return [...rowsBySymbol.values()]
    .sort((a, b) => Number(b.symbol === query) - Number(a.symbol === query))
    .map((row) => ({
      symbol: row.symbol,
      name: row.shortName ?? row.symbol,
      exchange: getExchangeName(row.exchange, row.exchDisp),
    }));
}
