import type { WidgetOptions } from '../setup';

export type HexColor = `#${string}`;

/** The gray level that a color is mixed with, and the luma at which the mixing stops. */
const TINTS = {
  light: { grayLevel: 255, targetLuma: 192 },
  dark: { grayLevel: 0, targetLuma: 56 },
};

/**
 * Light or dark text is chosen to suit a wallpaper, on which a saturated red is itself a mid-tone.
 * Lightens or darkens the `#RRGGBB` `color` to match, unless it is light or dark enough.
 */
export function tintColor(color: HexColor, textColor: WidgetOptions['textColor']): HexColor {
  if (textColor === 'auto') return color;

  const { grayLevel, targetLuma } = TINTS[textColor];
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  const luma = computeLuma(channels);
  const isLegible = textColor === 'light' ? luma >= targetLuma : luma <= targetLuma;
  if (isLegible) return color;

  const weight = (targetLuma - luma) / (grayLevel - luma);
  const mixedChannels = channels.map((channel) => channel + (grayLevel - channel) * weight);
  return `#${mixedChannels.map(formatHexByte).join('')}`;
}

export function formatHexByte(value: number): string {
  return Math.round(value).toString(16).toUpperCase().padStart(2, '0');
}

/** Perceived brightness from 0 to 255, with the weights of Rec. 601. */
function computeLuma([red = 0, green = 0, blue = 0]: readonly number[]): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}
