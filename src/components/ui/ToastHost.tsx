import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '@/stores/toast';
import { TONES, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './Icon';

const DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

const KINDS = {
  success: { icon: CircleCheck, tone: 'success' },
  warning: { icon: Info, tone: 'warning' },
  error: { icon: CircleAlert, tone: 'danger' },
} as const;

export function ToastHost() {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  // Deferred, so that the change that a toast reports is drawn first.
  const toast = useDeferredValue(useToastStore((state) => state.toast));

  useEffect(() => {
    if (!toast) return;
    const needsMoreTime = toast.action !== undefined || toast.kind === 'error';
    const timer = setTimeout(dismissToast, needsMoreTime ? LONG_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, tone } = KINDS[toast.kind];
  const { action } = toast;

  function handleAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(200)}
      style={[
        tw('absolute inset-x-3 z-50 rounded-2xl bg-surface depth-floating'),
        // Without an action, the header underneath stays usable.
        { top: insets.top + 8, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <View
        style={tw(
          'flex-row items-center gap-3 overflow-hidden rounded-2xl border border-line pr-2',
        )}
      >
        <View style={tw('w-1 self-stretch', `bg-${TONES[tone].color}`)} />
        <IconDisc icon={icon} tone={tone} size={36} />
        <AppText variant="small" weight="semibold" className="flex-1 py-5">
          {toast.message}
        </AppText>
        {action && (
          <Button label={action.label} variant="bare" size="small" onPress={handleAction} />
        )}
      </View>
    </Animated.View>
  );
}
