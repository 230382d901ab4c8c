import type { WidgetSetup } from '@tickpane/core';
import HousePlus from 'lucide-react-native/icons/house-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { AppText, Button, Card, IconButton, IconDisc } from '@/components/ui';
import type { WidgetPreviewData } from '@/hooks/useWidgetPreviewData';
import { getText } from '@/i18n';
import { showUndoToast } from '@/stores/toast';
import { deleteWidgetSetup, restoreWidgetSetups } from '@/stores/widgetSetups';
import { useTheme } from '@/theme';

import { getPlacementText, getSetupName } from './setupText';
import { TouchOverlay } from './TouchOverlay';
import { Wallpaper } from './Wallpaper';
import { WidgetPreview } from './WidgetPreview';

interface SetupCardProps {
  readonly setup: WidgetSetup;
  readonly data: WidgetPreviewData;
  readonly onEdit: () => void;
  readonly onPlace: () => void;
}

export function SetupCard({ setup, data, onEdit, onPlace }: SetupCardProps) {
  const { tw, scheme } = useTheme();
  const name = getSetupName(setup, data.watchlists);
  const caption = getText('widgets.caption', {
    placement: getPlacementText(setup),
    style: getText(`configure.style.${setup.style}`),
  });

  function deleteWithUndo(): void {
    deleteWidgetSetup(setup.id);
    showUndoToast(getText('widgets.deleted', { name }), () => restoreWidgetSetups([setup]));
  }

  return (
    <Card className="overflow-hidden rounded-3xl p-0">
      <View>
        <View style={tw('px-3 py-4')}>
          <Wallpaper scheme={scheme} />
          <WidgetPreview draft={setup} data={data} />
        </View>
        <View style={tw('flex-row items-center gap-3 py-3 pl-4 pr-3')}>
          <View style={tw('flex-1')}>
            <AppText weight="semibold">{name}</AppText>
            <AppText variant="small" color="secondary">
              {caption}
            </AppText>
          </View>
          <IconDisc icon={SlidersHorizontal} size={36} />
        </View>
        <TouchOverlay label={getText('widgets.edit', { name })} onPress={onEdit} />
      </View>
      {/* Only the launcher can remove a placed widget, which then deletes its setup. */}
      {setup.widgetId === null && (
        <View style={tw('flex-row items-center justify-between border-t border-line pl-1 pr-2')}>
          <Button
            label={getText('widgets.pin')}
            spokenLabel={getText('widgets.pinNamed', { name })}
            icon={HousePlus}
            variant="bare"
            size="small"
            onPress={onPlace}
            className="shrink"
          />
          <IconButton
            icon={Trash}
            variant="danger"
            label={getText('widgets.delete', { name })}
            onPress={deleteWithUndo}
          />
        </View>
      )}
    </Card>
  );
}
