import type { LockScreenFamily, WidgetDimensions, WidgetSize } from './catalog';

// The Expo config loads this file, so it must have no runtime imports.

export const IOS_FAMILY_NAMES: Record<WidgetSize | LockScreenFamily, string> = {
  small: 'systemSmall',
  medium: 'systemMedium',
  large: 'systemLarge',
  inline: 'accessoryInline',
  circular: 'accessoryCircular',
  rectangular: 'accessoryRectangular',
};

const SMALLEST_GRID = { minScreenWidth: 0, smallSide: 141, width: 292, largeHeight: 311 };

/** Widget sizes by iPhone screen width. Where two screens share a width, the smaller is listed. */
const GRIDS = [
  { minScreenWidth: 428, smallSide: 170, width: 364, largeHeight: 382 },
  { minScreenWidth: 414, smallSide: 169, width: 360, largeHeight: 379 },
  { minScreenWidth: 390, smallSide: 158, width: 338, largeHeight: 354 },
  { minScreenWidth: 360, smallSide: 148, width: 321, largeHeight: 324 },
];

/** WidgetKit tells a layout its family but not its size, which follows from the screen's width. */
export function getIosWidgetDimensions(size: WidgetSize, screenWidth: number): WidgetDimensions {
  const grid = GRIDS.find(({ minScreenWidth }) => screenWidth >= minScreenWidth) ?? SMALLEST_GRID;
  return {
    width: size === 'small' ? grid.smallSide : grid.width,
    height: size === 'large' ? grid.largeHeight : grid.smallSide,
  };
}
