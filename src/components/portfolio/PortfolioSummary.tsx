import {
  formatNumber,
  formatSignedPercent,
  formatTimestamp,
  formatWeekday,
  getLocalIsoDate,
  sumDecimals,
  toInstant,
  type Portfolio,
} from '@tickpane/core';
import { View } from 'react-native';

import { ChangeBadge } from '@/components/quotes/ChangeBadge';
import { AppText } from '@/components/ui';
import { buildSpokenLabel, useAmountFormat } from '@/hooks/useAmountFormat';
import { useIsQuoteStale } from '@/hooks/useIsQuoteStale';
import { getPluralText, getText } from '@/i18n';
import { useTimeContext } from '@/stores/currentTime';
import { getChangeColor, useTheme } from '@/theme';

interface SummaryProps {
  readonly portfolio: Portfolio;
}

export function PortfolioSummary({ portfolio }: SummaryProps) {
  const { tw } = useTheme();
  const time = useTimeContext();
  const asOfTexts = (['pricesAsOf', 'holdingsAsOf'] as const).flatMap((field) => {
    const instant = portfolio[field];
    return instant ? getText(`portfolio.${field}`, { time: formatTimestamp(instant, time) }) : [];
  });

  return (
    <View style={tw('gap-2 px-1')}>
      <TotalValue portfolio={portfolio} />
      <DayChangeNotes portfolio={portfolio} />
      <TotalNotes portfolio={portfolio} />
      <View style={tw('flex-row flex-wrap gap-x-3')}>
        {asOfTexts.map((text) => (
          <AppText key={text} variant="caption" color="secondary">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function TotalValue({ portfolio }: SummaryProps) {
  const { currency, dayGain, dayGainPct, sessionDate } = portfolio;
  const { tw } = useTheme();
  const { isHidden, formatAmount, formatSignedAmount } = useAmountFormat();
  const time = useTimeContext();
  const isStale = useIsQuoteStale(portfolio);

  const isToday = sessionDate === getLocalIsoDate(toInstant(time.now), time);
  const day = isToday ? getText('portfolio.today') : formatWeekday(sessionDate);
  const total = formatAmount(portfolio.total, currency);
  const gain = formatSignedAmount(dayGain, currency);
  const spokenChange = dayGain ? [day, gain, formatSignedPercent(dayGainPct)] : [];
  const label = buildSpokenLabel(getText('portfolio.total'), total, ...spokenChange);

  return (
    <View accessible role="group" aria-label={label} style={tw('gap-1')}>
      <AppText variant="overline" color="secondary">
        {getText('portfolio.total')}
      </AppText>
      <AppText
        variant="display"
        color={isStale ? 'secondary' : 'ink'}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {total}
      </AppText>
      {dayGain !== null && (
        <View style={tw('flex-row flex-wrap items-center gap-2')}>
          <ChangeBadge changePct={dayGainPct} isStale={isStale} />
          {!isHidden && (
            <AppText
              weight="semibold"
              color={isStale ? 'secondary' : getChangeColor(dayGain)}
              isNumeric
            >
              {gain}
            </AppText>
          )}
          <AppText color="secondary">{day}</AppText>
        </View>
      )}
    </View>
  );
}

/** Everything that makes the day change differ from the last step of the history. */
function DayChangeNotes({ portfolio }: SummaryProps) {
  const { allocation, accounts, holdings, currency } = portfolio;
  if (portfolio.dayGain === null) return null;

  const names = formatNames(allocation.filter(({ dayGain }) => dayGain === null));
  const notes = names ? [getText('portfolio.dayOmits', { names })] : [];
  if ([...accounts, ...holdings].some((item) => item.currency !== currency)) {
    notes.push(getText('portfolio.dayOmitsRates'));
  }
  return notes.map((text) => (
    <AppText key={text} variant="caption" color="secondary">
      {text}
    </AppText>
  ));
}

/** Everything that makes the total differ from the brokerage's statement. */
function TotalNotes({ portfolio }: SummaryProps) {
  const { groups, unconverted, holdings, currency } = portfolio;
  const { formatAmount, maskText } = useAmountFormat();

  const excludedGroups = groups.filter(({ excluded }) => excluded);
  const excludedSum = sumDecimals(excludedGroups.map(({ marketValue }) => marketValue ?? 0));
  const warnings = unconverted.map((money) => {
    const decimalPlaces = Number.isInteger(Number(money.amount)) ? 0 : 2;
    const amount = `${money.currency} ${maskText(formatNumber(money.amount, decimalPlaces))}`;
    return getText('portfolio.unconverted', { amount });
  });
  const names = formatNames(holdings.filter((item) => item.marketValue === null && !item.excluded));
  if (names) warnings.push(getText('portfolio.unpriced', { names }));

  return (
    <>
      {!excludedSum.eq(0) && (
        <AppText variant="small" weight="semibold" color="accent">
          {getText(excludedSum.lt(0) ? 'portfolio.excludesOwed' : 'portfolio.excludesHeld', {
            amount: formatAmount(excludedSum.abs().toFixed(), currency),
          })}
        </AppText>
      )}
      {warnings.map((text) => (
        <AppText key={text} variant="small" weight="semibold" color="warning">
          {text}
        </AppText>
      ))}
    </>
  );
}

/** `A`, `A and B`, or `A and 2 others`. Undefined when `items` is empty. */
function formatNames(items: readonly { readonly symbol: string }[]): string | undefined {
  const symbols = new Set(items.map(({ symbol }) => symbol));
  const [first, second] = symbols;
  if (!first || !second) return first;
  return getPluralText('portfolio.names', symbols.size - 1, { first, second });
}
