import { hasFeature, type AlertType } from '@tickpane/core';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Button, SegmentedControl, Sheet, type Choice } from '@/components/ui';
import { useAlertDraft, type AlertDraft } from '@/hooks/useAlertDraft';
import { useSignIn } from '@/hooks/useSignIn';
import { getText } from '@/i18n';
import { deleteAlertWithUndo, saveAlert } from '@/lib/alerts/alertActions';
import { openAiPlan } from '@/lib/navigation';
import type { StoredAlert } from '@/stores/alerts';
import { useIsSignedIn, useTier } from '@/stores/session';
import { useTheme } from '@/theme';

import { RuleFields } from './RuleFields';
import { RulePreview } from './RulePreview';
import { LockedSentenceField, SentenceField } from './SentenceField';

interface AlertSheetProps {
  /** The alert to edit. Without it, the sheet creates one. */
  readonly alert?: StoredAlert;
  /** Preselects the symbol of a new alert. */
  readonly symbol?: string;
  readonly onClose: () => void;
}

/** Why natural-language alerts are unavailable, and the action that unlocks them. */
interface SentenceLock {
  readonly message: string;
  readonly actionLabel: string;
  readonly onPress: () => void;
}

export function AlertSheet({ alert, symbol, onClose }: AlertSheetProps) {
  const draft = useAlertDraft({ alert, symbol, onForbidden: onClose });
  const sentenceLock = useSentenceLock(onClose);
  const { fields, definition } = draft;
  const lock = fields.type === 'nl' ? sentenceLock : null;

  const typeChoices: Choice<AlertType>[] = [
    { value: 'price', label: getText('alerts.form.type.price') },
    { value: 'percent', label: getText('alerts.form.type.percent') },
    { value: 'nl', label: getText('alerts.form.type.nl'), icon: sentenceLock ? Lock : undefined },
  ];
  return (
    <Sheet
      title={getText(alert ? 'alerts.edit' : 'alerts.new')}
      onClose={onClose}
      hasUnsavedChanges={draft.hasTypedChanges}
      footer={
        lock ? (
          <Button label={lock.actionLabel} onPress={lock.onPress} />
        ) : (
          <SheetActions alert={alert} draft={draft} onClose={onClose} />
        )
      }
    >
      <SegmentedControl
        label={getText('alerts.form.type')}
        choices={typeChoices}
        value={fields.type}
        onChange={(type) => draft.updateFields({ type })}
      />
      {fields.type !== 'nl' && <RuleFields type={fields.type} draft={draft} />}
      {fields.type === 'nl' && !lock && <SentenceField draft={draft} />}
      {lock && <LockedSentenceField message={lock.message} onPress={lock.onPress} />}
      {definition && (
        <RulePreview definition={definition} editedAlert={alert} isDuplicate={draft.isDuplicate} />
      )}
    </Sheet>
  );
}

function useSentenceLock(closeSheet: () => void): SentenceLock | null {
  const tier = useTier();
  const isSignedIn = useIsSignedIn();
  const { signIn } = useSignIn();

  if (!hasFeature(tier, 'naturalLanguageAlerts')) {
    return {
      message: getText('alerts.sentence.locked'),
      actionLabel: getText('common.seePlans'),
      onPress() {
        closeSheet();
        openAiPlan();
      },
    };
  }
  if (isSignedIn) return null;
  return {
    message: getText('alerts.sentence.signInRequired'),
    actionLabel: getText('alerts.sentence.signIn'),
    onPress: signIn,
  };
}

function SheetActions({ alert, draft, onClose }: AlertSheetProps & { readonly draft: AlertDraft }) {
  const { tw } = useTheme();
  const { fields, definition } = draft;

  function handleSave(): void {
    if (definition) saveAlert(definition);
    onClose();
  }

  function handleDelete(): void {
    if (alert) deleteAlertWithUndo(alert);
    onClose();
  }

  return (
    <View style={tw('flex-row gap-2')}>
      {alert && <Button label={getText('common.delete')} variant="danger" onPress={handleDelete} />}
      {fields.type === 'nl' && !definition ? (
        <Button
          label={getText('alerts.sentence.submit')}
          isDisabled={fields.sentence.trim() === ''}
          isLoading={draft.isParsing}
          onPress={draft.parseSentence}
          className="flex-1"
        />
      ) : (
        <Button
          label={getText(fields.type === 'nl' ? 'alerts.sentence.confirm' : 'alerts.save')}
          isDisabled={!definition || draft.isDuplicate}
          onPress={handleSave}
          className="flex-1"
        />
      )}
    </View>
  );
}
