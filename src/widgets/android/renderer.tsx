'use no memo';

import {
  APP_LINK_PREFIX,
  buildChartPaths,
  type ChartNode,
  type StackNode,
  type TextNode,
  type WidgetFont,
  type WidgetNode,
  type WidgetPalette,
  type WidgetTree,
} from '@tickpane/core';
import type { JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';

export const REFRESH_CLICK_ACTION = 'REFRESH';

/** Extends the tap area of the small as-of time above and below, without moving anything. */
const REFRESH_HIT_SLOP = 10;

/**
 * A TextView pads its line to the font's bounding box, which moves the glyphs down by this many
 * ems: half of (head.yMax + head.yMin) - (hhea.ascender + hhea.descender).
 */
const FONT_PADDING_OFFSETS: Record<WidgetFont, number> = {
  'Inter-Medium': 0.028,
  'Inter-SemiBold': 0.026,
  'JetBrainsMono-Regular': 0,
  'JetBrainsMono-Bold': 0,
  'Newsreader-Regular': 0.168,
  'Newsreader-SemiBold': 0.168,
  'Newsreader-MediumItalic': 0.168,
  'Doto-Black': -0.05,
};

/** The library paints each appearance into a bitmap, and the launcher shows the current one. */
export function renderAndroidWidget(tree: WidgetTree): WidgetRepresentation {
  return {
    light: renderRoot(tree, tree.palettes.light),
    dark: renderRoot(tree, tree.palettes.dark),
  };
}

function renderRoot(tree: WidgetTree, palette: WidgetPalette): JSX.Element {
  const size = { width: 'match_parent', height: 'match_parent' } as const;
  return (
    <FlexWidget
      style={{ ...size, backgroundColor: palette.background, borderRadius: tree.radius }}
      {...getClickProps(tree)}
    >
      {renderStack(tree.root, size, palette)}
    </FlexWidget>
  );
}

function renderNode(node: WidgetNode, parent: StackNode, palette: WidgetPalette): JSX.Element {
  if (node.kind === 'chart') return renderChart(node, palette);
  const size = getSizeStyle(node, parent);
  if (node.kind === 'text') return renderText(node, size, palette);
  if (node.kind !== 'box') return renderStack(node, size, palette);
  return <FlexWidget style={{ ...size, ...getFillStyle(node, palette) }} />;
}

function renderStack(node: StackNode, size: FlexWidgetStyle, palette: WidgetPalette): JSX.Element {
  const [paddingVertical, paddingHorizontal] = node.padding ?? [0, 0];
  const hitSlop = node.action === 'refresh' ? REFRESH_HIT_SLOP : 0;
  const style: FlexWidgetStyle = {
    ...size,
    ...(typeof size.height === 'number' && { height: size.height + 2 * hitSlop }),
    ...getFillStyle(node, palette),
    flexDirection: node.kind,
    alignItems: node.kind === 'row' && !node.stretch ? 'center' : 'flex-start',
    flexGap: node.gap,
    paddingHorizontal,
    paddingVertical: paddingVertical + hitSlop,
    marginVertical: -hitSlop,
  };
  return (
    <FlexWidget style={style} {...getClickProps(node)}>
      {node.children.map((child) => renderNode(child, node, palette))}
    </FlexWidget>
  );
}

function renderText(node: TextNode, size: FlexWidgetStyle, palette: WidgetPalette): JSX.Element {
  // Negative margins let the TextView exceed its box. Constrained, it would lose the bottom of its
  // line, or wrap its last digit out of sight when pixel rounding makes the text slightly wider.
  const overflow = -node.size;
  const horizontalOverflow = size.width === 'wrap_content' ? 0 : overflow;
  const offsetY = (node.offsetY ?? 0) - FONT_PADDING_OFFSETS[node.font] * node.size;
  const justifyContent = node.align === 'end' ? 'flex-end' : (node.align ?? 'flex-start');
  return (
    <FlexWidget style={{ ...size, flexDirection: 'row', alignItems: 'center', justifyContent }}>
      <TextWidget
        text={node.text}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{
          fontFamily: node.font,
          fontSize: node.size,
          color: palette[node.color],
          marginTop: overflow + offsetY,
          marginBottom: overflow,
          marginLeft: node.align ? horizontalOverflow : 0,
          marginRight: node.align === 'end' ? 0 : horizontalOverflow,
        }}
      />
    </FlexWidget>
  );
}

function renderChart(chart: ChartNode, palette: WidgetPalette): JSX.Element {
  const { width, height } = chart;
  const paths = buildChartPaths(chart, palette).map((path) => {
    const attributes = Object.entries(path).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<path ${attributes.join(' ')} stroke-linejoin="round"/>`;
  });
  const dimensions = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}>${paths.join('')}</svg>`;
  return <SvgWidget svg={svg} style={{ width, height }} />;
}

function getSizeStyle(node: WidgetNode, parent: StackNode): FlexWidgetStyle {
  const isInColumn = parent.kind === 'column';
  const width = node.width ?? (isInColumn ? 'match_parent' : 'wrap_content');
  const height = node.height ?? (parent.stretch ? 'match_parent' : 'wrap_content');
  if (!node.grow) return { width, height };
  // A LinearLayout gives equal shares only to weighted children whose own length is 0.
  return isInColumn ? { width, height: 0, flex: 1 } : { width: 0, height, flex: 1 };
}

function getFillStyle(
  { fill, radius }: Pick<StackNode, 'fill' | 'radius'>,
  palette: WidgetPalette,
): FlexWidgetStyle {
  return fill ? { backgroundColor: palette[fill], borderRadius: radius } : {};
}

function getClickProps({
  link,
  action,
  label,
}: Pick<StackNode, 'link' | 'action' | 'label'>): ClickActionProps {
  if (action === 'refresh') return { clickAction: REFRESH_CLICK_ACTION, accessibilityLabel: label };
  if (!link) return {};
  const clickActionData = { uri: APP_LINK_PREFIX + link };
  return { clickAction: 'OPEN_URI', clickActionData, accessibilityLabel: label };
}
