import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The index of the bar under the crosshair, or null while the crosshair is hidden. */
export type SharedBarIndex = SharedValue<number | null>;

/** Mirrors `sharedIndex` into the caller's state, so that only the caller re-renders on a drag. */
export function useActiveIndex(sharedIndex: SharedBarIndex): number | null {
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => sharedIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setActiveIndex, index);
    },
  );
  return activeIndex;
}
