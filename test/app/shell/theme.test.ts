import { CHANGE_COLOR_SCHEMES } from '@tickpane/core';

import { buildPalette } from '@/theme/colors';
import { TONES } from '@/theme/tones';

import { getContrastRatio } from '../../fixtures/contrast';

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

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  it.each(CHANGE_COLOR_SCHEMES)('keeps text at 4.5:1 with %s', (changeColors) => {
    const palette = buildPalette(scheme, changeColors);
    const failingPairs = COLOR_PAIRS.filter(
      ([text, background]) => getContrastRatio(palette[text], palette[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });
});
