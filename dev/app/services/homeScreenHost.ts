import type { WidgetHost } from '@/services/widgetHost/widgetHost';
import { attachWidget } from '@/stores/widgetSetups';

import {
  placeWidget,
  useHomeScreenStore,
  usePublicationStore,
} from '../homeScreen/homeScreenStore';

/** Publishes to the home screen drawn beside the app, which behaves like an Android launcher. */
export function createHomeScreenHost(): WidgetHost {
  return {
    addressing: 'widgetId',
    showsWallpaper: true,
    async publish(publication) {
      usePublicationStore.setState({ publication });
      // A widget outlives its setup when the app's storage is cleared, and then gets a default one.
      for (const { widgetId, type } of useHomeScreenStore.getState().widgets) {
        attachWidget(widgetId, type);
      }
    },
    async requestPin(type) {
      placeWidget(type);
      return true;
    },
  };
}
