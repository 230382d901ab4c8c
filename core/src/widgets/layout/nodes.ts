import type { BoxNode, StackNode, WidgetNode } from '../tree';
import { measureText } from './measureText';

/** A false or null child is left out, as in JSX. */
export type Child = WidgetNode | false | null;

type StackProps = Omit<StackNode, 'kind' | 'children'>;

export const SPACER: BoxNode = { kind: 'box', grow: true };

export function createRow(children: readonly Child[], props: StackProps = {}): StackNode {
  return { kind: 'row', ...props, children: children.filter(isNode) };
}

export function createColumn(children: readonly Child[], props: StackProps = {}): StackNode {
  return { kind: 'column', ...props, children: children.filter(isNode) };
}

export function createBox(props: Omit<BoxNode, 'kind'>): BoxNode {
  return { kind: 'box', ...props };
}

export function createDot(diameter: number, fill: BoxNode['fill']): BoxNode {
  return createBox({ width: diameter, height: diameter, radius: diameter / 2, fill });
}

/** The width that `children` need side by side, before any of them grows. */
export function measureWidth(...children: readonly Child[]): number {
  return measureNode(createRow(children), 'width');
}

/** The height that `children` need one above the other, before any of them grows. */
export function measureHeight(...children: readonly Child[]): number {
  return measureNode(createColumn(children), 'height');
}

export function measureMaxWidth(children: readonly Child[]): number {
  return measureNode(createColumn(children), 'width');
}

function measureNode(node: WidgetNode, dimension: 'width' | 'height'): number {
  const fixedLength = node[dimension];
  if (fixedLength !== undefined) return fixedLength;
  if (node.kind === 'text') return Math.ceil(measureText(node.text, node));
  if (!('children' in node)) return 0;

  const lengths = node.children.map((child) => measureNode(child, dimension));
  const padding = 2 * (node.padding?.[dimension === 'width' ? 1 : 0] ?? 0);
  const isMainAxis = (node.kind === 'row') === (dimension === 'width');
  if (!isMainAxis) return padding + Math.max(0, ...lengths);
  const gaps = (node.gap ?? 0) * Math.max(0, lengths.length - 1);
  return lengths.reduce((total, length) => total + length, padding + gaps);
}

function isNode(child: Child): child is WidgetNode {
  return child !== false && child !== null;
}
