import BellOff from 'lucide-react-native/icons/bell-off';

import { Banner } from '@/components/ui';
import { getText } from '@/i18n';
import { enableNotifications } from '@/lib/alerts/notificationPermission';
import { useSettingsStore } from '@/stores/settings';

export function NotificationsOffBanner() {
  const notificationsAllowed = useSettingsStore((settings) => settings.notificationsAllowed);
  if (notificationsAllowed) return null;
  return (
    <Banner
      icon={BellOff}
      title={getText('alerts.notificationsOff')}
      message={getText('alerts.notificationsOff.message')}
      action={{ label: getText('alerts.notificationsOff.action'), onPress: enableNotifications }}
    />
  );
}
