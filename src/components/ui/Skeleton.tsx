import type { ClassValue } from 'clsx';
import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { getText } from '@/i18n';
import { useTheme } from '@/theme';

import { RowGroup } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps extends PropsWithChildren {
  readonly className?: ClassValue;
}

/** Pulses its `SkeletonBlock` children together, and is announced once as "Loading". */
export function Skeleton({ className, children }: SkeletonProps) {
  const { tw } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={getText('common.loading')}
      style={[tw('gap-3', className), { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: Pick<SkeletonProps, 'className'>) {
  const { tw } = useTheme();
  return <View style={tw('h-4 rounded-lg bg-line', className)} />;
}

export function RowsSkeleton({ rowCount }: { readonly rowCount: number }) {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={tw('gap-2 p-4')}>
            <SkeletonBlock className="w-3/4" />
            <SkeletonBlock className="h-3 w-1/3" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
