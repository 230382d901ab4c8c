import { getBoxLabels, type BoxGroup, type Portfolio } from '@tickpane/core';

import { RowGroup, Section, SwitchRow } from '@/components/ui';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { usePortfolioMutation } from '@/hooks/usePortfolio';
import { getText } from '@/i18n';
import { setGroupExcluded } from '@/lib/portfolio/refreshPortfolio';

export function BoxSection({ portfolio }: { readonly portfolio: Portfolio }) {
  return (
    <Section title={getText('portfolio.boxes')} footnote={getText('portfolio.boxes.footnote')}>
      <RowGroup>
        {portfolio.groups.map((group) => (
          <BoxRow key={group.id} group={group} portfolio={portfolio} />
        ))}
      </RowGroup>
    </Section>
  );
}

function BoxRow({ group, portfolio }: { readonly group: BoxGroup; readonly portfolio: Portfolio }) {
  const { isHidden, formatAmount } = useAmountFormat();
  const toggle = usePortfolioMutation((excluded: boolean) => setGroupExcluded(group.id, excluded));
  const { symbol, name } = getBoxLabels(group);
  const account = portfolio.accounts.find(({ id }) => id === group.accountId);
  const details = [!isHidden && formatAmount(group.marketValue, portfolio.currency), account?.name];

  return (
    <SwitchRow
      title={getText('portfolio.boxes.exclude', { name: symbol })}
      caption={`${details.filter(Boolean).join(' · ')}\n${name}`}
      value={toggle.isPending ? toggle.variables : group.excluded}
      isDisabled={toggle.isPending}
      onValueChange={(excluded) => toggle.mutate(excluded)}
    />
  );
}
