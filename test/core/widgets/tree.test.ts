import {
  CHANGE_COLOR_SCHEMES,
  listWidgetNodes,
  listWidgetTexts,
  WIDGET_STYLES,
  WIDGET_TEXT_COLORS,
  WIDGET_TYPES,
} from '@tickpane/core';
import { measureHeight } from '@tickpane/core/widgets/layout/nodes';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { SCENARIOS } from '../../../dev/app/gallery/scenarios';
import { getContrastRatio } from '../../fixtures/contrast';
import { buildAllVariants, buildTexts, buildTree, findTextNode } from './sampleTrees';

test.each([
  ['singleStock', '/stock/AAPL'],
  ['watchlist', '/watchlist/tech'],
  ['splitWatchlist', '/watchlist/tech'],
  ['indexDashboard', '/market'],
  ['marketStatus', '/market'],
  ['marketNews', '/market'],
  ['digest', '/digest/market-2027-01-06-morning'],
  ['portfolioGraph', '/portfolio'],
  ['portfolioNews', '/portfolio'],
  ['performance', '/portfolio'],
])('%s opens %s', (type, expectedLink) => {
  expect(buildTree(type).link).toBe(expectedLink);
});

describe.each(WIDGET_TYPES)('every size and style of %s', (type) => {
  test('has one as-of time, which refreshes', () => {
    for (const tree of buildAllVariants(type)) {
      const buttons = listWidgetNodes(tree.root).filter((node) => node.action === 'refresh');
      expect(buttons.map(({ children }) => children[0].text)).toEqual([
        expect.stringMatching(/\d:\d\d AM$/),
      ]);
    }
  });

  test('shows a dash without data', () => {
    for (const tree of buildAllVariants(type, { data: SCENARIOS['No data'].data })) {
      expect(listWidgetTexts(tree)).toContain('—');
    }
  });
});

describe.each(WIDGET_TYPES)('%s in every scenario, from 110 to 700 points', (type) => {
  const length = fc.integer({ min: 110, max: 700 });
  const inputs = fc.record({
    style: fc.constantFrom(...WIDGET_STYLES),
    largerText: fc.boolean(),
    size: fc.record({ width: length, height: length }),
  });

  function assertForAnyTree(assertTree) {
    const property = fc.property(inputs, (overrides) => {
      for (const { data } of Object.values(SCENARIOS))
        assertTree(buildTree(type, { ...overrides, data }));
    });
    fc.assert(property, { seed: 1, numRuns: 12 });
  }

  test('a tree has no negative length and no value that JSON turns into null', () => {
    assertForAnyTree((tree) => expect(JSON.stringify(tree)).not.toMatch(/[:,[](null|-\d)/));
  });

  test('the content fits the height', () => {
    assertForAnyTree((tree) =>
      expect(measureHeight(tree.root)).toBeLessThanOrEqual(tree.height + 0.5),
    );
  });
});

describe('colors', () => {
  function listPalettes(options) {
    return CHANGE_COLOR_SCHEMES.flatMap((changeColors) =>
      Object.values(buildTree('watchlist', { ...options, data: { changeColors } }).palettes),
    );
  }

  test('opacity changes only the background', () => {
    const { root, palettes } = buildTree('watchlist');

    const tree = buildTree('watchlist', { opacity: 0 });

    expect(tree.root).toEqual(root);
    expect(tree.palettes.light).toEqual({ ...palettes.light, background: '#FFFFFF00' });
  });

  test.each([
    ['light', 'dark'],
    ['dark', 'light'],
  ])('%s text uses the %s palette in both appearances', (textColor, appearance) => {
    const { accent, gain, loss, ...neutralColors } = buildTree('watchlist').palettes[appearance];

    const { light, dark } = buildTree('watchlist', { textColor }).palettes;

    expect(light).toMatchObject(neutralColors);
    expect(dark).toEqual(light);
  });

  test.each([
    ['light', '#55657E'],
    ['dark', '#8FA3B8'],
  ])('%s text has colors with a contrast of 3 on the wallpaper %s', (textColor, wallpaper) => {
    const palettes = WIDGET_STYLES.flatMap((style) => listPalettes({ style, textColor }));

    for (const color of palettes.flatMap(({ accent, gain, loss }) => [accent, gain, loss])) {
      expect(getContrastRatio(color, wallpaper), color).toBeGreaterThanOrEqual(3);
    }
  });

  test.each(WIDGET_STYLES)('red-up swaps the gain and loss colors of %s', (style) => {
    const { gain, loss } = buildTree('watchlist', { style }).palettes.light;

    const { palettes } = buildTree('watchlist', { style, data: { changeColors: 'redUp' } });

    expect(palettes.light).toMatchObject({ gain: loss, loss: gain });
  });

  test.each(WIDGET_STYLES)(
    'every %s text color has a contrast of 4.5 on its background',
    (style) => {
      const palettes = WIDGET_TEXT_COLORS.flatMap((textColor) =>
        listPalettes({ style, textColor }),
      );

      for (const { background, ink, muted, accent, gain, loss } of palettes) {
        for (const color of [ink, muted, accent, gain, loss]) {
          expect(getContrastRatio(color, background), color).toBeGreaterThanOrEqual(4.5);
        }
      }
    },
  );

  test.each([
    ['ios', '−1.73%'],
    ['terminal', '▼1.73%'],
    ['paper', '−1.73%'],
    ['nothing', '−1.73%'],
  ])('%s marks a loss without color, as %s', (style, expectedText) => {
    expect(buildTexts('watchlist', { style })).toContain(expectedText);
  });
});

test('larger text enlarges a row’s price', () => {
  const normalSize = findTextNode(buildTree('watchlist'), '244.60').size;

  const { size } = findTextNode(buildTree('watchlist', { largerText: true }), '244.60');

  expect(size / normalSize).toBeGreaterThan(1.15);
});
