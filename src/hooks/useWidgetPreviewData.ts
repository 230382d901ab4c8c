import { useQuery } from '@tanstack/react-query';
import { getWidgetNeeds, type WidgetData, type WidgetOptions } from '@tickpane/core';
import { useSyncExternalStore } from 'react';

import { fetchMarketNeeds } from '@/lib/refresh/marketNeeds';
import { getWidgetData, subscribeToWidgetData } from '@/widgets/widgetData';

const skipSubscription = () => () => {};

/**
 * The data for previews of `optionsList`, fetched here because a refresh covers only saved setups.
 * While `isVisible` is false, nothing is fetched and new data causes no render.
 */
export function useWidgetPreviewData(
  optionsList: readonly WidgetOptions[],
  isVisible = true,
): WidgetData {
  const subscribe = isVisible ? subscribeToWidgetData : skipSubscription;
  const data = useSyncExternalStore(subscribe, getWidgetData);
  const needs = getWidgetNeeds(optionsList, data);
  useQuery({
    queryKey: ['widgetPreview', needs],
    queryFn: () => fetchMarketNeeds(needs).then(() => null),
    enabled: isVisible,
  });
  return data;
}
