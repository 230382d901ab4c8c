import {
  buildWidgetTree,
  getWidgetTimeline,
  WIDGET_CATALOG,
  WIDGET_DIMENSIONS,
  WIDGET_SIZES,
  type WidgetSetup,
} from '@tickpane/core';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';

import { Icon } from '@/components/ui';
import { refreshAll } from '@/lib/refresh/refreshAll';
import type { WidgetPublication } from '@/services/widgetHost/widgetHost';
import { useCurrentTimeStore } from '@/stores/currentTime';
import { WidgetView } from '@/widgets/preview/WidgetView';

import styles from './homeScreen.module.css';
import { removeWidget, resizeWidget, type PlacedWidget } from './homeScreenStore';

interface HomeScreenWidgetProps {
  readonly widget: PlacedWidget;
  readonly setup: WidgetSetup;
  readonly publication: WidgetPublication;
}

export function openConfigureSheet({ type, setupNumber }: WidgetSetup): void {
  router.navigate({ pathname: '/widgets', params: { type, setupNumber } });
}

export function HomeScreenWidget({ widget, setup, publication }: HomeScreenWidgetProps) {
  const { data, time } = publication;
  const timeline = getWidgetTimeline([setup], data, time);
  const entryTime = useCurrentTimeStore(
    ({ now }) => timeline.findLast((instant) => instant <= now) ?? now,
  );
  const tree = buildWidgetTree(setup, data, WIDGET_DIMENSIONS[widget.size], {
    ...time,
    now: entryTime,
  });

  return (
    <div
      role="group"
      aria-label={`${WIDGET_CATALOG[setup.type].title} widget`}
      className={clsx(styles.widget, widget.size !== 'small' && styles.wide)}
    >
      <WidgetView tree={tree} onOpenLink={router.navigate} onRefresh={refreshAll} />
      <div className={styles.caption}>
        <span aria-hidden>Tickpane</span>
        <div className={styles.controls}>
          {WIDGET_SIZES.map((size) => (
            <button
              key={size}
              title={`Resize to ${size}`}
              aria-label={`Resize to ${size}`}
              aria-pressed={size === widget.size}
              onClick={() => resizeWidget(setup, size)}
            >
              {size.charAt(0).toUpperCase()}
            </button>
          ))}
          <button title="Configure" onClick={() => openConfigureSheet(setup)}>
            <Icon icon={SlidersHorizontal} size={14} />
          </button>
          <button title="Remove" onClick={() => removeWidget(widget.widgetId)}>
            <Icon icon={Trash} size={14} color="danger" />
          </button>
        </div>
      </div>
    </div>
  );
}
