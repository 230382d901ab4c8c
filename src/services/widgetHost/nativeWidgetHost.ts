import { Platform } from 'react-native';

import type { WidgetHost } from './widgetHost';

// Keep the .ios and .android variants as .ts files: Metro prefers this file to a .tsx variant.

export function createNativeWidgetHost(): WidgetHost {
  throw new Error(`Home-screen widgets need iOS or Android, but Platform.OS is "${Platform.OS}"`);
}
