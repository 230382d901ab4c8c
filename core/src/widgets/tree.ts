import type { WidgetDimensions } from './catalog';
import type { WidgetFont } from './fonts';

// A tree is plain JSON without nulls, and uses only what SwiftUI, Android's RemoteViews and React
// Native can all draw. Lengths are points.

export type WidgetColor =
  'background' | 'ink' | 'muted' | 'accent' | 'rule' | 'panel' | 'gain' | 'loss' | 'onFill';

/** Each value is `#RRGGBB` or `#RRGGBBAA`. */
export type WidgetPalette = Record<WidgetColor, `#${string}`>;

export type WidgetAppearance = 'light' | 'dark';

/**
 * A column's child fills the column's width unless it has a `width`. Every other dimension wraps
 * the content unless it is given.
 */
interface Sized {
  readonly width?: number;
  readonly height?: number;
  /** Shares the parent's free main-axis space equally with its other `grow` children. */
  readonly grow?: boolean;
}

/** Children are packed at the start of the main axis. */
export interface StackNode extends Sized {
  readonly kind: 'row' | 'column';
  readonly children: readonly WidgetNode[];
  readonly gap?: number;
  /** Rows only: the children fill the row's height. By default they are centered in it. */
  readonly stretch?: boolean;
  /** Vertical, then horizontal. Included in `width` and `height`. */
  readonly padding?: readonly [number, number];
  readonly fill?: WidgetColor;
  readonly radius?: number;
  /** An encoded in-app path such as `/stock/%5EGSPC`. */
  readonly link?: string;
  /** Marks the as-of time, where a tap refreshes the data on hosts that can run code. */
  readonly action?: 'refresh';
  /** Spoken instead of the children. Present whenever `link` or `action` is. */
  readonly label?: string;
}

/** A rule, bar or dot. Without `fill` it is a spacer. */
export interface BoxNode extends Sized {
  readonly kind: 'box';
  readonly fill?: WidgetColor;
  readonly radius?: number;
}

/** One line, already cased, wrapped and truncated to fit, and centered vertically in `height`. */
export interface TextNode extends Sized {
  readonly kind: 'text';
  readonly text: string;
  readonly font: WidgetFont;
  readonly size: number;
  readonly height: number;
  readonly color: WidgetColor;
  /** Leading-aligned by default. */
  readonly align?: 'center' | 'end';
  /** Moves the glyphs down without affecting the layout. */
  readonly offsetY?: number;
}

/**
 * `width` and `height` are exact at the tree's own size. A host that draws the tree at another
 * size stretches a chart to its column's width, and along the main axis if it has `grow`.
 */
export interface ChartNode extends Sized {
  readonly kind: 'chart';
  readonly width: number;
  readonly height: number;
  /**
   * `line` and `area` join the points; `area` adds a fill of `color` at `CHART_AREA_OPACITY`.
   * `dots` draws a dot per point, above a `rule` dot at each lower multiple of `dotStep`.
   */
  readonly variant: 'line' | 'area' | 'dots';
  /** Evenly spaced from left to right. 0 is the bottom and 100 is the top. */
  readonly points: readonly number[];
  readonly color: WidgetColor;
  /** The line's width, or a dot's diameter. */
  readonly stroke: number;
  /** The level of a dashed `muted` reference line. */
  readonly baseline?: number;
  readonly dotStep?: number;
}

export type WidgetNode = StackNode | BoxNode | TextNode | ChartNode;

export interface WidgetTree extends WidgetDimensions {
  /** Selected by the system appearance. `background` already carries the setup's opacity. */
  readonly palettes: Record<WidgetAppearance, WidgetPalette>;
  /** For hosts that do not clip a widget to their own shape. */
  readonly radius: number;
  /** Opened by a tap outside every linked stack. */
  readonly link: string;
  /** The spoken summary of the whole widget. */
  readonly label: string;
  /** Fills the widget and includes its padding. */
  readonly root: StackNode;
}

/** `node` and its descendants, in reading order. */
export function listWidgetNodes(node: WidgetNode): WidgetNode[] {
  return 'children' in node ? [node, ...node.children.flatMap(listWidgetNodes)] : [node];
}

export function listWidgetTexts(tree: WidgetTree): string[] {
  return listWidgetNodes(tree.root).flatMap((node) => (node.kind === 'text' ? [node.text] : []));
}
