import { isRuleReachable, parseThreshold, type AlertRule } from '@tickpane/core';

import { SegmentedControl, TextField } from '@/components/ui';
import type { AlertDraft } from '@/hooks/useAlertDraft';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getText } from '@/i18n';
import { useQuote } from '@/stores/quotes';

import { COMPARATOR_STYLES } from './comparators';
import { SymbolField } from './SymbolField';

const COMPARATORS = ['above', 'below'] as const;
const MAX_THRESHOLD_TEXT_LENGTH = 30;

/** Text on the way to a valid number, such as `0.`, is not reported while the user is typing. */
const ERROR_DELAY_MS = 800;

interface RuleFieldsProps {
  readonly type: AlertRule['type'];
  readonly draft: AlertDraft;
}

export function RuleFields({ type, draft }: RuleFieldsProps) {
  const { fields, updateFields } = draft;
  const comparatorChoices = COMPARATORS.map((value) => ({
    value,
    label: getText(`alerts.form.${type}.${value}`),
    icon: COMPARATOR_STYLES[value].icon,
  }));
  return (
    <>
      <SymbolField symbol={fields.symbol} onChange={(symbol) => updateFields({ symbol })} />
      {fields.symbol !== null && (
        <>
          {/* First, so that it stays above the keyboard on a small phone. */}
          <ThresholdField key={type} type={type} symbol={fields.symbol} draft={draft} />
          <SegmentedControl
            label={getText('alerts.form.comparator')}
            choices={comparatorChoices}
            value={fields.comparator}
            onChange={(comparator) => updateFields({ comparator })}
          />
        </>
      )}
    </>
  );
}

function ThresholdField({ type, symbol, draft }: RuleFieldsProps & { readonly symbol: string }) {
  const quote = useQuote(symbol);
  const { comparator, thresholdTexts } = draft.fields;
  const text = thresholdTexts[type];
  const isSettled = useDebouncedValue(text, ERROR_DELAY_MS) === text;

  function getError(): string | null {
    if (!isSettled || text.trim() === '') return null;
    const threshold = parseThreshold(text);
    if (threshold === null) return getText('alerts.form.threshold.invalid');
    const isReachable = isRuleReachable({ type, symbol, comparator, threshold });
    return isReachable ? null : getText('alerts.form.threshold.unreachable');
  }

  return (
    <TextField
      label={getText(`alerts.form.${type}.threshold`)}
      value={text}
      onChangeText={(typedText) =>
        draft.updateFields({ thresholdTexts: { ...thresholdTexts, [type]: typedText } })
      }
      suffix={type === 'percent' ? '%' : (quote?.currency ?? undefined)}
      error={getError()}
      inputMode="decimal"
      returnKeyType="done"
      maxLength={MAX_THRESHOLD_TEXT_LENGTH}
    />
  );
}
