import type { WidgetAppearance, WidgetTree } from '@tickpane/core';
import { Pressable, StyleSheet, useColorScheme, View } from 'react-native';

import { WidgetNodeView, type WidgetHandlers } from './WidgetNodeView';

interface WidgetViewProps extends WidgetHandlers {
  readonly tree: WidgetTree;
  /** Defaults to the system's. */
  readonly appearance?: WidgetAppearance;
}

/** Draws `tree` at its own size. Without `onOpenLink` it is a picture with one spoken label. */
export function WidgetView({ tree, appearance, ...handlers }: WidgetViewProps) {
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = tree.palettes[appearance ?? systemAppearance];
  const { width, height, radius: borderRadius, label, link, root } = tree;
  const { onOpenLink, onLongPress } = handlers;

  return (
    <View
      testID="widget-background"
      style={{ width, height, borderRadius, backgroundColor: palette.background }}
      {...(!onOpenLink && { accessible: true, role: 'img', 'aria-label': label })}
    >
      {/* Behind the content rather than around it, so that screen readers reach the rows' links. */}
      {onOpenLink && (
        <Pressable
          role="link"
          aria-label={label}
          onPress={() => onOpenLink(link)}
          onLongPress={onLongPress}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            pressed && { borderRadius, backgroundColor: palette.panel },
          ]}
        />
      )}
      <WidgetNodeView node={{ ...root, grow: true }} palette={palette} handlers={handlers} />
    </View>
  );
}
