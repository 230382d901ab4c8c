import type { WidgetDimensions } from '../catalog';
import type { StyleTokens, TextRole } from '../styles/tokens';
import type { TextNode, WidgetColor } from '../tree';
import { collapseWhitespace, measureText, truncateText, wrapText } from './measureText';

const LINE_HEIGHT_RATIO = 1.2;
const PARAGRAPH_LINE_HEIGHT_RATIO = 1.27;

/** Titles shrink to this size if that shows them whole. */
const MIN_TITLE_SIZE = 9.5;

/** Symbols stay this small even when truncated, since their last characters tell listings apart. */
const MIN_SYMBOL_SIZE = 7.5;

export interface TextOptions extends Pick<TextNode, 'align' | 'grow' | 'width'> {
  readonly role: TextRole;
  /** Nominal: it sets the line height, and the role's typeface scales it. */
  readonly size: number;
  readonly color?: WidgetColor;
  /** Defaults to `width`. */
  readonly maxWidth?: number;
}

interface ParagraphOptions extends Pick<TextOptions, 'role' | 'size' | 'color' | 'align'> {
  /** The paragraph shrinks from `size` to this size before a word is split or dropped. */
  readonly minSize?: number;
  readonly maxLineCount?: number;
}

/** One line of words, truncated to fit. */
export function createText(style: StyleTokens, text: string, options: TextOptions): TextNode {
  const maxWidth = options.maxWidth ?? options.width ?? Infinity;
  const line = createLine(style, applyCase(style, text, options.role), options);
  if (options.role === 'title') {
    const title = shrinkToFit(line, maxWidth, 0);
    if (title.size >= MIN_TITLE_SIZE) return title;
  }
  const node = options.role === 'symbol' ? shrinkToFit(line, maxWidth, MIN_SYMBOL_SIZE) : line;
  return { ...node, text: truncateText(node.text, node, maxWidth) };
}

/** A price, amount or percentage: it shrinks to fit, and keeps its case, since `p` means pence. */
export function createNumber(style: StyleTokens, text: string, options: TextOptions): TextNode {
  const maxWidth = options.maxWidth ?? options.width ?? Infinity;
  return shrinkToFit(createLine(style, text, options), maxWidth, 0);
}

/** One line of words that must be shown whole, such as a time. It shrinks to fit. */
export function createWholeText(style: StyleTokens, text: string, options: TextOptions): TextNode {
  return createNumber(style, applyCase(style, text, options.role), options);
}

/** As many whole lines of `text` as fit in `area`. */
export function createParagraph(
  style: StyleTokens,
  text: string,
  area: WidgetDimensions,
  options: ParagraphOptions,
): TextNode[] {
  const { minSize = options.size, maxLineCount = Infinity, ...lineOptions } = options;
  const height = Math.round(options.size * PARAGRAPH_LINE_HEIGHT_RATIO);
  const node = createLine(style, applyCase(style, text, options.role), lineOptions);
  const lineCount = Math.min(maxLineCount, Math.floor(area.height / height));
  const lines = wrapText(node.text, node, area.width, lineCount);

  const hasAllWordsWhole = lines.join(' ') === collapseWhitespace(node.text);
  if (!hasAllWordsWhole && options.size > minSize) {
    return createParagraph(style, text, area, { ...options, size: options.size - 1 });
  }
  return lines.map((line) => ({ ...node, text: line, height }));
}

function createLine(style: StyleTokens, text: string, options: TextOptions): TextNode {
  const { role, size, color = getRoleColor(style, role), maxWidth, ...placement } = options;
  const { font, scale, baselineShift } = style.typefaces[role];
  const height = Math.round(size * LINE_HEIGHT_RATIO);
  const offsetY = baselineShift && baselineShift * size * scale;
  return { kind: 'text', text, font, size: size * scale, height, color, offsetY, ...placement };
}

function shrinkToFit(node: TextNode, maxWidth: number, minSize: number): TextNode {
  const width = measureText(node.text, node);
  if (width <= maxWidth) return node;
  const fittingSize = Math.floor((10 * node.size * Math.floor(maxWidth)) / width) / 10;
  const size = Math.min(node.size, Math.max(minSize, fittingSize));
  return { ...node, size, offsetY: node.offsetY && (node.offsetY * size) / node.size };
}

function applyCase(style: StyleTokens, text: string, role: TextRole): string {
  return style.typefaces[role].isUpperCase ? text.toUpperCase() : text;
}

function getRoleColor(style: StyleTokens, role: TextRole): WidgetColor {
  if (role === 'symbol') return style.symbolColor;
  return role === 'caption' ? 'muted' : 'ink';
}
