import type { PropsWithChildren } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { PLOT_HEIGHT, TIME_AXIS_HEIGHT } from './geometry';
import { useActiveIndex, type SharedBarIndex } from './useActiveIndex';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AccessibleChartProps extends PropsWithChildren {
  readonly label: string;
  readonly pointCount: number;
  readonly describePoint: (index: number) => string;
  readonly sharedIndex: SharedBarIndex;
}

/** Lets a screen reader step the crosshair through the points and hear each one. */
export function AccessibleChart({
  label,
  pointCount,
  describePoint,
  sharedIndex,
  children,
}: AccessibleChartProps) {
  const lastIndex = pointCount - 1;
  const index = Math.min(useActiveIndex(sharedIndex) ?? lastIndex, lastIndex);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextIndex >= 0 && nextIndex <= lastIndex) sharedIndex.set(nextIndex);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={describePoint(index)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={{ height: PLOT_HEIGHT + TIME_AXIS_HEIGHT }}
    >
      {children}
    </View>
  );
}
