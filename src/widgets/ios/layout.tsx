import {
  Chart,
  HStack,
  Link,
  Rectangle,
  RoundedRectangle,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  opacity,
  padding,
  shapes,
  widgetURL,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type {
  ChartNode,
  IosEntryProps,
  IosLayoutConstants,
  StackNode,
  TextNode,
  WidgetNode,
  WidgetPalette,
  WidgetTree,
} from '@tickpane/core';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

export interface SetupConfiguration {
  readonly setup: string;
}

/**
 * Draws a widget tree with SwiftUI. Babel turns this function into a string that the extension
 * evaluates on its own, with the imports above as globals. It must therefore contain all of its
 * helpers, and use no other module value, renamed import or backslash.
 */
export function renderIosWidget(
  props: Partial<IosEntryProps>,
  environment: WidgetEnvironment<SetupConfiguration> & { showsContainerBackground?: boolean },
): JSX.Element {
  'widget';

  const CLEAR = '#00000000';
  // Tinted, Clear, Lock Screen and StandBy widgets lose their background, and most keep only alpha.
  const MONOCHROME_PALETTE: WidgetPalette = {
    background: CLEAR,
    ink: '#FFFFFF',
    accent: '#FFFFFF',
    gain: '#FFFFFF',
    loss: '#FFFFFF',
    onFill: '#FFFFFF',
    muted: '#FFFFFFB3',
    rule: '#FFFFFF4D',
    panel: '#FFFFFF33',
  };

  if (!props.trees || !props.constants) return renderMessage('Open Tickpane to load prices', []);

  const constants: IosLayoutConstants = JSON.parse(props.constants);
  const setupKey = environment.configuration.setup;
  const treeJson = props.trees[setupKey]?.[environment.widgetFamily];
  if (!treeJson) {
    const setupNumber = setupKey.replace('setup', '');
    const path = `/widgets?type=${props.type}&setupNumber=${setupNumber}`;
    const link = widgetURL(constants.linkPrefix + path);
    return renderMessage(`Tap to create Setup ${setupNumber}`, [link]);
  }

  const tree: WidgetTree = JSON.parse(treeJson);
  const isFullColor =
    environment.widgetRenderingMode === 'fullColor' && environment.showsContainerBackground;
  const palette = isFullColor
    ? tree.palettes[environment.colorScheme ?? 'light']
    : MONOCHROME_PALETTE;
  return (
    <ZStack
      modifiers={[
        // Custom fonts would otherwise scale with Dynamic Type, beyond their measured boxes.
        dynamicTypeSize('large'),
        containerBackground(palette.background, 'widget'),
        widgetURL(constants.linkPrefix + tree.link),
      ]}
    >
      <Rectangle modifiers={[foregroundStyle(CLEAR), ...getLabelModifiers(tree.label)]} />
      {renderStack(tree.root, getFrameModifiers(tree.root, true, true))}
    </ZStack>
  );

  function renderMessage(message: string, modifiers: ViewModifier[]): JSX.Element {
    const color = environment.colorScheme === 'dark' ? '#1C1C1E' : '#FFFFFF';
    const inset = padding({ all: environment.showsContainerBackground ? 16 : 4 });
    const textFont = font({ size: 15, weight: 'medium' });
    return (
      <ZStack modifiers={[inset, containerBackground(color, 'widget'), ...modifiers]}>
        <Text modifiers={[textFont, multilineTextAlignment('center'), minimumScaleFactor(0.5)]}>
          {message}
        </Text>
      </ZStack>
    );
  }

  function renderNode(node: WidgetNode, parent: StackNode): JSX.Element {
    const isInColumn = parent.kind === 'column';
    const fillsWidth = isInColumn ? node.kind === 'chart' || node.width === undefined : node.grow;
    const fillsHeight = isInColumn ? node.grow : parent.stretch && node.height === undefined;
    const frames = getFrameModifiers(node, Boolean(fillsWidth), Boolean(fillsHeight));
    if (node.kind === 'text') return renderText(node, frames);
    if (node.kind === 'chart') return renderChart(node, frames);
    if (node.kind !== 'box') return renderStack(node, frames);

    const fill = foregroundStyle(node.fill ? palette[node.fill] : CLEAR);
    // A shape's ideal size is 10 points, whereas an unsized box takes no space.
    const emptyFrame = frame({ idealWidth: 0, idealHeight: 0 });
    const modifiers = [fill, emptyFrame, ...frames];
    return <RoundedRectangle cornerRadius={node.radius ?? 0} modifiers={modifiers} />;
  }

  /** Each axis fills the offered space, has a given length, or wraps its content. */
  function getFrameModifiers(
    node: WidgetNode,
    fillsWidth: boolean,
    fillsHeight: boolean,
  ): ViewModifier[] {
    const alignment = getAlignment(node);
    const width = fillsWidth ? undefined : node.width;
    const height = fillsHeight ? undefined : node.height;
    return [
      fixedSize({
        horizontal: !fillsWidth && width === undefined,
        vertical: node.kind === 'text' || (!fillsHeight && height === undefined),
      }),
      frame({
        minWidth: fillsWidth ? 0 : width,
        maxWidth: fillsWidth ? Infinity : width,
        minHeight: fillsHeight ? 0 : height,
        maxHeight: fillsHeight ? Infinity : height,
        alignment,
      }),
    ];
  }

  function getAlignment(node: WidgetNode): 'topLeading' | 'leading' | 'center' | 'trailing' {
    if (node.kind === 'column') return 'topLeading';
    if (node.kind !== 'text' || !node.align) return 'leading';
    return node.align === 'end' ? 'trailing' : 'center';
  }

  function getLabelModifiers(label: string): ViewModifier[] {
    return [accessibilityElement('ignore'), accessibilityLabel(label)];
  }

  function renderStack(node: StackNode, frames: ViewModifier[]): JSX.Element {
    const inset = padding({ vertical: node.padding?.[0] ?? 0, horizontal: node.padding?.[1] ?? 0 });
    const modifiers = node.padding ? [inset, ...frames] : [...frames];
    if (node.fill) {
      const shape = shapes.roundedRectangle({ cornerRadius: node.radius ?? 0 });
      modifiers.push(background(isFullColor ? palette[node.fill] : palette.panel, shape));
    }
    if (node.label) modifiers.push(...getLabelModifiers(node.label));

    const children = node.children.map((child) => renderNode(child, node));
    const stack =
      node.kind === 'row' ? (
        <HStack
          alignment={node.stretch ? 'top' : 'center'}
          spacing={node.gap ?? 0}
          modifiers={modifiers}
        >
          {children}
        </HStack>
      ) : (
        <VStack alignment="leading" spacing={node.gap ?? 0} modifiers={modifiers}>
          {children}
        </VStack>
      );
    return node.link ? <Link destination={constants.linkPrefix + node.link}>{stack}</Link> : stack;
  }

  // @expo/ui applies a Text's modifiers twice, so each of these must be idempotent.
  function renderText(node: TextNode, frames: ViewModifier[]): JSX.Element {
    const weight = constants.systemFontWeights[node.font];
    const modifiers = [
      font(weight ? { size: node.size, weight } : { size: node.size, family: node.font }),
      foregroundStyle(palette[node.color]),
      lineLimit(1),
      minimumScaleFactor(0.7),
      // A text may be one line of a sentence or part of a number, so only labels are spoken.
      accessibilityHidden(true),
    ];
    const text = <Text modifiers={[...modifiers, ...frames]}>{node.text}</Text>;
    return node.offsetY ? <ZStack modifiers={[offset({ y: node.offsetY })]}>{text}</ZStack> : text;
  }

  // Chart takes no axis range, so x always spans 0–100 and two clear rules make y do the same.
  function renderChart(node: ChartNode, frames: ViewModifier[]): JSX.Element {
    const color = palette[node.color];
    const lastIndex = Math.max(node.points.length - 1, 1);
    const points = node.points.map((y, index) => ({ x: (index / lastIndex) * 100, y, color }));
    const dotStep = node.dotStep ?? Infinity;
    const lowerDots = points.flatMap((point) =>
      Array.from({ length: Math.round(point.y / dotStep) }, (_, rowIndex) => ({
        x: point.x,
        y: rowIndex * dotStep,
        color: palette.rule,
      })),
    );
    const bounds = [0, 100].map((y) => ({ x: y, y, color: CLEAR }));
    const baseline =
      node.baseline === undefined ? [] : [{ x: 50, y: node.baseline, color: palette.muted }];
    return (
      <ZStack modifiers={[padding({ all: node.stroke / 2 }), ...frames, accessibilityHidden(true)]}>
        {node.variant === 'area' && (
          <Chart
            type="area"
            data={points}
            referenceLines={bounds}
            areaStyle={{ color }}
            showGrid={false}
            animate={false}
            modifiers={[opacity(constants.areaOpacity)]}
          />
        )}
        <Chart
          type={node.variant === 'dots' ? 'point' : 'line'}
          data={[...lowerDots, ...points]}
          referenceLines={[...bounds, ...baseline]}
          lineStyle={{ color, width: node.stroke, pointSize: 0 }}
          // A point's size is its area.
          pointStyle={{ pointSize: (Math.PI * node.stroke * node.stroke) / 4 }}
          ruleStyle={{ lineWidth: constants.baselineWidth, dashArray: constants.baselineDash }}
          showGrid={false}
          animate={false}
        />
      </ZStack>
    );
  }
}
