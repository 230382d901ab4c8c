import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AppText, Card, IconButton, IconDisc, Touchable } from '@/components/ui';
import { useTheme } from '@/theme';

import { dismissNotification, tapNotification, useNotificationTray } from './services/localPush';

const MAX_VISIBLE_COUNT = 3;

/** Draws the local push service's notifications over its parent, as the system would. */
export function NotificationBanner({ topInset = 0 }: { readonly topInset?: number }) {
  const { tw } = useTheme();
  const notifications = useNotificationTray((tray) => tray.notifications);
  return (
    <View style={[tw('absolute inset-x-2 z-50 gap-2'), { top: topInset + 8 }]}>
      {notifications.slice(0, MAX_VISIBLE_COUNT).map((notification) => (
        <Card
          key={notification.data.eventId}
          className="flex-row items-center rounded-3xl p-0 pr-1 depth-floating"
        >
          <Touchable
            label={`Notification: ${notification.title}. ${notification.body}`}
            onPress={() => tapNotification(notification)}
            className="flex-1 flex-row items-center gap-3 py-3 pl-3"
          >
            <IconDisc icon={Bell} />
            <View style={tw('flex-1')}>
              <AppText weight="bold">{notification.title}</AppText>
              <AppText variant="small" color="secondary">
                {notification.body}
              </AppText>
            </View>
          </Touchable>
          <IconButton
            icon={X}
            label="Clear notification"
            onPress={() => dismissNotification(notification)}
          />
        </Card>
      ))}
    </View>
  );
}
