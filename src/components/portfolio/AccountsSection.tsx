import type { BrokerAccount, Portfolio } from '@tickpane/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, ChipGroup, Icon, RowGroup, Section, Sheet } from '@/components/ui';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { usePortfolioMutation } from '@/hooks/usePortfolio';
import { getText } from '@/i18n';
import { linkBrokerage } from '@/lib/portfolio/connections';
import { setPortfolioCurrency } from '@/lib/portfolio/refreshPortfolio';
import { useTheme } from '@/theme';

import { PositionRow } from './PositionRow';
import { StatisticCard, StatisticGrid } from './StatisticCard';
import { ValueRow } from './ValueRow';

interface AccountsProps {
  readonly portfolio: Portfolio;
}

export function AccountsSection({ portfolio }: AccountsProps) {
  const { accounts, connections } = portfolio;
  const { formatAmount } = useAmountFormat();
  const link = usePortfolioMutation(() => linkBrokerage());
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedAccount = accounts.find(({ id }) => id === selectedId);

  return (
    <Section title={getText('portfolio.accounts')}>
      <RowGroup>
        {accounts.map(({ id, connectionId, name, currency, totalValue, cash }) => (
          <ValueRow
            key={id}
            title={name}
            caption={connections.find((item) => item.id === connectionId)?.institution ?? ''}
            value={formatAmount(totalValue, currency)}
            valueCaption={getText('portfolio.accounts.cashAmount', {
              amount: formatAmount(cash, currency),
            })}
            trailing={<Icon icon={ChevronRight} size={18} color="secondary" />}
            onPress={() => setSelectedId(id)}
          />
        ))}
        <Button
          label={getText('brokerage.linkAnother')}
          icon={Plus}
          variant="bare"
          isLoading={link.isPending}
          onPress={() => link.mutate()}
        />
      </RowGroup>
      <CurrencyPicker portfolio={portfolio} />
      {selectedAccount && (
        <AccountSheet
          account={selectedAccount}
          portfolio={portfolio}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}

function CurrencyPicker({ portfolio }: AccountsProps) {
  const { tw } = useTheme();
  const change = usePortfolioMutation(setPortfolioCurrency);
  const currencies = [...new Set(portfolio.accounts.map(({ currency }) => currency))];
  if (currencies.length < 2) return null;

  return (
    <View style={tw('flex-row flex-wrap items-center justify-between gap-x-3 px-1')}>
      <AppText variant="small" color="secondary">
        {getText('portfolio.currency')}
      </AppText>
      <ChipGroup
        label={getText('portfolio.currency')}
        choices={currencies.map((currency) => ({ value: currency, label: currency }))}
        value={change.isPending ? change.variables : portfolio.currency}
        onChange={(currency) => change.mutate(currency)}
      />
    </View>
  );
}

interface AccountSheetProps extends AccountsProps {
  readonly account: BrokerAccount;
  readonly onClose: () => void;
}

function AccountSheet({ account, portfolio, onClose }: AccountSheetProps) {
  const { formatAmount } = useAmountFormat();
  const { id, name, currency, totalValue, cash } = account;
  const holdings = portfolio.holdings.filter(({ accountId }) => accountId === id);
  return (
    <Sheet title={name} onClose={onClose}>
      <StatisticGrid>
        <StatisticCard
          label={getText('portfolio.total')}
          value={formatAmount(totalValue, currency)}
        />
        <StatisticCard
          label={getText('portfolio.accounts.cash')}
          value={formatAmount(cash, currency)}
        />
      </StatisticGrid>
      {holdings.length > 0 && (
        <RowGroup>
          {holdings.map((holding) => (
            <PositionRow key={holding.id} title={holding.symbol} holding={holding} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
