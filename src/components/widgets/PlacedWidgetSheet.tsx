import type { WidgetSetup, WidgetSize } from '@tickpane/core';

import {
  assignWidgetSetup,
  updateWidgetSetup,
  useWidgetSetupsStore,
  type WidgetDraft,
} from '@/stores/widgetSetups';

import { WidgetConfigureSheet } from './WidgetConfigureSheet';

interface PlacedWidgetSheetProps {
  /** A setup with a `widgetId`. */
  readonly setup: WidgetSetup;
  readonly initialSize: WidgetSize;
  readonly onSaved: () => void;
  /** Called only when the user cancels. */
  readonly onClose: () => void;
  readonly onOpenPlans: () => void;
}

/** Configures a widget that is on the home screen, which may take over an unplaced setup. */
export function PlacedWidgetSheet({
  setup,
  initialSize,
  onSaved,
  ...sheetProps
}: PlacedWidgetSheetProps) {
  const setups = useWidgetSetupsStore((state) => state.setups);

  function saveDraft(draft: WidgetDraft, chosenSetup?: WidgetSetup): void {
    const editedSetup =
      chosenSetup && setup.widgetId !== null
        ? assignWidgetSetup(chosenSetup, setup.widgetId)
        : setup;
    // Only the launcher can resize a placed widget, so the previewed size is not saved.
    updateWidgetSetup(editedSetup, { ...draft, size: initialSize });
    onSaved();
  }

  return (
    <WidgetConfigureSheet
      initialDraft={{ ...setup, size: initialSize }}
      savedSetups={setups.filter(({ widgetId }) => widgetId === null)}
      onSave={saveDraft}
      {...sheetProps}
    />
  );
}
