import {
  describeAlertRule,
  formatRuleValue,
  getAlertRule,
  isRuleMet,
  type AlertDefinition,
  type AlertRule,
  type Quote,
} from '@tickpane/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { getText } from '@/i18n';
import { isPausedByUser, type StoredAlert } from '@/stores/alerts';
import { useQuote } from '@/stores/quotes';
import { useTheme } from '@/theme';

interface RulePreviewProps {
  readonly definition: AlertDefinition;
  readonly editedAlert: StoredAlert | undefined;
  readonly isDuplicate: boolean;
}

/** The rule in words, so that a mistyped number or a misread sentence is caught before saving. */
export function RulePreview({ definition, editedAlert, isDuplicate }: RulePreviewProps) {
  const { tw } = useTheme();
  const rule = getAlertRule(definition);
  const quote = useQuote(rule.symbol);
  // The other types show the listing's name in their symbol field.
  const subject =
    definition.type === 'nl' && quote ? `${quote.name} (${rule.symbol})` : rule.symbol;

  function getNote(): string | null {
    if (isDuplicate) return getText('alerts.preview.duplicate');
    if (isPausedByUser(editedAlert)) return getText('alerts.preview.paused');
    if (editedAlert?.state === 'triggered') return getText('alerts.preview.triggered');
    return getAlreadyMetNote(rule, quote);
  }

  const note = getNote();
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={tw('gap-1 rounded-2xl border border-accent-line bg-accent-tint px-4 py-3')}
    >
      <View style={tw('flex-row items-center gap-1.5')}>
        <Icon icon={BellRing} size={14} color="accent" />
        <AppText variant="overline" color="accent">
          {getText('alerts.preview.lead')}
        </AppText>
      </View>
      <AppText variant="subheading">
        {describeAlertRule(rule, quote?.currency ?? null, subject)}
      </AppText>
      {note ? (
        <AppText variant="small" color={isDuplicate ? 'danger' : 'secondary'}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

function getAlreadyMetNote(rule: AlertRule, quote: Quote | undefined): string | null {
  if (!quote || !isRuleMet(rule, quote)) return null;
  // The day's change starts again from zero when the market next opens.
  if (rule.type === 'percent' && quote.marketState !== 'open') return null;
  const value = formatRuleValue(rule, quote);
  return getText(`alerts.preview.met.${rule.type}`, { symbol: rule.symbol, value });
}
