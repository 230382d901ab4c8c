import { isValidSymbol, normalizeSymbol } from '@tickpane/core';
import { Stack, useLocalSearchParams } from 'expo-router';

import { StockScreen } from '@/components/stock/StockScreen';
import { UnknownSymbolScreen } from '@/components/stock/UnknownSymbolScreen';

// Since iOS 26 a swipe anywhere goes back by default, which competes with the chart's crosshair.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function StockRoute() {
  const symbol = normalizeSymbol(useLocalSearchParams<{ symbol: string }>().symbol);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isValidSymbol(symbol) ? (
        <StockScreen key={symbol} symbol={symbol} />
      ) : (
        <UnknownSymbolScreen text={symbol} />
      )}
    </>
  );
}
