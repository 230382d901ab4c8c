import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { getText } from '@/i18n';
import { useHasUnviewedEvents } from '@/stores/alertHistory';
import { useTheme } from '@/theme';

/** The header's bell. Its dot reveals a firing even when no notification was shown. */
export function AlertsButton({ variant = 'plain' }: { readonly variant?: 'plain' | 'header' }) {
  const { tw } = useTheme();
  const hasUnviewedEvents = useHasUnviewedEvents();
  return (
    <View>
      <IconButton
        icon={hasUnviewedEvents ? BellRing : Bell}
        variant={variant}
        label={getText(hasUnviewedEvents ? 'alerts.titleWithActivity' : 'alerts.title')}
        onPress={() => router.push('/alerts')}
      />
      {hasUnviewedEvents && (
        <View
          style={[
            tw(
              'absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2',
              variant === 'header' ? 'border-header bg-on-header' : 'border-canvas bg-accent',
            ),
            { pointerEvents: 'none' },
          ]}
        />
      )}
    </View>
  );
}
