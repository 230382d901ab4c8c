import type { WidgetHost } from '@/services/widgetHost/widgetHost';

export function createWidgetFakes(overrides: Partial<WidgetHost> = {}) {
  const widgetHost: WidgetHost = {
    addressing: 'widgetId',
    showsWallpaper: true,
    publish: jest.fn(async () => {}),
    requestPin: jest.fn(async () => true),
    ...overrides,
  };
  return { widgetHost };
}
