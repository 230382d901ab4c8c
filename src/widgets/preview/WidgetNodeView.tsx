import {
  buildChartPaths,
  type StackNode,
  type WidgetNode,
  type WidgetPalette,
} from '@tickpane/core';
import { Pressable, StyleSheet, Text, View, type FlexStyle, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

export interface WidgetHandlers {
  readonly onOpenLink?: (path: string) => void;
  readonly onRefresh?: () => void;
  readonly onLongPress?: () => void;
}

interface NodeViewProps<Node extends WidgetNode> {
  readonly node: Node;
  readonly palette: WidgetPalette;
  readonly handlers: WidgetHandlers;
}

export function WidgetNodeView({ node, palette, handlers }: NodeViewProps<WidgetNode>) {
  const leafStyle = [styles.leaf, getSizeStyle(node)];

  switch (node.kind) {
    case 'text':
      return (
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            leafStyle,
            {
              fontFamily: node.font,
              fontSize: node.size,
              lineHeight: node.height,
              top: node.offsetY,
              color: palette[node.color],
              textAlign: TEXT_ALIGNMENTS[node.align ?? 'start'],
            },
          ]}
        >
          {node.text}
        </Text>
      );
    case 'chart':
      return (
        <View style={leafStyle}>
          <Svg width={node.width} height={node.height}>
            {buildChartPaths(node, palette).map((path, index) => (
              <Path key={index} {...path} strokeLinejoin="round" />
            ))}
          </Svg>
        </View>
      );
    case 'box':
      return <View style={[leafStyle, getFillStyle(node, palette)]} />;
    default:
      return <StackView node={node} palette={palette} handlers={handlers} />;
  }
}

function StackView({ node, palette, handlers }: NodeViewProps<StackNode>) {
  const style: ViewStyle = {
    ...getSizeStyle(node),
    ...getFillStyle(node, palette),
    flexDirection: node.kind,
    alignItems: node.kind === 'row' && !node.stretch ? 'center' : 'stretch',
    gap: node.gap,
    paddingVertical: node.padding?.[0],
    paddingHorizontal: node.padding?.[1],
  };
  const children = node.children.map((child, index) => (
    <WidgetNodeView key={index} node={child} palette={palette} handlers={handlers} />
  ));
  const handlePress = getPressHandler(node, handlers);
  if (!handlePress) return <View style={[styles.stack, style]}>{children}</View>;

  return (
    <Pressable
      role={node.link ? 'link' : 'button'}
      aria-label={node.label}
      onPress={handlePress}
      onLongPress={handlers.onLongPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

function getPressHandler(
  { link, action }: StackNode,
  { onOpenLink, onRefresh }: WidgetHandlers,
): (() => void) | undefined {
  if (link && onOpenLink) return () => onOpenLink(link);
  return action === 'refresh' ? onRefresh : undefined;
}

function getSizeStyle({ width, height, grow }: WidgetNode): FlexStyle {
  return { width, height, ...(grow && { flexGrow: 1, flexBasis: 0 }) };
}

function getFillStyle(
  { fill, radius }: Pick<StackNode, 'fill' | 'radius'>,
  palette: WidgetPalette,
): ViewStyle {
  return { backgroundColor: fill && palette[fill], borderRadius: radius };
}

// Touches pass through everything but a tap target, down to the widget's own link.
const styles = StyleSheet.create({
  leaf: { pointerEvents: 'none', overflow: 'visible' },
  stack: { pointerEvents: 'box-none' },
  target: { pointerEvents: 'auto' },
  pressed: { opacity: 0.6 },
});
