import { buildWidgetTree, WIDGET_DIMENSIONS } from '@tickpane/core';
import { useState } from 'react';
import { View } from 'react-native';

import type { WidgetPreviewData } from '@/hooks/useWidgetPreviewData';
import { getServices } from '@/services/registry';
import type { WidgetDraft } from '@/stores/widgetSetups';
import { useTheme } from '@/theme';
import { WidgetView } from '@/widgets/preview/WidgetView';

interface WidgetPreviewProps {
  readonly draft: WidgetDraft;
  readonly data: WidgetPreviewData;
  readonly maxHeight?: number;
}

/** The widget as the home screen draws it, scaled down if it exceeds the available space. */
export function WidgetPreview({ draft, data, maxHeight = Infinity }: WidgetPreviewProps) {
  const { tw } = useTheme();
  const [maxWidth, setMaxWidth] = useState(0);
  const tree = buildWidgetTree(draft, data, WIDGET_DIMENSIONS[draft.size], data.time);
  const scale = Math.min(1, (maxWidth || tree.width) / tree.width, maxHeight / tree.height);
  const hasSystemBacking = !getServices().widgetHost.showsWallpaper;

  return (
    <View
      onLayout={(event) => setMaxWidth(event.nativeEvent.layout.width)}
      style={[tw('w-full items-center justify-center'), { height: tree.height * scale }]}
    >
      <View
        style={[
          tw('absolute', hasSystemBacking && 'bg-surface'),
          { borderRadius: tree.radius, transform: [{ scale }] },
        ]}
      >
        <WidgetView tree={tree} />
      </View>
    </View>
  );
}
