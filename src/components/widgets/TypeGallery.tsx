import {
  createDefaultWidgetOptions,
  splitIntoChunks,
  WIDGET_CATALOG,
  WIDGET_DIMENSIONS,
  WIDGET_TYPES,
  type WidgetStyle,
  type WidgetType,
} from '@tickpane/core';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { AppText, Badge, Icon } from '@/components/ui';
import type { WidgetPreviewData } from '@/hooks/useWidgetPreviewData';
import { getText } from '@/i18n';
import { useTier } from '@/stores/session';
import type { WidgetDraft } from '@/stores/widgetSetups';
import { useTheme } from '@/theme';

import { TouchOverlay } from './TouchOverlay';
import { Wallpaper } from './Wallpaper';
import { WidgetPreview } from './WidgetPreview';
import { isWidgetTypeLocked, WIDGET_ICONS } from './widgetTypes';

const COLUMN_COUNT = 2;

interface TypeGalleryProps {
  readonly drafts: readonly WidgetDraft[];
  readonly data: WidgetPreviewData;
  readonly onSelect: (draft: WidgetDraft) => void;
}

/** One small default widget of each type. */
export function createGalleryDrafts(style: WidgetStyle): WidgetDraft[] {
  return WIDGET_TYPES.map((type) => ({
    ...createDefaultWidgetOptions(type, style),
    size: 'small',
  }));
}

export function TypeGallery({ drafts, ...tileProps }: TypeGalleryProps) {
  const { tw, scheme } = useTheme();
  return (
    <View style={tw('gap-3.5 overflow-hidden rounded-3xl p-3.5')}>
      <Wallpaper scheme={scheme} />
      {splitIntoChunks(drafts, COLUMN_COUNT).map((rowDrafts, rowIndex) => (
        <View key={rowIndex} style={tw('flex-row gap-3.5')}>
          {rowDrafts.map((draft) => (
            <TypeTile key={draft.type} draft={draft} {...tileProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface TypeTileProps extends Omit<TypeGalleryProps, 'drafts'> {
  readonly draft: WidgetDraft;
}

function TypeTile({ draft, data, onSelect }: TypeTileProps) {
  const { tw } = useTheme();
  const { title, description, defaultSize } = WIDGET_CATALOG[draft.type];
  const isLocked = isWidgetTypeLocked(draft.type, useTier());
  return (
    <View style={tw('flex-1')}>
      <View aria-hidden style={tw('items-center gap-1.5')}>
        {isLocked ? (
          <LockedPreview type={draft.type} />
        ) : (
          <WidgetPreview draft={draft} data={data} />
        )}
        <AppText variant="small" weight="semibold" className="text-center">
          {title}
        </AppText>
      </View>
      <TouchOverlay
        label={getText(isLocked ? 'widgets.needsLive' : 'widgets.setUp', { title })}
        accessibilityHint={description}
        onPress={() => onSelect({ ...draft, size: defaultSize })}
        className="-inset-1.5 rounded-3xl"
      />
    </View>
  );
}

/** Describes a locked type, whose own picture would only say "Upgrade to view". */
function LockedPreview({ type }: { readonly type: WidgetType }) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw('aspect-square w-full justify-between rounded-[22px] bg-surface p-3.5'),
        { maxWidth: WIDGET_DIMENSIONS.small.width },
      ]}
    >
      <View style={tw('flex-row items-center justify-between')}>
        <Icon icon={WIDGET_ICONS[type]} size={26} color="accent" strokeWidth={1.8} />
        <Badge label={getText('widgets.liveBadge')} tone="accent" icon={Lock} />
      </View>
      <AppText variant="small" weight="semibold" maxFontSizeMultiplier={1.2}>
        {WIDGET_CATALOG[type].description}
      </AppText>
    </View>
  );
}
