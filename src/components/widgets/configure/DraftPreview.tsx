import { WIDGET_DIMENSIONS, WIDGET_SIZES, type WidgetSize } from '@tickpane/core';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton, SegmentedControl } from '@/components/ui';
import type { WidgetPreviewData } from '@/hooks/useWidgetPreviewData';
import { getText } from '@/i18n';
import type { WidgetDraft } from '@/stores/widgetSetups';
import { useTheme } from '@/theme';

import { Wallpaper } from '../Wallpaper';
import { WidgetPreview } from '../WidgetPreview';

/** Leaves room below the pinned preview for the scrolling options. */
const RESERVED_WINDOW_HEIGHT = 580;
const MIN_PREVIEW_HEIGHT = WIDGET_DIMENSIONS.small.height * 0.7;
const MIN_LARGE_PREVIEW_WINDOW_FRACTION = 0.32;

interface DraftPreviewProps {
  readonly draft: WidgetDraft;
  readonly data: WidgetPreviewData;
  readonly onSizeChange: (size: WidgetSize) => void;
}

export function DraftPreview({ draft, data, onSizeChange }: DraftPreviewProps) {
  const { tw, scheme } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const [wallpaper, setWallpaper] = useState(scheme);
  const otherWallpaper = wallpaper === 'light' ? 'dark' : 'light';
  const minHeight =
    draft.size === 'large' ? windowHeight * MIN_LARGE_PREVIEW_WINDOW_FRACTION : MIN_PREVIEW_HEIGHT;
  const maxHeight = Math.max(windowHeight - RESERVED_WINDOW_HEIGHT, minHeight);

  return (
    <View style={tw('gap-2 border-b border-line px-4 pb-3')}>
      <View style={tw('overflow-hidden rounded-3xl px-2.5 py-3')}>
        <Wallpaper scheme={wallpaper} />
        <WidgetPreview draft={draft} data={data} maxHeight={maxHeight} />
      </View>
      <View style={tw('flex-row items-center gap-2')}>
        <View style={tw('flex-1')}>
          <SegmentedControl
            label={getText('configure.size')}
            choices={WIDGET_SIZES.map((value) => ({
              value,
              label: getText(`configure.size.${value}`),
            }))}
            value={draft.size}
            onChange={onSizeChange}
          />
        </View>
        <IconButton
          icon={otherWallpaper === 'dark' ? Moon : Sun}
          variant="tinted"
          label={getText(`configure.wallpaper.${otherWallpaper}`)}
          onPress={() => setWallpaper(otherWallpaper)}
        />
      </View>
    </View>
  );
}
