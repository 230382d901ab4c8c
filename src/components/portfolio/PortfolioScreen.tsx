import { hasFeature, type Portfolio } from '@tickpane/core';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect } from 'react';

import { PortfolioDigestCard } from '@/components/digests/PortfolioDigestCard';
import { NewsRow } from '@/components/news/NewsRow';
import { TabScreen } from '@/components/shell/Screen';
import { Disclaimer, ErrorState, IconButton, RowGroup, Section } from '@/components/ui';
import { reloadPortfolio, usePortfolioQuery } from '@/hooks/usePortfolio';
import { getText } from '@/i18n';
import { usePortfolioStore } from '@/stores/portfolio';
import { useIsSignedIn, useTier } from '@/stores/session';
import { updateSettings, useSettingsStore } from '@/stores/settings';

import { AccountsSection } from './AccountsSection';
import { AllocationSection } from './AllocationSection';
import { BoxSection } from './BoxSection';
import { ConnectionRow } from './ConnectionRow';
import { HistorySection } from './HistorySection';
import { HoldingsSection } from './HoldingsSection';
import {
  EmptyLinkState,
  ImportingState,
  LoadingState,
  LockedState,
  SignedOutState,
} from './PortfolioStates';
import { PortfolioSummary } from './PortfolioSummary';

/** As many as the largest Portfolio News widget shows, since a tap on it opens this screen. */
const NEWS_ITEM_COUNT = 6;

export function PortfolioScreen() {
  const isEntitled = hasFeature(useTier(), 'portfolio');
  const isSignedIn = useIsSignedIn();
  const title = getText('tabs.portfolio');

  // The linking portal redirects to this route.
  useEffect(() => void maybeCompleteAuthSession(), []);

  return isEntitled && isSignedIn ? (
    <TabScreen title={title} actions={<HideAmountsButton />} onRefresh={reloadPortfolio}>
      <PortfolioContent />
      <Disclaimer />
    </TabScreen>
  ) : (
    <TabScreen title={title}>
      {isEntitled ? <SignedOutState /> : <LockedState />}
      <Disclaimer />
    </TabScreen>
  );
}

function PortfolioContent() {
  const { error, refetch } = usePortfolioQuery();
  const portfolio = usePortfolioStore((state) => state.portfolio);
  const connections = usePortfolioStore((state) => state.connections);

  if (connections?.length === 0) return <EmptyLinkState />;
  if (!portfolio || !connections) {
    const title = getText('portfolio.errorTitle');
    return error ? (
      <ErrorState title={title} error={error} onRetry={() => void refetch()} />
    ) : (
      <LoadingState />
    );
  }

  const hasAccounts = portfolio.accounts.length > 0;
  const importing = connections.find(
    ({ state, isSyncing }) => state === 'linking' || (state === 'active' && isSyncing),
  );
  if (importing && !hasAccounts) return <ImportingState institution={importing.institution} />;

  const flaggedConnections = connections.filter(
    ({ state, isDuplicate }) => state !== 'active' || isDuplicate,
  );
  return (
    <>
      {flaggedConnections.length > 0 && (
        <RowGroup>
          {flaggedConnections.map((connection) => (
            <ConnectionRow key={connection.id} connection={connection} />
          ))}
        </RowGroup>
      )}
      {hasAccounts ? <PortfolioSections portfolio={portfolio} /> : <EmptyLinkState />}
    </>
  );
}

function PortfolioSections({ portfolio }: { readonly portfolio: Portfolio }) {
  const news = usePortfolioStore((state) => state.news);
  const hasHoldings = portfolio.allocation.length > 0;
  return (
    <>
      <PortfolioSummary portfolio={portfolio} />
      <HistorySection portfolio={portfolio} />
      <PortfolioDigestCard />
      <AccountsSection portfolio={portfolio} />
      {hasHoldings && <AllocationSection portfolio={portfolio} />}
      {portfolio.groups.length > 0 && <BoxSection portfolio={portfolio} />}
      {hasHoldings && <HoldingsSection portfolio={portfolio} />}
      {news.length > 0 && (
        <Section title={getText('portfolio.news')}>
          <RowGroup>
            {news.slice(0, NEWS_ITEM_COUNT).map((item) => (
              <NewsRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function HideAmountsButton() {
  const hideAmounts = useSettingsStore((settings) => settings.hideAmounts);
  return (
    <IconButton
      icon={hideAmounts ? EyeOff : Eye}
      label={getText(hideAmounts ? 'portfolio.showAmounts' : 'portfolio.hideAmounts')}
      onPress={() => updateSettings({ hideAmounts: !hideAmounts })}
    />
  );
}
