import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { Banner } from '@/components/ui';
import { getText } from '@/i18n';
import { refreshAll } from '@/lib/refresh/refreshAll';
import { flushStores } from '@/lib/storage/persistedStore';
import { useIsOffline } from '@/stores/connectivity';
import { setHasUnreadableData, useStorageStatusStore } from '@/stores/storageStatus';
import { useTheme } from '@/theme';

/** The Offline bar and storage warnings. They take layout space, so they never cover content. */
export function StatusBanners() {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const hasUnsavedData = useStorageStatusStore((status) => status.unsavedKeys.length > 0);
  const hasUnreadableData = useStorageStatusStore((status) => status.hasUnreadableData);
  if (!isOffline && !hasUnsavedData && !hasUnreadableData) return null;

  return (
    <View style={tw('gap-2 px-4 pb-1 pt-3')}>
      {isOffline && (
        <Banner
          icon={WifiOff}
          title={getText('offline.title')}
          message={getText('offline.message')}
          action={{ label: getText('common.retry'), onPress: () => void refreshAll() }}
        />
      )}
      {hasUnsavedData && (
        <Banner
          icon={HardDrive}
          tone="danger"
          title={getText('storage.writeFailed')}
          message={getText('storage.writeFailedMessage')}
          action={{ label: getText('common.retry'), onPress: () => void flushStores() }}
        />
      )}
      {hasUnreadableData && (
        <Banner
          icon={HardDrive}
          title={getText('storage.unreadable')}
          message={getText('storage.unreadableMessage')}
          action={{ label: getText('common.close'), onPress: () => setHasUnreadableData(false) }}
        />
      )}
    </View>
  );
}
