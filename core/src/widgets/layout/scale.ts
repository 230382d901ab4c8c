import type { WidgetNode } from '../tree';

const LENGTH_KEYS = ['width', 'height', 'gap', 'radius', 'size', 'stroke', 'offsetY'] as const;

type Lengths = Partial<Record<(typeof LENGTH_KEYS)[number], number>> & {
  padding?: readonly number[];
  children?: readonly WidgetNode[];
};

/** Multiplies every length by `factor`, rounding down to 0.1 point so that sums still fit. */
export function scaleNode<Node extends WidgetNode>(node: Node, factor: number): Node {
  const scaleLength = (length: number): number => Math.floor(length * factor * 10 + 1e-6) / 10;
  const source: Lengths = node;
  const scaled: Lengths = {};
  for (const key of LENGTH_KEYS) {
    const length = source[key];
    if (length !== undefined) scaled[key] = scaleLength(length);
  }
  if (source.padding) scaled.padding = source.padding.map(scaleLength);
  if (source.children) scaled.children = source.children.map((child) => scaleNode(child, factor));
  return { ...node, ...scaled };
}
