import { useQuery } from '@tanstack/react-query';
import {
  getWidgetNeeds,
  type TimeContext,
  type WidgetData,
  type WidgetOptions,
} from '@tickpane/core';
import { useDeferredValue, useSyncExternalStore } from 'react';

import { fetchMarketNeeds } from '@/lib/refresh/marketNeeds';
import { useCurrentTimeStore } from '@/stores/currentTime';
import { getWidgetData, subscribeToWidgetData } from '@/widgets/widgetData';

export interface WidgetPreviewData extends WidgetData {
  readonly time: TimeContext;
}

type Subscribe = (listener: () => void) => () => void;

const { subscribe: subscribeToTime, getState: getTime } = useCurrentTimeStore;
const skipSubscription: Subscribe = () => () => {};

/**
 * The data for previews of `optionsList`, fetched here because a refresh covers only saved setups.
 * While `isVisible` is false, nothing is fetched and no change causes a render.
 */
export function useWidgetPreviewData(
  optionsList: readonly WidgetOptions[],
  isVisible = true,
): WidgetPreviewData {
  const data = useDeferredSnapshot(subscribeToWidgetData, getWidgetData, isVisible);
  const time = useDeferredSnapshot(subscribeToTime, getTime, isVisible);
  const needs = getWidgetNeeds(optionsList, data);
  useQuery({
    queryKey: ['widgetPreview', needs],
    queryFn: () => fetchMarketNeeds(needs).then(() => null),
    enabled: isVisible,
  });
  return { ...data, time };
}

/** Deferred, so that redrawing a screen of previews does not delay input. */
function useDeferredSnapshot<Snapshot>(
  subscribe: Subscribe,
  getSnapshot: () => Snapshot,
  isSubscribed: boolean,
): Snapshot {
  return useDeferredValue(
    useSyncExternalStore(isSubscribed ? subscribe : skipSubscription, getSnapshot),
  );
}
