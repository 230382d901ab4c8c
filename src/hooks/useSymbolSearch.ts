import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SymbolSearchResponseSchema, type SymbolMatch } from '@tickpane/core';

import { requestApi } from '@/lib/api/client';

import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 350;
const CASHTAG_SIGN_PATTERN = /^\$(?=\w)/;

/** Searches as `text` changes, keeping the earlier results visible in the meantime. */
export function useSymbolSearch(text: string): UseQueryResult<SymbolMatch[]> {
  const query = useDebouncedValue(text.trim().replace(CASHTAG_SIGN_PATTERN, ''), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['symbols', query],
    queryFn: () => searchSymbols(query),
    enabled: query.length > 0,
    placeholderData: keepPreviousData,
  });
}

async function searchSymbols(query: string): Promise<SymbolMatch[]> {
  const config = { url: '/symbols', params: { q: query } };
  return (await requestApi(SymbolSearchResponseSchema, config)).results;
}
