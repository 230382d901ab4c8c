import {
  WIDGET_SIZES,
  WIDGET_TYPES,
  type WidgetSetup,
  type WidgetSize,
  type WidgetType,
} from '@tickpane/core';
import * as v from 'valibot';
import { create } from 'zustand';

import { createPersistedStore } from '@/lib/storage/persistedStore';
import type { WidgetPublication } from '@/services/widgetHost/widgetHost';
import {
  attachWidget,
  deleteSetupOfWidget,
  updateWidgetSetup,
  type WidgetDraft,
} from '@/stores/widgetSetups';

const FIRST_WIDGET_ID = 1;

const STARTER_WIDGETS: readonly (Pick<WidgetDraft, 'type'> & Partial<WidgetDraft>)[] = [
  { type: 'indexDashboard', style: 'ios' },
  { type: 'singleStock', style: 'terminal', sourceRef: 'AAPL' },
  { type: 'marketStatus', style: 'nothing' },
  { type: 'digest', style: 'paper' },
];

const PlacedWidgetSchema = v.object({
  widgetId: v.number(),
  /** The type that was chosen in the picker. The widget's setup may name another. */
  type: v.picklist(WIDGET_TYPES),
  size: v.picklist(WIDGET_SIZES),
});
export type PlacedWidget = v.InferOutput<typeof PlacedWidgetSchema>;

/** What a launcher would remember. Its actions notify the app as Android's widget events do. */
export const useHomeScreenStore = createPersistedStore({
  key: 'tickpane.dev.homeScreen',
  version: 1,
  schema: v.object({ widgets: v.array(PlacedWidgetSchema), nextWidgetId: v.number() }),
  initialState: { widgets: [], nextWidgetId: FIRST_WIDGET_ID },
});

/** The app's latest publication: the only data from which the home screen draws. */
export const usePublicationStore = create<{ readonly publication: WidgetPublication | null }>(
  () => ({ publication: null }),
);

export function placeWidget(type: WidgetType): WidgetSetup {
  const { widgets, nextWidgetId: widgetId } = useHomeScreenStore.getState();
  const setup = attachWidget(widgetId, type);
  useHomeScreenStore.setState({
    widgets: [{ widgetId, type, size: setup.size }, ...widgets],
    nextWidgetId: widgetId + 1,
  });
  return setup;
}

/** Fills a home screen on which no widget has ever been placed. */
export function placeStarterWidgets(): void {
  if (useHomeScreenStore.getState().nextWidgetId !== FIRST_WIDGET_ID) return;
  // Each new widget goes to the top.
  for (const options of [...STARTER_WIDGETS].reverse()) {
    const setup = placeWidget(options.type);
    updateWidgetSetup(setup, { ...setup, ...options });
  }
}

export function resizeWidget(setup: WidgetSetup, size: WidgetSize): void {
  useHomeScreenStore.setState(({ widgets }) => ({
    widgets: widgets.map((widget) =>
      widget.widgetId === setup.widgetId ? { ...widget, size } : widget,
    ),
  }));
  updateWidgetSetup(setup, { ...setup, size });
}

export function removeWidget(widgetId: number): void {
  useHomeScreenStore.setState(({ widgets }) => ({
    widgets: widgets.filter((widget) => widget.widgetId !== widgetId),
  }));
  deleteSetupOfWidget(widgetId);
}
