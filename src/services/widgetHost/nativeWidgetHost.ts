import type { WidgetHost } from './widgetHost';

export function createNativeWidgetHost(): WidgetHost {
  return {};
}
