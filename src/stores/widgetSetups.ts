import {
  createDefaultWidgetOptions,
  DEFAULT_SETUP_NUMBER,
  toInstant,
  WIDGET_CATALOG,
  WIDGET_SETUP_NUMBERS,
  WidgetSetupSchema,
  type WidgetOptions,
  type WidgetSetup,
  type WidgetType,
} from '@tickpane/core';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';
import { getServices } from '@/services/registry';

import { getTimeContext } from './currentTime';
import { useSettingsStore } from './settings';

/** The part of a setup that the user edits. */
export type WidgetDraft = WidgetOptions & Pick<WidgetSetup, 'size'>;

interface RestoreSetupsResult {
  readonly addedCount: number;
  /** Setups left out because every number of their type is in use. */
  readonly overLimitCount: number;
}

export const useWidgetSetupsStore = createPersistedStore({
  key: 'tickpane.widgetSetups',
  version: 1,
  schema: v.object({
    setups: v.array(WidgetSetupSchema),
    /** The setup waiting for the launcher to place its widget. */
    pinnedSetupId: v.nullable(v.string()),
  }),
  initialState: { setups: [], pinnedSetupId: null },
});

export function getWidgetSetups(): WidgetSetup[] {
  return useWidgetSetupsStore.getState().setups;
}

export function createWidgetDraft(type: WidgetType): WidgetDraft {
  const options = createDefaultWidgetOptions(type, useSettingsStore.getState().defaultStyle);
  return { ...options, size: WIDGET_CATALOG[type].defaultSize };
}

/** Saves an unplaced setup. Returns null when every number of its type is in use. */
export function addWidgetSetup(draft: WidgetDraft, preferredNumber?: number): WidgetSetup | null {
  return saveWithinLimit(createSetup(draft, preferredNumber));
}

/** Returns null when the draft changes to a type whose numbers are all in use. */
export function updateWidgetSetup(setup: WidgetSetup, draft: WidgetDraft): WidgetSetup | null {
  // The widget may have been placed since the editor read `setup`.
  const { id, setupNumber, widgetId } = findSetupById(setup.id) ?? setup;
  return saveWithinLimit({ ...createSetup(draft, setupNumber), id, widgetId });
}

export function deleteWidgetSetup(setupId: string): void {
  useWidgetSetupsStore.setState({ setups: getWidgetSetups().filter(({ id }) => id !== setupId) });
}

/** Adds, as unplaced setups, those of `setups` whose ids are not saved yet. */
export function restoreWidgetSetups(setups: readonly WidgetSetup[]): RestoreSetupsResult {
  let addedCount = 0;
  let overLimitCount = 0;
  for (const setup of setups) {
    if (findSetupById(setup.id)) continue;
    if (saveWithinLimit({ ...setup, widgetId: null })) addedCount++;
    else overLimitCount++;
  }
  return { addedCount, overLimitCount };
}

/** The setup of a placed widget: its own, else the pinned one, else a new default of `type`. */
export function attachWidget(widgetId: number, type: WidgetType): WidgetSetup {
  const attachedSetup = findSetupOfWidget(widgetId);
  if (attachedSetup) return attachedSetup;

  const pinnedSetup = findSetupById(useWidgetSetupsStore.getState().pinnedSetupId);
  if (pinnedSetup?.type !== type) {
    return assignWidgetSetup(createSetup(createWidgetDraft(type)), widgetId);
  }
  useWidgetSetupsStore.setState({ pinnedSetupId: null });
  return assignWidgetSetup(pinnedSetup, widgetId);
}

/** Replaces the widget's setup with `setup`, or with a copy if another widget already shows it. */
export function assignWidgetSetup(setup: WidgetSetup, widgetId: number): WidgetSetup {
  const isAvailable = setup.widgetId === null || setup.widgetId === widgetId;
  deleteSetupOfWidget(widgetId);
  return saveSetup(assignFreeNumber({ ...(isAvailable ? setup : createSetup(setup)), widgetId }));
}

export function deleteSetupOfWidget(widgetId: number): void {
  const setup = findSetupOfWidget(widgetId);
  if (setup) deleteWidgetSetup(setup.id);
}

/** Keeps the widget's setup as an unplaced one. */
export function detachWidget(widgetId: number): void {
  const setup = findSetupOfWidget(widgetId);
  if (setup) saveSetup({ ...setup, widgetId: null });
}

/**
 * Asks the launcher to place a widget that shows `setup`. Resolves to false if it cannot. Android
 * opens no configuration screen for a pinned widget, so `attachWidget` completes the request.
 */
export async function pinWidgetSetup(setup: WidgetSetup): Promise<boolean> {
  useWidgetSetupsStore.setState({ pinnedSetupId: setup.id });
  return (await getServices().widgetHost.requestPin?.(setup.type)) ?? false;
}

function findSetupById(setupId: string | null): WidgetSetup | undefined {
  return getWidgetSetups().find(({ id }) => id === setupId);
}

function findSetupOfWidget(widgetId: number): WidgetSetup | undefined {
  return getWidgetSetups().find((setup) => setup.widgetId === widgetId);
}

function createSetup(draft: WidgetDraft, setupNumber = DEFAULT_SETUP_NUMBER): WidgetSetup {
  const updatedAt = toInstant(getTimeContext().now);
  return { ...draft, id: randomUUID(), setupNumber, widgetId: null, updatedAt };
}

/** Keeps the setup's number if it is free within its type, and otherwise takes the lowest free one. */
function assignFreeNumber(setup: WidgetSetup): WidgetSetup {
  const usedNumbers = getWidgetSetups()
    .filter(({ id, type }) => type === setup.type && id !== setup.id)
    .map(({ setupNumber }) => setupNumber);
  if (!usedNumbers.includes(setup.setupNumber)) return setup;

  let setupNumber = DEFAULT_SETUP_NUMBER;
  while (usedNumbers.includes(setupNumber)) setupNumber++;
  return { ...setup, setupNumber };
}

function saveWithinLimit(setup: WidgetSetup): WidgetSetup | null {
  const numberedSetup = assignFreeNumber(setup);
  const isOverLimit =
    getServices().widgetHost.addressing === 'setupNumber' &&
    numberedSetup.setupNumber > WIDGET_SETUP_NUMBERS.length;
  return isOverLimit ? null : saveSetup(numberedSetup);
}

function saveSetup(unvalidatedSetup: WidgetSetup): WidgetSetup {
  // An invalid setup would make the whole stored value unreadable at the next launch.
  const setup = v.parse(WidgetSetupSchema, unvalidatedSetup);
  const setups = findSetupById(setup.id)
    ? getWidgetSetups().map((saved) => (saved.id === setup.id ? setup : saved))
    : [...getWidgetSetups(), setup];
  useWidgetSetupsStore.setState({ setups });
  return setup;
}
