import { CHANGE_COLOR_SCHEMES } from '@tickpane/core';

import { buildPalette } from '@/theme/colors';
import { TONES } from '@/theme/tones';

const TEXT_COLORS = ['ink', ...Object.values(TONES).map((tone) => tone.color)];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((color) =>
    ['canvas', 'surface', 'muted'].map((background) => [color, background]),
  ),
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ['on-accent', 'accent'],
  ['on-header', 'header'],
  ['on-header', 'header-control'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  it.each(CHANGE_COLOR_SCHEMES)('keeps text at 4.5:1 with %s', (changeColors) => {
    const palette = buildPalette(scheme, changeColors);
    const failingPairs = COLOR_PAIRS.filter(
      ([text, background]) => getContrastRatio(palette[text], palette[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });
});
