import {
  formatSignedMoney,
  formatSignedPercent,
  type AttributionNote,
  type Decimal,
  type PortfolioDigest,
} from '@tickpane/core';
import { View } from 'react-native';

import { AppText, Row, RowGroup, Section } from '@/components/ui';
import { getPluralText, getText } from '@/i18n';
import { useSettingsStore } from '@/stores/settings';
import { getChangeColor, useTheme } from '@/theme';

import { describeNote } from './describeNote';

interface Contribution {
  readonly name: string;
  readonly amount: Decimal;
  readonly points: Decimal | null;
}

interface ContributionRowProps {
  readonly name: string;
  readonly amount: Decimal;
  readonly currency: string;
  /** The same gain as a share of the portfolio. */
  readonly relativeText: string;
  /** From 0 to 1. The total has no bar. */
  readonly barFraction?: number;
}

export function AttributionSection({ digest }: { readonly digest: PortfolioDigest }) {
  const hideAmounts = useSettingsStore((settings) => settings.hideAmounts);
  const contributions = digest.notes.flatMap((note) => toContribution(note) ?? []);
  const largestAmount = Math.max(...contributions.map(({ amount }) => Math.abs(Number(amount))));
  const remarks = digest.notes.flatMap((note) => describeNote(note, digest, hideAmounts) ?? []);
  return (
    <>
      <Section title={getText('digest.notes.title')} footnote={getText('digest.notes.footnote')}>
        <RowGroup>
          {contributions.map(({ name, amount, points }, index) => (
            <ContributionRow
              key={index}
              name={name}
              amount={amount}
              currency={digest.currency}
              relativeText={formatSignedPercent(points).replace(
                '%',
                getText('digest.notes.pointsSuffix'),
              )}
              barFraction={Math.abs(Number(amount)) / (largestAmount || 1)}
            />
          ))}
          <ContributionRow
            name={getText('digest.notes.total')}
            amount={digest.dayGain}
            currency={digest.currency}
            relativeText={formatSignedPercent(digest.dayReturnPct)}
          />
        </RowGroup>
      </Section>
      {remarks.length > 0 && (
        <RowGroup>
          {remarks.map((remark) => (
            <Row key={remark.title} {...remark} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function toContribution(note: AttributionNote): Contribution | null {
  if (note.kind === 'holding') return note;
  if (note.kind !== 'otherHoldings') return null;
  return { ...note, name: getPluralText('digest.notes.otherHoldings', note.holdingCount) };
}

function ContributionRow({
  name,
  amount,
  currency,
  relativeText,
  barFraction,
}: ContributionRowProps) {
  const { tw } = useTheme();
  const hideAmounts = useSettingsStore((settings) => settings.hideAmounts);
  const color = getChangeColor(amount);
  const isTotal = barFraction === undefined;
  return (
    <View
      accessible
      style={tw('min-h-14 flex-row items-center gap-4 px-4 py-2.5', isTotal && 'bg-muted')}
    >
      <View style={tw('flex-1 gap-1.5')}>
        <AppText weight={isTotal ? 'bold' : 'semibold'}>{name}</AppText>
        {!isTotal && (
          <View
            style={[
              tw('mb-1 h-1.5 min-w-1.5 rounded-full', `bg-${color}`),
              { width: `${barFraction * 100}%` },
            ]}
          />
        )}
      </View>
      <View style={tw('min-w-24 items-end')}>
        <AppText weight="bold" color={color} isNumeric>
          {hideAmounts ? relativeText : formatSignedMoney(amount, currency)}
        </AppText>
        {!hideAmounts && (
          <AppText variant="caption" color="secondary" isNumeric>
            {relativeText}
          </AppText>
        )}
      </View>
    </View>
  );
}
