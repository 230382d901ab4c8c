import {
  formatSignedPercent,
  type AllocationEntry,
  type Holding,
  type Portfolio,
} from '@tickpane/core';

import { AppText, Button, RowGroup, Sheet } from '@/components/ui';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { getText } from '@/i18n';
import { openStock } from '@/lib/navigation';
import { getChangeColor } from '@/theme';

import { PositionRow } from './PositionRow';
import { StatisticCard, StatisticGrid } from './StatisticCard';

const GAIN_FIELDS = ['dayGain', 'gain'] as const;

interface HoldingSheetProps {
  readonly entry: AllocationEntry;
  readonly portfolio: Portfolio;
  readonly onClose: () => void;
}

export function HoldingSheet({ entry, portfolio, onClose }: HoldingSheetProps) {
  const { quoteSymbol } = entry;
  const { formatSignedAmount } = useAmountFormat();
  const holdings = portfolio.holdings.filter(({ entryId }) => entryId === entry.id);

  function getRowTitle({ accountId, isBoxLeg, symbol }: Holding): string {
    const account = portfolio.accounts.find(({ id }) => id === accountId);
    return account && !isBoxLeg ? account.name : symbol;
  }

  const footer = quoteSymbol !== null && (
    <Button
      label={getText('portfolio.holdings.openStock', { symbol: quoteSymbol })}
      variant="tinted"
      onPress={() => {
        onClose();
        openStock(quoteSymbol);
      }}
    />
  );

  return (
    <Sheet title={entry.symbol} onClose={onClose} footer={footer}>
      <AppText color="secondary">{entry.name}</AppText>
      <StatisticGrid>
        {GAIN_FIELDS.map((field) => (
          <StatisticCard
            key={field}
            label={getText(`portfolio.holdings.${field}`)}
            value={formatSignedAmount(entry[field], portfolio.currency)}
            detail={entry[field] ? formatSignedPercent(entry[`${field}Pct`]) : undefined}
            color={getChangeColor(entry[field])}
          />
        ))}
      </StatisticGrid>
      <RowGroup>
        {holdings.map((holding) => (
          <PositionRow key={holding.id} title={getRowTitle(holding)} holding={holding} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
