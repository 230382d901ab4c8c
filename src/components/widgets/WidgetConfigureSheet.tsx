import type { WidgetSetup } from '@tickpane/core';
import { useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Button, ChipGroup, Sheet } from '@/components/ui';
import { useWidgetPreviewData } from '@/hooks/useWidgetPreviewData';
import { getText } from '@/i18n';
import { useTier } from '@/stores/session';
import type { WidgetDraft } from '@/stores/widgetSetups';
import { useTheme } from '@/theme';

import { DraftFields } from './configure/DraftFields';
import { DraftPreview } from './configure/DraftPreview';
import { OptionField } from './OptionField';
import { getSetupName } from './setupText';
import { isWidgetTypeLocked } from './widgetTypes';

interface WidgetConfigureSheetProps {
  readonly initialDraft: WidgetDraft;
  /** Offered as starting points for the draft. */
  readonly savedSetups?: readonly WidgetSetup[];
  readonly saveLabel?: string;
  /** `chosenSetup` is the one of `savedSetups` that the draft started from, if any. */
  readonly onSave: (draft: WidgetDraft, chosenSetup?: WidgetSetup) => void;
  /** Called only when the user cancels. */
  readonly onClose: () => void;
  readonly onOpenPlans: () => void;
}

/** Edits a draft. Uses no router, because Android also mounts it in a second React root. */
export function WidgetConfigureSheet({
  initialDraft,
  savedSetups = [],
  saveLabel,
  onSave,
  onClose,
  onOpenPlans,
}: WidgetConfigureSheetProps) {
  const { tw } = useTheme();
  const [draft, setDraft] = useState(initialDraft);
  const [chosenSetup, setChosenSetup] = useState<WidgetSetup>();
  const data = useWidgetPreviewData([draft]);
  const isLocked = isWidgetTypeLocked(draft.type, useTier());

  function updateDraft(changes: Partial<WidgetDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function chooseSetup(setupId: string | undefined): void {
    const setup = savedSetups.find(({ id }) => id === setupId);
    setChosenSetup(setup);
    updateDraft({ ...setup, size: draft.size });
  }

  const footer = isLocked ? (
    <Button label={getText('common.seePlans')} onPress={onOpenPlans} />
  ) : (
    <Button
      label={saveLabel ?? getText('common.save')}
      onPress={() => onSave(draft, chosenSetup)}
    />
  );

  return (
    <Sheet
      title={getText('configure.title')}
      onClose={onClose}
      // Previewing another size is not a change worth confirming.
      hasUnsavedChanges={!shallow(draft, { ...initialDraft, size: draft.size })}
      header={
        <DraftPreview draft={draft} data={data} onSizeChange={(size) => updateDraft({ size })} />
      }
      footer={footer}
    >
      <View style={tw('gap-4 pt-3')}>
        {savedSetups.length > 0 && (
          <OptionField label={getText('configure.savedSetups')}>
            <ChipGroup
              label={getText('configure.savedSetups')}
              choices={savedSetups.map((setup) => ({
                value: setup.id,
                label: getSetupName(setup, data.watchlists),
              }))}
              value={chosenSetup?.id}
              onChange={chooseSetup}
            />
          </OptionField>
        )}
        <DraftFields
          draft={draft}
          watchlists={data.watchlists}
          onChange={updateDraft}
          onOpenPlans={onOpenPlans}
        />
      </View>
    </Sheet>
  );
}
