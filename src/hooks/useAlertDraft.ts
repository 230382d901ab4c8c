import { useMutation } from '@tanstack/react-query';
import {
  AlertRuleSchema,
  buildAlertDefinition,
  getAlertRule,
  isRuleReachable,
  isSameRule,
  parseThreshold,
  type AlertDefinition,
  type AlertRule,
  type AlertType,
} from '@tickpane/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { requestWithSession } from '@/lib/account/requestWithSession';
import { hasStatus } from '@/lib/api/errors';

import { useAlerts } from './useAlerts';
import { useQuotePolling } from './useMarketData';

interface AlertFields {
  readonly type: AlertType;
  readonly symbol: string | null;
  readonly comparator: AlertRule['comparator'];
  readonly thresholdTexts: Readonly<Record<AlertRule['type'], string>>;
  readonly sentence: string;
}

export interface AlertDraft {
  readonly fields: AlertFields;
  /** Null until the fields make a valid rule, or the server has read the current sentence. */
  readonly definition: AlertDefinition | null;
  /** Another unlocked alert has the same rule. */
  readonly isDuplicate: boolean;
  readonly hasTypedChanges: boolean;
  readonly isParsing: boolean;
  readonly parseError: unknown;
  readonly updateFields: (changes: Partial<AlertFields>) => void;
  readonly parseSentence: () => void;
}

interface AlertDraftOptions {
  /** The alert to edit. */
  readonly alert?: AlertDefinition;
  readonly symbol?: string;
  /** Called when the server refuses the plan, as the app navigates to Plans. */
  readonly onForbidden: () => void;
}

export function useAlertDraft({ alert, symbol, onForbidden }: AlertDraftOptions): AlertDraft {
  const [id] = useState(() => alert?.id ?? randomUUID());
  const otherAlerts = useAlerts().filter((other) => other.id !== id && other.state !== 'locked');
  const initialFields: AlertFields = {
    type: alert?.type ?? 'price',
    symbol: alert?.symbol ?? symbol ?? null,
    comparator: alert?.comparator ?? 'above',
    thresholdTexts: {
      price: '',
      percent: '',
      ...(alert && { [getAlertRule(alert).type]: alert.threshold }),
    },
    sentence: alert?.text ?? '',
  };
  const [fields, setFields] = useState(initialFields);
  const parsing = useMutation({
    mutationFn: requestRule,
    onError: (error) => hasStatus(error, 403) && onForbidden(),
  });

  const sentence = fields.sentence.trim();
  const isParseCurrent = parsing.variables === sentence;

  function getRule(): AlertRule | null {
    const { type, symbol, comparator } = fields;
    if (type !== 'nl') {
      const threshold = parseThreshold(fields.thresholdTexts[type]);
      const typedRule = symbol && threshold ? { type, symbol, comparator, threshold } : null;
      return typedRule && isRuleReachable(typedRule) ? typedRule : null;
    }
    if (isParseCurrent && parsing.data) return parsing.data;
    return alert?.text === sentence ? getAlertRule(alert) : null;
  }

  const rule = getRule();
  const previewSymbol = rule?.symbol ?? fields.symbol;
  useQuotePolling(previewSymbol ? [previewSymbol] : []);
  return {
    fields,
    definition: rule && buildAlertDefinition(id, rule, fields.type === 'nl' ? sentence : null),
    isDuplicate: otherAlerts.some((other) => rule && isSameRule(rule, getAlertRule(other))),
    hasTypedChanges:
      fields.thresholdTexts.price !== initialFields.thresholdTexts.price ||
      fields.thresholdTexts.percent !== initialFields.thresholdTexts.percent ||
      sentence !== initialFields.sentence,
    isParsing: parsing.isPending,
    parseError: isParseCurrent ? parsing.error : null,
    updateFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    parseSentence() {
      if (sentence) parsing.mutate(sentence);
    },
  };
}

function requestRule(text: string): Promise<AlertRule> {
  return requestWithSession(AlertRuleSchema, {
    method: 'POST',
    url: '/alerts/parse',
    data: { text },
  });
}
