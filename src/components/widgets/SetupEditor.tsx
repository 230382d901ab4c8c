import { WIDGET_CATALOG, WIDGET_SETUP_NUMBERS, type WidgetSetup } from '@tickpane/core';
import { startTransition } from 'react';

import { getText } from '@/i18n';
import { openPlans } from '@/lib/navigation';
import { getServices } from '@/services/registry';
import { showToast } from '@/stores/toast';
import { addWidgetSetup, updateWidgetSetup, type WidgetDraft } from '@/stores/widgetSetups';

import { PlacedWidgetSheet } from './PlacedWidgetSheet';
import type { EditorTarget } from './useSetupEditor';
import { WidgetConfigureSheet } from './WidgetConfigureSheet';

interface SetupEditorProps {
  readonly target: EditorTarget;
  readonly onCreated: (setup: WidgetSetup) => void;
  readonly onClose: () => void;
}

/** The Configure sheet as the Widgets tab opens it, for a new or a saved setup. */
export function SetupEditor({ target, onCreated, onClose }: SetupEditorProps) {
  const { setup } = target;
  const canPin = getServices().widgetHost.requestPin !== undefined;

  function handleOpenPlans(): void {
    onClose();
    openPlans();
  }

  function handleUpdated(): void {
    // A transition lets the widget be published before the sheet is torn down.
    startTransition(onClose);
    showToast({ kind: 'success', message: getText('widgets.saved') });
  }

  function saveDraft(draft: WidgetDraft): void {
    const savedSetup = setup
      ? updateWidgetSetup(setup, draft)
      : addWidgetSetup(draft, target.preferredNumber);
    if (!savedSetup) {
      const { title } = WIDGET_CATALOG[draft.type];
      const limit = WIDGET_SETUP_NUMBERS.length;
      showToast({ kind: 'warning', message: getText('widgets.setupLimit', { title, limit }) });
    } else if (setup) {
      handleUpdated();
    } else {
      onClose();
      onCreated(savedSetup);
    }
  }

  if (setup && setup.widgetId !== null) {
    return (
      <PlacedWidgetSheet
        setup={setup}
        initialSize={setup.size}
        onSaved={handleUpdated}
        onClose={onClose}
        onOpenPlans={handleOpenPlans}
      />
    );
  }
  return (
    <WidgetConfigureSheet
      initialDraft={target.draft}
      saveLabel={getText(!setup && canPin ? 'widgets.pin' : 'common.save')}
      onSave={saveDraft}
      onClose={onClose}
      onOpenPlans={handleOpenPlans}
    />
  );
}
