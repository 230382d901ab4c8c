import type { ColorScheme } from './colors';

/** For the slices of a chart. There is no red or green, since those mean loss and gain. */
export const CATEGORY_COLORS: Record<ColorScheme, readonly string[]> = {
  light: ['#2447C9', '#4FA3E8', '#7A55D1', '#E3A12F', '#178A9C', '#D46BB0'],
  dark: ['#7C96FF', '#8FD0FF', '#B394F5', '#F0BE62', '#3FB5C7', '#EC98CF'],
};
