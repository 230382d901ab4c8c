import { WIDGET_CATALOG } from '@tickpane/core';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestPinWidget,
} from 'react-native-android-widget';

import { ConfigureRoot } from '@/widgets/android/ConfigureRoot';
import { drawPlacedWidgets } from '@/widgets/android/placedWidgets';
import { handleWidgetTask } from '@/widgets/android/taskHandler';

import type { WidgetHost } from './widgetHost';

/** Call at module scope of the entry file, since it registers Android's two other entry points. */
export function createNativeWidgetHost(): WidgetHost {
  registerWidgetTaskHandler(handleWidgetTask);
  registerWidgetConfigurationScreen(ConfigureRoot);
  return {
    addressing: 'widgetId',
    showsWallpaper: true,
    publish: drawPlacedWidgets,
    requestPin: (type) => requestPinWidget({ widgetName: WIDGET_CATALOG[type].nativeName }),
  };
}
