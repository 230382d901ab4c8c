import type { WidgetHost } from '@/services/widgetHost/widgetHost';

export function createHomeScreenHost(): WidgetHost {
  return {};
}
