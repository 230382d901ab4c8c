import { getWidgetNeeds, WIDGET_TYPES, type WidgetNeeds } from '@tickpane/core';

import { waitForHydration } from '@/lib/storage/persistedStore';
import { getServices } from '@/services/registry';
import type { WidgetPublication } from '@/services/widgetHost/widgetHost';
import { getTimeContext } from '@/stores/currentTime';
import { useSettingsStore } from '@/stores/settings';
import { getWidgetSetups, useWidgetSetupsStore } from '@/stores/widgetSetups';

import { listNumberedSetups } from './numberedSetups';
import { getWidgetData, subscribeToWidgetData } from './widgetData';

// Lets the screen paint changed data first, and merges the store updates of one action.
const PUBLISH_DELAY_MS = 20;

let publishTimer: ReturnType<typeof setTimeout> | undefined;
let latestRun = Promise.resolve();
let isRunQueued = false;

/** Publishes after every later change to a setup or its data. Returns a function that stops. */
export async function startWidgetPublishing(): Promise<() => void> {
  await waitForHydration();
  const unsubscribeFromData = subscribeToWidgetData(schedulePublish);
  const unsubscribeFromSetups = useWidgetSetupsStore.subscribe(publishWidgets);
  schedulePublish();
  return () => {
    unsubscribeFromData();
    unsubscribeFromSetups();
    cancelScheduledPublish();
  };
}

/** Resolves once the host has drawn the current state. Runs never overlap and never reject. */
export function publishWidgets(): Promise<void> {
  if (!isRunQueued) {
    isRunQueued = true;
    latestRun = latestRun.then(runPublish);
  }
  return latestRun;
}

/** The data that a refresh must fetch for every widget that the host may be showing. */
export function getPublishedWidgetNeeds(): WidgetNeeds {
  const publication = getPublication();
  const optionsList =
    getServices().widgetHost.addressing === 'setupNumber'
      ? WIDGET_TYPES.flatMap((type) => listNumberedSetups(type, publication))
      : publication.setups;
  return getWidgetNeeds(optionsList, publication.data);
}

function getPublication(): WidgetPublication {
  return {
    setups: getWidgetSetups(),
    data: getWidgetData(),
    time: getTimeContext(),
    settings: useSettingsStore.getState(),
  };
}

async function runPublish(): Promise<void> {
  await waitForHydration();
  isRunQueued = false;
  cancelScheduledPublish();
  try {
    await getServices().widgetHost.publish(getPublication());
  } catch (error) {
    console.warn('Could not publish the widgets', error);
  }
}

function schedulePublish(): void {
  publishTimer ??= setTimeout(publishWidgets, PUBLISH_DELAY_MS);
}

function cancelScheduledPublish(): void {
  clearTimeout(publishTimer);
  publishTimer = undefined;
}
