import {
  buildWidgetTree,
  createDefaultWidgetOptions,
  WIDGET_CATALOG,
  WIDGET_TYPES,
  type WidgetSetup,
  type WidgetType,
} from '@tickpane/core';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { WidgetPublication } from '@/services/widgetHost/widgetHost';
import { detachWidget } from '@/stores/widgetSetups';

import { renderAndroidWidget } from './renderer';

// Drawing encodes two PNG files, so a widget whose tree is unchanged is skipped.
const drawnTreeJsonByWidgetId = new Map<number, string>();

export async function drawPlacedWidgets(publication: WidgetPublication): Promise<void> {
  const widgetsByType = await Promise.all(
    WIDGET_TYPES.map((type) => getWidgetInfo(WIDGET_CATALOG[type].nativeName)),
  );
  const widgets = widgetsByType.flat();
  detachRemovedWidgets(publication.setups, widgets);
  for (const widget of widgets) {
    await drawWidget(widget, publication).catch((error: unknown) =>
      console.warn(`Could not draw widget ${widget.widgetId}`, error),
    );
  }
}

/** Makes the next publication draw the widget even if its tree is unchanged. */
export function invalidateWidget(widgetId: number): void {
  drawnTreeJsonByWidgetId.delete(widgetId);
}

/** The type that was picked in the launcher. The widget's setup may have changed it since. */
export function getProviderType({ widgetName }: WidgetInfo): WidgetType {
  const type = WIDGET_TYPES.find(
    (candidate) => WIDGET_CATALOG[candidate].nativeName === widgetName,
  );
  if (!type) throw new Error(`No widget type has the native name "${widgetName}"`);
  return type;
}

/** A force-stopped app is not told when one of its widgets is removed. */
function detachRemovedWidgets(
  setups: readonly WidgetSetup[],
  widgets: readonly WidgetInfo[],
): void {
  const placedIds = new Set(widgets.map((widget) => widget.widgetId));
  for (const { widgetId } of setups) {
    if (widgetId !== null && !placedIds.has(widgetId)) detachWidget(widgetId);
  }
}

async function drawWidget(widget: WidgetInfo, publication: WidgetPublication): Promise<void> {
  const { widgetId, widgetName, width, height } = widget;
  const options =
    publication.setups.find((setup) => setup.widgetId === widgetId) ??
    createDefaultWidgetOptions(getProviderType(widget), publication.settings.defaultStyle);
  const tree = buildWidgetTree(options, publication.data, { width, height }, publication.time);
  const treeJson = JSON.stringify(tree);
  if (drawnTreeJsonByWidgetId.get(widgetId) === treeJson) return;

  // requestWidgetUpdate would resolve before drawing, and a background run could end too early.
  await requestWidgetUpdateById({
    widgetName,
    widgetId,
    renderWidget: () => renderAndroidWidget(tree),
  });
  drawnTreeJsonByWidgetId.set(widgetId, treeJson);
}
