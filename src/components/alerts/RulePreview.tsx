import {
  describeAlertRule,
  formatRuleValue,
  isRuleMet,
  type AlertRule,
  type Quote,
} from '@tickpane/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { getText } from '@/i18n';
import { useQuote } from '@/stores/quotes';
import { useTheme } from '@/theme';

interface RulePreviewProps {
  readonly rule: AlertRule;
  readonly isTriggered: boolean;
}

/** The rule in words, so that a mistyped number or a misread sentence is caught before saving. */
export function RulePreview({ rule, isTriggered }: RulePreviewProps) {
  const { tw } = useTheme();
  const quote = useQuote(rule.symbol);
  const note = isTriggered ? getText('alerts.preview.triggered') : getAlreadyMetNote(rule, quote);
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
      <AppText variant="subheading">{describeAlertRule(rule, quote?.currency ?? null)}</AppText>
      {note ? (
        <AppText variant="small" color="secondary">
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
