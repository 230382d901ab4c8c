import { WIDGET_STYLES, type WidgetSetup, type WidgetStyle } from '@tickpane/core';
import { useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';

import { TabScreen } from '@/components/shell/Screen';
import { Button, Card, IconButton, Section, SegmentedControl, Sheet } from '@/components/ui';
import { useWidgetPreviewData } from '@/hooks/useWidgetPreviewData';
import { getText } from '@/i18n';
import { refreshAll } from '@/lib/refresh/refreshAll';
import { useSettingsStore } from '@/stores/settings';
import { createWidgetDraft, pinWidgetSetup, useWidgetSetupsStore } from '@/stores/widgetSetups';

import { PlacementSteps } from './PlacementSteps';
import { SetupCard } from './SetupCard';
import { SetupEditor } from './SetupEditor';
import { sortSetups } from './sortSetups';
import { createGalleryDrafts, TypeGallery } from './TypeGallery';
import { useSetupEditor } from './useSetupEditor';

const STYLE_CHOICES = WIDGET_STYLES.map((value) => ({
  value,
  label: getText(`configure.style.${value}`),
}));

export function WidgetsScreen() {
  const isFocused = useIsFocused();
  // Deferred, so that a save reaches the home screen before its card redraws.
  const setups = useDeferredValue(useWidgetSetupsStore((state) => state.setups));
  const defaultStyle = useSettingsStore((settings) => settings.defaultStyle);
  const [chosenStyle, setChosenStyle] = useState<WidgetStyle>();
  const [setupToPlace, setSetupToPlace] = useState<WidgetSetup | null>(null);
  const { target, openEditor, closeEditor } = useSetupEditor();

  const galleryStyle = chosenStyle ?? defaultStyle;
  const galleryDrafts = createGalleryDrafts(galleryStyle);
  const data = useWidgetPreviewData(galleryDrafts, isFocused);

  /** Falls back to the manual steps where the launcher cannot add the widget. */
  async function placeSetup(setup: WidgetSetup): Promise<void> {
    const isPinRequested = await pinWidgetSetup(setup).catch(() => false);
    if (!isPinRequested) setSetupToPlace(setup);
  }

  const newWidgetButton = (
    <IconButton
      icon={Plus}
      variant="tinted"
      label={getText('widgets.new')}
      onPress={() => openEditor({ draft: createWidgetDraft('singleStock') })}
    />
  );

  return (
    <TabScreen title={getText('tabs.widgets')} actions={newWidgetButton} onRefresh={refreshAll}>
      {setups.length > 0 && (
        <Section title={getText('widgets.yours')}>
          {sortSetups(setups, data.watchlists).map((setup) => (
            <SetupCard
              key={setup.id}
              setup={setup}
              data={data}
              onEdit={() => openEditor({ draft: setup, setup })}
              onPlace={() => placeSetup(setup)}
            />
          ))}
        </Section>
      )}
      <Section title={getText('widgets.gallery')}>
        <SegmentedControl
          label={getText('widgets.galleryStyle')}
          choices={STYLE_CHOICES}
          value={galleryStyle}
          onChange={setChosenStyle}
        />
        <TypeGallery
          drafts={galleryDrafts}
          data={data}
          onSelect={(draft) => openEditor({ draft })}
        />
      </Section>
      <Section title={getText('widgets.help.title')}>
        <Card>
          <PlacementSteps />
        </Card>
      </Section>

      {target && (
        <SetupEditor
          // A link can replace the target while the sheet is open.
          key={JSON.stringify(target)}
          target={target}
          onCreated={placeSetup}
          onClose={closeEditor}
        />
      )}
      {setupToPlace && (
        <Sheet
          title={getText('widgets.pin')}
          onClose={() => setSetupToPlace(null)}
          footer={<Button label={getText('common.done')} onPress={() => setSetupToPlace(null)} />}
        >
          <PlacementSteps setup={setupToPlace} />
        </Sheet>
      )}
    </TabScreen>
  );
}
