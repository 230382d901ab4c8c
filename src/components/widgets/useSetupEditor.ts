import { WIDGET_SETUP_NUMBERS, WIDGET_TYPES, type WidgetSetup } from '@tickpane/core';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { openPlans } from '@/lib/navigation';
import { getTier } from '@/stores/session';
import {
  createWidgetDraft,
  getWidgetSetups,
  useWidgetSetupsStore,
  type WidgetDraft,
} from '@/stores/widgetSetups';

import { isWidgetTypeLocked } from './widgetTypes';

/** What the Configure sheet is opened for. */
export interface EditorTarget {
  readonly draft: WidgetDraft;
  /** Absent for a new setup. */
  readonly setup?: WidgetSetup;
  /** The number that a new setup takes if it is free. */
  readonly preferredNumber?: number;
}

/** The query of a link to the Widgets tab, as an iOS widget with an unused setup number sends it. */
type ConfigureLinkParams = { readonly type?: string; readonly setupNumber?: string };

interface SetupEditorState {
  readonly target: EditorTarget | null;
  /** Opens Plans instead when the target's type is locked. */
  readonly openEditor: (target: EditorTarget) => void;
  readonly closeEditor: () => void;
}

/** The state of the Widgets tab's Configure sheet, which the route's query can also open. */
export function useSetupEditor(): SetupEditorState {
  const [target, setTarget] = useState<EditorTarget | null>(null);
  const { type, setupNumber } = useLocalSearchParams<ConfigureLinkParams>();
  // Removing a widget from the home screen deletes its setup, even while the sheet is open.
  const isSetupDeleted = useWidgetSetupsStore(
    ({ setups }) =>
      target?.setup !== undefined && !setups.some(({ id }) => id === target.setup?.id),
  );

  function openEditor(nextTarget: EditorTarget): void {
    if (isWidgetTypeLocked(nextTarget.draft.type, getTier())) openPlans();
    else setTarget(nextTarget);
  }

  useFocusEffect(() => {
    const linkedTarget = resolveConfigureLink({ type, setupNumber });
    if (!linkedTarget) return;
    // Clearing the query lets the same link open the sheet again.
    router.setParams({ type: undefined, setupNumber: undefined });
    openEditor(linkedTarget);
  });

  return { target: isSetupDeleted ? null : target, openEditor, closeEditor: () => setTarget(null) };
}

/** The linked setup, or a new one with the linked number. Null when `params.type` is not a type. */
function resolveConfigureLink(params: ConfigureLinkParams): EditorTarget | null {
  const type = WIDGET_TYPES.find((candidate) => candidate === params.type);
  if (!type) return null;

  const linkedNumber = Number(params.setupNumber);
  const setup = getWidgetSetups().find(
    (candidate) => candidate.type === type && candidate.setupNumber === linkedNumber,
  );
  if (setup) return { draft: setup, setup };

  const preferredNumber = WIDGET_SETUP_NUMBERS.find((setupNumber) => setupNumber === linkedNumber);
  return { draft: createWidgetDraft(type), preferredNumber };
}
