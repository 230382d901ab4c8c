import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { refreshAll } from '@/lib/refresh/refreshAll';
import { flushStores, waitForHydration } from '@/lib/storage/persistedStore';
import { attachWidget, deleteSetupOfWidget } from '@/stores/widgetSetups';

import { publishWidgets } from '../publishing';
import { getProviderType, invalidateWidget } from './placedWidgets';
import { REFRESH_CLICK_ACTION } from './renderer';

/** Handles a launcher event. Android may start the app with no screen for it, and allows 30 s. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetInfo, widgetAction, clickAction } = task;
  await waitForHydration();
  // The launcher may have lost the picture, as it does in a reboot.
  invalidateWidget(widgetInfo.widgetId);

  if (widgetAction === 'WIDGET_DELETED') {
    deleteSetupOfWidget(widgetInfo.widgetId);
  } else {
    attachWidget(widgetInfo.widgetId, getProviderType(widgetInfo));
    await publishWidgets();
  }
  await flushStores();
  if (widgetAction === 'WIDGET_ADDED' || clickAction === REFRESH_CLICK_ACTION) await refreshAll();
}
