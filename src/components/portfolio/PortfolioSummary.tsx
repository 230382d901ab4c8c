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
      <DayChangeNote portfolio={portfolio} />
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

/** Options, bonds and funds that are not priced yet keep the brokerage's price. */
function DayChangeNote({ portfolio }: SummaryProps) {
  const omittedEntries = portfolio.allocation.filter(
    ({ marketValue, dayGain }) => marketValue !== null && dayGain === null,
  );
  const [largest] = omittedEntries;
  if (!largest || portfolio.dayGain === null) return null;

  return (
    <AppText variant="caption" color="secondary">
      {getPluralText('portfolio.dayOmits', omittedEntries.length, { name: largest.symbol })}
    </AppText>
  );
}

/** Everything that makes the total differ from the brokerage's statement. */
function TotalNotes({ portfolio }: SummaryProps) {
  const { groups, unconverted, unpricedCount, currency } = portfolio;
  const { formatAmount, maskText } = useAmountFormat();

  const excludedGroups = groups.filter(({ excluded }) => excluded);
  const excludedSum = sumDecimals(excludedGroups.map(({ marketValue }) => marketValue ?? 0));
  const warnings = unconverted.map((money) => {
    const decimalPlaces = Number.isInteger(Number(money.amount)) ? 0 : 2;
    const amount = `${money.currency} ${maskText(formatNumber(money.amount, decimalPlaces))}`;
    return getText('portfolio.unconverted', { amount });
  });
  if (unpricedCount > 0) warnings.push(getPluralText('portfolio.unpriced', unpricedCount));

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
