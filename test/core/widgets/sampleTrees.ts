import {
  buildWidgetTree,
  listWidgetNodes,
  listWidgetTexts,
  WIDGET_DIMENSIONS,
  WIDGET_SIZES,
  WIDGET_STYLES,
} from '@tickpane/core';

import { SAMPLE_TIME } from '../../../dev/app/gallery/sampleBuilders';
import { SAMPLE_DATA } from '../../../dev/app/gallery/sampleData';
import { buildWidgetOptions } from '../../fixtures/widgets';

export { SAMPLE_DATA, SAMPLE_TIME };

export const PORTFOLIO_TYPES = ['portfolioGraph', 'portfolioNews', 'performance'];

export const SMALLEST_SIZES = {
  small: { width: 148, height: 148 },
  medium: { width: 321, height: 148 },
  large: { width: 321, height: 324 },
};

export function getTimeAt(instant) {
  return instant ? { ...SAMPLE_TIME, now: Date.parse(instant) } : SAMPLE_TIME;
}

/** Builds a tree from the gallery's sample data. `size` is a name or dimensions. */
export function buildTree(type, { size = 'medium', data, now, ...options } = {}) {
  return buildWidgetTree(
    buildWidgetOptions({ type, ...options }),
    { ...SAMPLE_DATA, ...data },
    typeof size === 'string' ? WIDGET_DIMENSIONS[size] : size,
    getTimeAt(now),
  );
}

export function buildTexts(type, overrides) {
  return listWidgetTexts(buildTree(type, overrides));
}

/** One tree for each size and style. */
export function buildAllVariants(type, overrides) {
  return WIDGET_SIZES.flatMap((size) =>
    WIDGET_STYLES.map((style) => buildTree(type, { size, style, ...overrides })),
  );
}

export function findTextNode(tree, text) {
  return listWidgetNodes(tree.root).find((node) => node.text === text);
}

export function listLinks(tree) {
  return listWidgetNodes(tree.root).flatMap((node) => node.link ?? []);
}

export function listCharts(tree) {
  return listWidgetNodes(tree.root).filter((node) => node.kind === 'chart');
}

/** Data whose only list holds `quotes`, followed by `unquotedSymbols`. */
export function buildListData(quotes, unquotedSymbols = []) {
  const symbols = [...quotes.map(({ symbol }) => symbol), ...unquotedSymbols];
  return {
    quotes: Object.fromEntries(quotes.map((quote) => [quote.symbol, quote])),
    watchlists: [{ id: 'list-1', name: 'Mine', symbols }],
  };
}
