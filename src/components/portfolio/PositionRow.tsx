import { formatMoney, formatNumber, getPriceDecimals, type Holding } from '@tickpane/core';

import { useAmountFormat } from '@/hooks/useAmountFormat';
import { getText } from '@/i18n';

import { ValueRow } from './ValueRow';

const MAX_QUANTITY_DECIMALS = 8;

/** One line as it appears on the brokerage's statement, in the position's own currency. */
export function PositionRow({
  title,
  holding,
}: {
  readonly title: string;
  readonly holding: Holding;
}) {
  const { symbol, name, currency, quantity, price, costBasis, marketValue, excluded } = holding;
  const { formatAmount, maskText } = useAmountFormat();
  const cost =
    costBasis && getText('portfolio.holdings.cost', { amount: formatAmount(costBasis, currency) });

  const caption =
    quantity &&
    getText(price ? 'portfolio.holdings.quantity' : 'portfolio.holdings.unpricedQuantity', {
      quantity: maskText(formatQuantity(quantity)),
      price: formatMoney(price, currency, getPriceDecimals(price ?? 0, symbol)),
    });

  return (
    <ValueRow
      title={title}
      caption={caption ?? name}
      value={formatAmount(marketValue, currency)}
      valueCaption={excluded ? getText('portfolio.holdings.excluded') : (cost ?? undefined)}
    />
  );
}

function formatQuantity(quantity: string): string {
  const decimalPlaces = quantity.split('.')[1]?.length ?? 0;
  return formatNumber(quantity, Math.min(decimalPlaces, MAX_QUANTITY_DECIMALS));
}
