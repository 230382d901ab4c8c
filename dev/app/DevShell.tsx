import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { WidgetGallery } from './gallery/WidgetGallery';
import { NotificationBanner } from './NotificationBanner';
import { BrowserShell } from './shell/BrowserShell';

export function DevShell({ children }: PropsWithChildren) {
  if (Platform.OS === 'web') {
    const isGallery = new URLSearchParams(location.search).has('gallery');
    return isGallery ? <WidgetGallery /> : <BrowserShell>{children}</BrowserShell>;
  }
  return (
    <>
      {children}
      <NotificationBanner topInset={initialWindowMetrics?.insets.top} />
    </>
  );
}
