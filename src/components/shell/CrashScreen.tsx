import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { getText } from '@/i18n';
import { useTheme } from '@/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { tw } = useTheme();
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={tw('flex-1 bg-canvas')}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={getText('error.crashTitle')}
        message={getText('error.crashMessage')}
      >
        <Button label={getText('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
