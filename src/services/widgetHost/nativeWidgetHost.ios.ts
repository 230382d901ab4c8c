import { WIDGET_TYPES } from '@tickpane/core';

import { createTimelinePublisher } from '@/widgets/ios/timelinePublisher';

import type { WidgetHost } from './widgetHost';

export function createNativeWidgetHost(): WidgetHost {
  const timelinePublishers = WIDGET_TYPES.map(createTimelinePublisher);
  return {
    addressing: 'setupNumber',
    showsWallpaper: false,
    async publish(publication) {
      for (const publishTimeline of timelinePublishers) {
        await publishTimeline(publication).catch((error: unknown) =>
          console.warn('Could not publish a widget timeline', error),
        );
      }
    },
  };
}
