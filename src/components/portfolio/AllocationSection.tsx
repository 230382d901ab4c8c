import {
  formatPercent,
  sumKnownAmounts,
  type AllocationEntry,
  type Portfolio,
} from '@tickpane/core';
import { arc, pie, type PieArcDatum } from 'd3-shape';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText, Card, Divider, Section } from '@/components/ui';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { getPluralText, getText } from '@/i18n';
import { useTheme, type Theme } from '@/theme';
import { CATEGORY_COLORS } from '@/theme/categoryColors';

const RADIUS = 66;
const RING_WIDTH = 18;

type Slice = Pick<AllocationEntry, 'id' | 'symbol' | 'percent'> & { readonly color: string };

const layOutSlices = pie<Slice>()
  .value(({ percent }) => Number(percent))
  .sort(null)
  .padAngle(0.025);
const buildArcPath = arc<PieArcDatum<Slice>>()
  .innerRadius(RADIUS - RING_WIDTH)
  .outerRadius(RADIUS)
  .cornerRadius(3);

export function AllocationSection({ portfolio }: { readonly portfolio: Portfolio }) {
  const { allocation, cash, currency } = portfolio;
  const { formatAmount } = useAmountFormat();
  const hasPercentages = allocation.some(({ percent }) => percent !== null);
  const footnote = getText('portfolio.allocation.footnote', {
    amount: formatAmount(cash, currency),
  });

  return (
    <Section
      title={getText('portfolio.allocation')}
      footnote={hasPercentages ? footnote : undefined}
    >
      <Card className="gap-3">
        {hasPercentages ? (
          <AllocationChart allocation={allocation} />
        ) : (
          <AppText color="secondary">{getText('portfolio.allocation.noPercentages')}</AppText>
        )}
      </Card>
    </Section>
  );
}

/** A ring cannot draw a negative share, so short positions are listed below it. */
function AllocationChart({ allocation }: Pick<Portfolio, 'allocation'>) {
  const theme = useTheme();
  const { tw, colors } = theme;
  const longs = allocation.filter(({ marketValue }) => Number(marketValue) > 0);
  const shorts = allocation.filter(({ marketValue }) => Number(marketValue) < 0);
  const slices = buildSlices(longs, theme);

  return (
    <>
      <View style={tw('flex-row flex-wrap items-center justify-center gap-x-6 gap-y-4')}>
        <Donut slices={slices} holdingCount={allocation.length} />
        <View style={tw('min-w-36 max-w-full grow gap-1.5')}>
          {slices.map((slice) => (
            <LegendRow key={slice.id} {...slice} />
          ))}
        </View>
      </View>
      {shorts.length > 0 && (
        <View style={tw('gap-1.5')}>
          <Divider />
          <AppText variant="caption" color="secondary" className="pt-1.5">
            {getText('portfolio.allocation.shorts')}
          </AppText>
          {shorts.map((entry) => (
            <LegendRow key={entry.id} {...entry} color={colors.secondary} />
          ))}
        </View>
      )}
    </>
  );
}

function Donut({
  slices,
  holdingCount,
}: {
  readonly slices: Slice[];
  readonly holdingCount: number;
}) {
  const { tw } = useTheme();
  const size = RADIUS * 2;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${size} ${size}`}>
        {layOutSlices(slices).map((angles) => (
          <Path key={angles.data.id} d={buildArcPath(angles) ?? ''} fill={angles.data.color} />
        ))}
      </Svg>
      <View style={tw('absolute inset-0 items-center justify-center')}>
        <AppText variant="title" isNumeric allowFontScaling={false}>
          {holdingCount}
        </AppText>
        <AppText variant="caption" color="secondary" allowFontScaling={false}>
          {getPluralText('portfolio.allocation.count', holdingCount)}
        </AppText>
      </View>
    </View>
  );
}

function LegendRow({ symbol, percent, color }: Slice) {
  const { tw } = useTheme();
  return (
    <View accessible testID="allocation-row" style={tw('flex-row items-center gap-2')}>
      <View style={[tw('h-2.5 w-2.5 rounded-[3px]'), { backgroundColor: color }]} />
      <AppText variant="small" weight="semibold" numberOfLines={1} className="shrink grow">
        {symbol}
      </AppText>
      <AppText variant="small" color="secondary" isNumeric>
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

/** Entries beyond the available colors share one gray slice. */
function buildSlices(entries: readonly AllocationEntry[], { scheme, colors }: Theme): Slice[] {
  const palette = CATEGORY_COLORS[scheme];
  const gray = colors['line-strong'];
  const slices = entries.map((entry, index) => ({ ...entry, color: palette[index] ?? gray }));
  const others = slices.slice(palette.length);
  if (others.length < 2) return slices;

  const symbol = getText('portfolio.allocation.other', { count: others.length });
  const percent = sumKnownAmounts(others.map((entry) => entry.percent));
  return [...slices.slice(0, palette.length), { id: 'others', symbol, percent, color: gray }];
}
