import { createRequire } from 'node:module';
import { listWidgetNodes, WIDGET_FONT_FILES, WIDGET_TYPES } from '@tickpane/core';
import { measureText, truncateText, wrapText } from '@tickpane/core/widgets/layout/measureText';
import { openSync } from 'fontkit';
import { describe, expect, test } from 'vitest';

import { SCENARIOS } from '../../../dev/app/gallery/scenarios';
import { buildAllVariants, buildTree, findTextNode } from './sampleTrees';

const MONO = { font: 'JetBrainsMono-Regular', size: 10 };
const TEN_CHARACTERS_WIDTH = measureText('0123456789', MONO) + 0.1;

const textNodes = ['Normal', 'Huge and tiny prices', 'No data', 'Locked']
  .flatMap((name) =>
    WIDGET_TYPES.flatMap((type) => buildAllVariants(type, { data: SCENARIOS[name].data })),
  )
  .flatMap((tree) => listWidgetNodes(tree.root));

describe.each(Object.entries(WIDGET_FONT_FILES))('%s', (name, modulePath) => {
  const font = openSync(createRequire(import.meta.url).resolve(modulePath));
  const texts = [
    ...new Set(textNodes.filter((node) => node.font === name).map(({ text }) => text)),
  ];

  test('is keyed by its PostScript name', () => {
    expect(font.postscriptName).toBe(name);
  });

  test('has a glyph for every character that the layouts set in it', () => {
    const characters = [...new Set(texts.join(''))];

    expect(characters.length).toBeGreaterThan(10);
    expect(
      characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
    ).toEqual([]);
  });

  test('is never wider than the layouts measure it', () => {
    const underestimatedTexts = texts.filter(
      (text) =>
        font.layout(text).advanceWidth > measureText(text, { font: name, size: font.unitsPerEm }),
    );

    expect(underestimatedTexts).toEqual([]);
  });
});

test('wrapping breaks at spaces and truncates the last line', () => {
  expect(wrapText('Stocks rise as oil falls again', MONO, TEN_CHARACTERS_WIDTH, 2)).toEqual([
    'Stocks',
    'rise as…',
  ]);
});

test('wrapping breaks a word that is wider than a line', () => {
  expect(wrapText('Telecommunications', MONO, TEN_CHARACTERS_WIDTH, 2)).toEqual([
    'Telecommun',
    'ications',
  ]);
});

test('wrapping turns line breaks in a headline into spaces', () => {
  expect(wrapText('Oil\n\tfalls ', MONO, TEN_CHARACTERS_WIDTH, 2)).toEqual(['Oil falls']);
});

test('truncation drops a number rather than cutting it', () => {
  expect(truncateText('Dow at 48,546.08', MONO, TEN_CHARACTERS_WIDTH)).toBe('Dow at…');
});

test('truncation keeps surrogate pairs whole', () => {
  expect(truncateText('🚀'.repeat(9), MONO, TEN_CHARACTERS_WIDTH)).toBe('🚀🚀🚀🚀…');
});

test('a dot-matrix price takes its decimal point from another font', () => {
  const tree = buildTree('singleStock', { style: 'nothing' });

  expect(['244', '.', '60'].map((text) => findTextNode(tree, text).font)).toEqual([
    'Doto-Black',
    'Inter-Medium',
    'Doto-Black',
  ]);
});

test.each(WIDGET_TYPES)('%s sets no dot-matrix digit below 18 points', (type) => {
  const smallNumbers = buildAllVariants(type)
    .flatMap((tree) => listWidgetNodes(tree.root))
    .filter(({ font, text, size }) => font === 'Doto-Black' && /\d/.test(text) && size < 18);

  expect(smallNumbers).toEqual([]);
});
