import { buildWidgetTree, listWidgetNodes, WIDGET_DIMENSIONS, WIDGET_TYPES } from '@tickpane/core';
import { buildWidgetTree as buildNativeTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { expect, test, vi } from 'vitest';

import { renderAndroidWidget } from '@/widgets/android/renderer';

import { SAMPLE_TIME } from '../../dev/app/gallery/sampleBuilders';
import { SAMPLE_DATA } from '../../dev/app/gallery/sampleData';
import { buildWidgetOptions } from '../fixtures/widgets';
import { getPreviewContent, STYLE_SIZE_PAIRS } from './support/widgetCases';

// The library's own components, without the parts of its index that need React Native to load.
vi.mock('react-native', () => ({}));
vi.mock('react-native-android-widget', async () => ({
  ...(await import('react-native-android-widget/src/widgets/FlexWidget')),
  ...(await import('react-native-android-widget/src/widgets/SvgWidget')),
  ...(await import('react-native-android-widget/src/widgets/TextWidget')),
}));

function buildTree(overrides = {}, size = 'medium') {
  return buildWidgetTree(
    buildWidgetOptions(overrides),
    SAMPLE_DATA,
    WIDGET_DIMENSIONS[size],
    SAMPLE_TIME,
  );
}

/** The props of every view that the library sends to Java, in reading order. */
function renderViews(tree, appearance = 'light') {
  const listViews = (view) => [view.props, ...view.children.flatMap(listViews)];
  return listViews(buildNativeTree(renderAndroidWidget(tree)[appearance]));
}

function getContent(views) {
  return {
    texts: views.flatMap((view) => view.text ?? []),
    urls: views.flatMap((view) => view.clickActionData?.uri ?? []),
    labels: views.flatMap((view) => view.accessibilityLabel ?? []),
  };
}

test.each(WIDGET_TYPES)('%s has the texts, order, links and labels of the preview', (type) => {
  for (const { style, size } of STYLE_SIZE_PAIRS) {
    const tree = buildTree({ type, style }, size);
    expect(getContent(renderViews(tree)), `${style} ${size}`).toEqual(getPreviewContent(tree));
  }
});

test('no prop is undefined, which Java would read as a present null', () => {
  const views = WIDGET_TYPES.flatMap((type) =>
    STYLE_SIZE_PAIRS.flatMap(({ style, size }) => renderViews(buildTree({ type, style }, size))),
  );
  expect(views.filter((view) => Object.values(view).includes(undefined))).toEqual([]);
});

test('the dark appearance has its own background', () => {
  const tree = buildTree();
  expect(renderViews(tree, 'dark')[0].backgroundColor).not.toBe(
    renderViews(tree)[0].backgroundColor,
  );
});

test('opacity 0 gives a background whose leading alpha is 00', () => {
  expect(renderViews(buildTree({ opacity: 0 }))[0].backgroundColor).toMatch(/^#00\w{6}$/);
});

test('the as-of time is the only refresh target', () => {
  const targets = renderViews(buildTree()).filter((view) => view.clickAction === 'REFRESH');
  expect(targets).toMatchObject([{ accessibilityLabel: expect.stringContaining('As of') }]);
});

test('a chart is an SVG of its own size with hyphenated attributes', () => {
  const tree = buildTree();
  const chart = listWidgetNodes(tree.root).find((node) => node.kind === 'chart');
  const { svgString } = renderViews(tree).find((view) => view.svgString);
  expect(svgString).toContain(`viewBox="0 0 ${chart.width} ${chart.height}"`);
  expect(svgString).toContain(`stroke-width="${chart.stroke}"`);
});

test('text ignores the system font scale, since its boxes are measured in advance', () => {
  const texts = renderViews(buildTree()).filter((view) => view.text);
  expect(new Set(texts.map((view) => view.allowFontScaling))).toEqual(new Set([false]));
});
