import {
  listWidgetNodes,
  listWidgetTexts,
  WIDGET_SIZES,
  WIDGET_STYLES,
  type WidgetTree,
} from '@tickpane/core';

export const STYLE_SIZE_PAIRS = WIDGET_STYLES.flatMap((style) =>
  WIDGET_SIZES.map((size) => ({ style, size })),
);

/** What the preview draws for `tree`, in reading order. The whole widget's link and label lead. */
export function getPreviewContent(tree: WidgetTree) {
  const targets = [tree, ...listWidgetNodes(tree.root)];
  return {
    texts: listWidgetTexts(tree),
    urls: targets.filter((target) => target.link).map((target) => `tickpane:/${target.link}`),
    labels: targets.map((target) => target.label).filter(Boolean),
  };
}
