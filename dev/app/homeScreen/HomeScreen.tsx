import { WIDGET_CATALOG, WIDGET_TYPES, type WidgetType } from '@tickpane/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';

import { Icon, IconButton, Row } from '@/components/ui';
import { Wallpaper } from '@/components/widgets/Wallpaper';
import { WIDGET_ICONS } from '@/components/widgets/widgetTypes';
import { useTheme } from '@/theme';

import { PhoneStatusBar } from '../shell/PhoneFrame';
import { Dock } from './Dock';
import styles from './homeScreen.module.css';
import {
  placeStarterWidgets,
  placeWidget,
  useHomeScreenStore,
  usePublicationStore,
} from './homeScreenStore';
import { HomeScreenWidget, openConfigureSheet } from './HomeScreenWidget';

/** Mount after the stores have loaded. */
export function HomeScreen() {
  const { scheme, colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  useEffect(placeStarterWidgets, []);

  return (
    <>
      <Wallpaper scheme={scheme} />
      <div className={styles.homeScreen} data-editing={isEditing}>
        <PhoneStatusBar color={colors.ink} />
        <WidgetGrid />
        <div className={styles.actions}>
          <button onClick={() => setIsPicking(true)}>
            <Icon icon={Plus} size={15} strokeWidth={2.6} />
            Add widget
          </button>
          <button onClick={() => setIsEditing(!isEditing)}>
            {isEditing ? 'Finish' : 'Customize'}
          </button>
        </div>
        <Dock />
        {isPicking && <WidgetPicker onClose={() => setIsPicking(false)} />}
      </div>
    </>
  );
}

function WidgetGrid() {
  const widgets = useHomeScreenStore((state) => state.widgets);
  const publication = usePublicationStore((state) => state.publication);
  return (
    <div className={styles.grid}>
      {widgets.length === 0 && (
        <p className={styles.emptyHint}>Widgets that you add appear on this home screen.</p>
      )}
      {widgets.map((widget) => {
        const setup = publication?.setups.find(({ widgetId }) => widgetId === widget.widgetId);
        if (!publication || !setup) return null;
        return (
          <HomeScreenWidget
            key={widget.widgetId}
            widget={widget}
            setup={setup}
            publication={publication}
          />
        );
      })}
    </div>
  );
}

function WidgetPicker({ onClose }: { readonly onClose: () => void }) {
  function addWidget(type: WidgetType): void {
    onClose();
    openConfigureSheet(placeWidget(type));
  }

  return (
    <div role="dialog" aria-label="Widget picker" className={styles.picker}>
      <header>
        Tickpane widgets
        <IconButton icon={X} label="Close the picker" onPress={onClose} />
      </header>
      {WIDGET_TYPES.map((type) => (
        <Row
          key={type}
          icon={WIDGET_ICONS[type]}
          title={WIDGET_CATALOG[type].title}
          caption={WIDGET_CATALOG[type].description}
          trailing={<Icon icon={Plus} color="accent" />}
          onPress={() => addWidget(type)}
        />
      ))}
    </div>
  );
}
