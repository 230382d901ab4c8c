import { View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/lib/haptics';
import { useTheme } from '@/theme';

import { getBarIndex, getBarX, getPriceY, PLOT_HEIGHT, type ChartGeometry } from './geometry';
import type { SharedBarIndex } from './useActiveIndex';

const LONG_PRESS_MS = 200;

interface CrosshairProps {
  /** The value of each bar, on which the crosshair centers. */
  readonly values: readonly number[];
  readonly geometry: ChartGeometry;
  readonly sharedIndex: SharedBarIndex;
}

/** Covers the plot. Its gestures and its lines run on the UI thread. */
export function Crosshair({ values, geometry, sharedIndex }: CrosshairProps) {
  const { tw } = useTheme();
  const valueYs = values.map((value) => getPriceY(geometry, value));

  const visibilityStyle = useAnimatedStyle(() => ({ opacity: sharedIndex.get() === null ? 0 : 1 }));
  const xStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getBarX(geometry, sharedIndex.get() ?? 0) }],
  }));
  const yStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: valueYs[sharedIndex.get() ?? 0] ?? 0 }],
  }));

  return (
    <GestureDetector gesture={buildGesture(geometry, sharedIndex)} touchAction="pan-y">
      <View collapsable={false} style={tw('absolute inset-0')}>
        <Animated.View style={visibilityStyle}>
          <Animated.View
            style={[tw('absolute h-px bg-line-strong'), { width: geometry.plotWidth }, yStyle]}
          />
          <Animated.View style={[tw('absolute w-px bg-ink'), { height: PLOT_HEIGHT }, xStyle]}>
            <Animated.View
              style={[
                tw('-ml-1.5 -mt-1.5 h-[13px] w-[13px] rounded-full border-2 border-surface bg-ink'),
                yStyle,
              ]}
            />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** A sideways drag or a long press moves the crosshair, a tap pins it, and a vertical drag scrolls. */
function buildGesture(geometry: ChartGeometry, sharedIndex: SharedBarIndex): ComposedGesture {
  const drags = [
    Gesture.Pan().activeOffsetX([-6, 6]).failOffsetY([-10, 10]),
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS),
  ].map((pan) =>
    pan
      .onStart(({ x }) => {
        'worklet';
        sharedIndex.set(getBarIndex(geometry, x));
        scheduleOnRN(playHaptic, 'light');
      })
      .onUpdate(({ x }) => {
        'worklet';
        sharedIndex.set(getBarIndex(geometry, x));
      })
      .onEnd(() => {
        'worklet';
        sharedIndex.set(null);
      }),
  );
  const tap = Gesture.Tap()
    .maxDistance(10)
    .onStart(({ x }) => {
      'worklet';
      sharedIndex.set(sharedIndex.get() === null ? getBarIndex(geometry, x) : null);
    });
  return Gesture.Race(...drags, tap);
}
