import { formatMoney, formatSignedMoney, type Decimal } from '@tickpane/core';

import { getText } from '@/i18n';
import { useSettingsStore } from '@/stores/settings';

const AMOUNT_MASK = '••••';

interface AmountFormat {
  readonly isHidden: boolean;
  /** For other text that reveals how much the user owns, such as a quantity. */
  readonly maskText: (text: string) => string;
  readonly formatAmount: (amount: Decimal | null, currency: string) => string;
  readonly formatSignedAmount: (amount: Decimal | null, currency: string) => string;
}

/** Formats the user's own money, which the Hide amounts setting masks. */
export function useAmountFormat(): AmountFormat {
  const isHidden = useSettingsStore((settings) => settings.hideAmounts);
  const maskText = (text: string): string => (isHidden ? AMOUNT_MASK : text);
  return {
    isHidden,
    maskText,
    formatAmount: (amount, currency) => maskText(formatMoney(amount, currency)),
    formatSignedAmount: (amount, currency) => maskText(formatSignedMoney(amount, currency)),
  };
}

/** Joins `parts` for a screen reader, which would otherwise read a mask as four bullets. */
export function buildSpokenLabel(...parts: (string | undefined)[]): string {
  return parts
    .filter(Boolean)
    .join(', ')
    .replaceAll(AMOUNT_MASK, getText('portfolio.hiddenAmount'));
}
