import { MAX_ALERT_TEXT_LENGTH } from '@tickpane/core';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import {
  AppText,
  FieldLabel,
  Icon,
  IconDisc,
  RowGroup,
  TextField,
  Touchable,
} from '@/components/ui';
import type { AlertDraft } from '@/hooks/useAlertDraft';
import { getText } from '@/i18n';
import { getErrorText, hasStatus } from '@/lib/api/errors';
import { useTheme } from '@/theme';

const EXAMPLE_KINDS = ['price', 'percent', 'amount'] as const;

export function SentenceField({ draft }: { readonly draft: AlertDraft }) {
  const { fields, parseError, updateFields } = draft;
  const isNotUnderstood = hasStatus(parseError, 422);
  const errorText = isNotUnderstood
    ? getText('alerts.sentence.notUnderstood')
    : getErrorText(parseError);
  return (
    <>
      <TextField
        label={getText('alerts.sentence.label')}
        placeholder={getText('alerts.sentence.placeholder')}
        value={fields.sentence}
        onChangeText={(sentence) => updateFields({ sentence })}
        onSubmitEditing={draft.parseSentence}
        error={parseError ? errorText : null}
        maxLength={MAX_ALERT_TEXT_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="go"
      />
      {(isNotUnderstood || fields.sentence === '') && (
        <SentenceExamples onSelect={(sentence) => updateFields({ sentence })} />
      )}
    </>
  );
}

interface LockedSentenceFieldProps {
  readonly message: string;
  readonly onPress: () => void;
}

export function LockedSentenceField({ message, onPress }: LockedSentenceFieldProps) {
  return (
    <Touchable
      label={message}
      onPress={onPress}
      className="items-center gap-2 rounded-2xl border border-dashed border-line-strong px-6 py-7"
    >
      <IconDisc icon={Lock} size={48} />
      <AppText variant="subheading" className="mt-1 text-center">
        “{getText('alerts.sentence.example.price')}”
      </AppText>
      <AppText variant="small" color="secondary" className="text-center">
        {message}
      </AppText>
    </Touchable>
  );
}

function SentenceExamples({ onSelect }: { readonly onSelect: (sentence: string) => void }) {
  const { tw } = useTheme();
  const examples = EXAMPLE_KINDS.map((kind) => getText(`alerts.sentence.example.${kind}`));
  return (
    <View style={tw('gap-1.5')}>
      <FieldLabel label={getText('alerts.sentence.examples')} />
      <RowGroup>
        {examples.map((example) => (
          <Touchable
            key={example}
            label={example}
            onPress={() => onSelect(example)}
            className="flex-row items-center gap-3 px-4 py-2.5"
            pressedClassName="bg-muted"
          >
            <AppText className="flex-1">{example}</AppText>
            <Icon icon={ArrowUpLeft} size={16} color="secondary" />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}
