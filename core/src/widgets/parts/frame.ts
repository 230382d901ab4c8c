import { formatTimestamp } from '../../format/dates';
import type { TimeContext } from '../../time';
import type { WidgetDimensions, WidgetSize } from '../catalog';
import type { AsOf, LayoutContext, WidgetContent } from '../layout/context';
import {
  createBox,
  createColumn,
  createDot,
  createRow,
  measureWidth,
  SPACER,
} from '../layout/nodes';
import { createText, createWholeText } from '../layout/text';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode, TextNode, WidgetColor, WidgetNode } from '../tree';

const HEADER_HEIGHTS: Record<WidgetSize, number> = { small: 21, medium: 22, large: 26 };
const TITLE_SIZES: Record<WidgetSize, number> = { small: 13.5, medium: 14, large: 16 };
const FOOTER_HEIGHT = 15;
const AS_OF_PREFIX = 'As of';
const AS_OF_SIZE = 10;
const MIN_SUBTITLE_WIDTH = 64;
const HEADER_GAP = 6;
const CAP_HEIGHT_EMS = 0.7;

const MASTHEAD_RULES = [
  createBox({ height: 1.5, fill: 'ink' }),
  createBox({ height: 0.5, fill: 'ink' }),
];

export function getBodyArea(dimensions: WidgetDimensions, size: WidgetSize): WidgetDimensions {
  const [vertical, horizontal] = getPadding(dimensions, size);
  const footerHeight = size === 'small' ? FOOTER_HEIGHT : 0;
  return {
    width: dimensions.width - 2 * horizontal,
    height: dimensions.height - 2 * vertical - HEADER_HEIGHTS[size] - footerHeight,
  };
}

/** The as-of time goes in the header, or in a footer where the header is too narrow for it. */
export function createFrame(
  context: LayoutContext,
  content: WidgetContent,
  dimensions: WidgetDimensions,
): StackNode {
  const { size } = context;
  const body = createColumn(content.body, { grow: true });
  const footer = size === 'small' && createFooter(context, content);
  return createColumn([createHeader(context, content), body, footer], {
    padding: getPadding(dimensions, size),
  });
}

export function describeContent(
  { title, summary, asOf }: Pick<WidgetContent, 'title' | 'summary' | 'asOf'>,
  time: TimeContext,
): string {
  const asOfText = asOf && describeAsOf(asOf, time);
  const sentences = [title, ...summary, asOfText, asOf?.isDelayed ? 'Delayed' : undefined];
  return sentences.flatMap((sentence) => sentence?.replace(/\.$/, '') || []).join('. ');
}

/** Drops the prefix before it shrinks. */
export function createAsOfText(
  { style, time }: Pick<LayoutContext, 'style' | 'time'>,
  { instant, isDelayed, prefix = AS_OF_PREFIX }: AsOf,
  maxWidth: number,
  color: WidgetColor = 'muted',
): TextNode {
  const text = formatTimestamp(instant, time) + (isDelayed ? ' · delayed' : '');
  const options = { role: 'caption', size: AS_OF_SIZE, color } as const;
  const fullText = createText(style, `${prefix.toLowerCase()} ${text}`, options);
  if (measureWidth(fullText) <= maxWidth) return fullText;
  return createWholeText(style, text, { ...options, maxWidth });
}

function describeAsOf({ instant, prefix = AS_OF_PREFIX }: AsOf, time: TimeContext): string {
  return `${prefix} ${formatTimestamp(instant, time)}`;
}

function createAsOfButton(
  context: LayoutContext,
  asOf: AsOf,
  maxWidth: number,
  color: WidgetColor,
): StackNode {
  const label = describeAsOf(asOf, context.time);
  return createRow([createAsOfText(context, asOf, maxWidth, color)], { action: 'refresh', label });
}

function createFooter(context: LayoutContext, { asOf, footnote }: WidgetContent): StackNode | null {
  if (!asOf) return null;
  const note =
    !!footnote && createText(context.style, footnote, { role: 'caption', size: AS_OF_SIZE });
  const maxWidth = context.area.width - (note ? measureWidth(note) + HEADER_GAP : 0);
  const line = createRow([createAsOfButton(context, asOf, maxWidth, 'muted'), SPACER, note]);
  return createColumn([SPACER, line], { height: FOOTER_HEIGHT });
}

function createHeader(context: LayoutContext, content: WidgetContent): StackNode {
  const { style, size } = context;
  const rules = style.header === 'masthead' ? MASTHEAD_RULES : [];
  return createColumn([createTitleBar(context, content), ...rules], {
    height: HEADER_HEIGHTS[size],
    gap: 1,
  });
}

function createTitleBar(context: LayoutContext, content: WidgetContent): StackNode {
  const { style, size, area } = context;
  const isBanner = style.header === 'banner';
  const bannerProps = { fill: 'accent', padding: [0, 5], radius: 2 } as const;
  const width = area.width - (isBanner ? 2 * bannerProps.padding[1] : 0);
  const captionColor = isBanner ? 'onFill' : 'muted';

  const dot = style.header === 'dot' && createDot(7, 'accent');
  const badge = !!content.badge && createBadge(style, content.badge, captionColor);
  const asOf =
    size !== 'small' &&
    !!content.asOf &&
    createAsOfButton(context, content.asOf, width / 2, captionColor);
  const titleWidth = [dot, badge, asOf]
    .filter(Boolean)
    .reduce((rest, node) => rest - measureWidth(node) - HEADER_GAP, width - HEADER_GAP);

  const title = createText(style, content.title, {
    role: 'title',
    size: TITLE_SIZES[size],
    color: isBanner ? 'onFill' : 'ink',
    maxWidth: titleWidth,
  });
  const maxWidth = titleWidth - measureWidth(title) - HEADER_GAP;
  const subtitle =
    size !== 'small' &&
    !!content.subtitle &&
    maxWidth >= MIN_SUBTITLE_WIDTH &&
    createText(style, content.subtitle, {
      role: 'caption',
      size: 11.5,
      color: captionColor,
      maxWidth,
    });

  const children =
    size === 'small' ? [dot, title, SPACER, badge] : [dot, title, subtitle, badge, SPACER, asOf];
  const alignedChildren = children.map((child) => child && alignBaseline(child, title));
  return createRow(alignedChildren, {
    height: HEADER_HEIGHTS[size] - 5,
    gap: HEADER_GAP,
    ...(isBanner && bannerProps),
  });
}

/** Moves smaller text down to the baseline of `title`, unless it is centered on a fill. */
function alignBaseline(node: WidgetNode, title: TextNode): WidgetNode {
  if (node.kind === 'text' && node.size < title.size) {
    return {
      ...node,
      offsetY: (node.offsetY ?? 0) + ((title.size - node.size) * CAP_HEIGHT_EMS) / 2,
    };
  }
  if (node.kind !== 'row' || node.fill) return node;
  return { ...node, children: node.children.map((child) => alignBaseline(child, title)) };
}

function createBadge(style: StyleTokens, text: string, color: WidgetColor): StackNode | TextNode {
  const label = createText(style, text, { role: 'caption', size: AS_OF_SIZE, color });
  if (style.cardRadius === 0) return label;
  return createRow([label], { height: 15, padding: [0, 5], fill: 'panel', radius: 7.5 });
}

function getPadding({ width, height }: WidgetDimensions, size: WidgetSize): [number, number] {
  if (Math.min(width, height) < 140) return [10, 12];
  return size === 'small' ? [12, 14] : [size === 'large' ? 14 : 12, 16];
}
