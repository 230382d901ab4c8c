import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { useTheme } from '@/theme';

import { getBarX, getPriceY, PLOT_HEIGHT, type ChartGeometry } from './geometry';
import type { TimeTick } from './timeAxis';

const TICK_BOTTOM = PLOT_HEIGHT + 4;
const MAX_TIME_LABEL_WIDTH = 40;
const AXIS_LABEL_PROPS = {
  variant: 'tab',
  weight: 'medium',
  color: 'secondary',
  isNumeric: true,
  allowFontScaling: false,
  className: 'absolute',
} as const;

interface ChartFrameProps extends PropsWithChildren {
  readonly geometry: ChartGeometry;
  readonly width: number;
  readonly timeTicks: readonly TimeTick[];
}

/** The grid and both axes. `children` are SVG elements. */
export function ChartFrame({ geometry, width, timeTicks, children }: ChartFrameProps) {
  const { tw, colors } = useTheme();
  const { plotWidth } = geometry;
  const rows = geometry.priceTicks.map(({ price, label }) => ({
    label,
    y: getPriceY(geometry, price),
  }));
  const columns = timeTicks
    .map(({ index, label }) => ({ label, x: getBarX(geometry, index) }))
    .filter(({ x }) => x + MAX_TIME_LABEL_WIDTH <= width);

  return (
    <View aria-hidden style={tw('absolute inset-0')}>
      <Svg width={width} height={TICK_BOTTOM}>
        {rows.map(({ y }) => (
          <Line key={y} x2={plotWidth} y1={y} y2={y} stroke={colors.line} />
        ))}
        {columns.map(({ x }) => (
          <Line key={x} x1={x} x2={x} y2={TICK_BOTTOM} stroke={colors.line} />
        ))}
        <Line x2={plotWidth} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.line} />
        {children}
      </Svg>
      {rows.map(({ label, y }) => (
        <AppText key={y} {...AXIS_LABEL_PROPS} style={{ right: 0, top: y - 7 }}>
          {label}
        </AppText>
      ))}
      {columns.map(({ label, x }) => (
        <AppText key={x} {...AXIS_LABEL_PROPS} style={{ left: x, bottom: 0 }}>
          {label}
        </AppText>
      ))}
    </View>
  );
}
