import type { WidgetNode } from '../tree';

const LENGTH_KEYS = ['width', 'height', 'gap', 'radius', 'size', 'stroke', 'offsetY'] as const;

type Lengths = Partial<Record<(typeof LENGTH_KEYS)[number], number>> & {
  padding?: readonly number[];
  children?: readonly WidgetNode[];
};

/** Multiplies every length by `factor`, rounding down to 0.1 point so that sums still fit. */
export function scaleNode<Node extends WidgetNode>(node: Node, factor: number): Node {
  const copy = { ...node };
  const lengths: Lengths = copy;
  for (const key of LENGTH_KEYS) {
    const length = lengths[key];
    if (length !== undefined) lengths[key] = scaleLength(length, factor);
  }
  if (lengths.padding)
    lengths.padding = lengths.padding.map((length) => scaleLength(length, factor));
  if (lengths.children)
    lengths.children = lengths.children.map((child) => scaleNode(child, factor));
  return copy;
}

function scaleLength(length: number, factor: number): number {
  // The epsilon keeps a product such as 11.399999 from rounding down to 11.3.
  return Math.floor(length * factor * 10 + 1e-6) / 10;
}
