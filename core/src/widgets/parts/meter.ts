import { createBox, createDot, createRow } from '../layout/nodes';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode, WidgetColor } from '../tree';

const DOT_GAP = 3;

interface MeterOptions {
  readonly width: number;
  /** The filled part, clamped to 0–1. */
  readonly fraction: number;
  readonly color: WidgetColor;
}

/** A progress bar, drawn as a row of dots in a style with dotted charts. */
export function createMeter(style: StyleTokens, options: MeterOptions): StackNode {
  const { width, color } = options;
  const height = style.meterHeight;
  const fraction = Math.min(1, Math.max(0, options.fraction));

  if (style.chart === 'dots') {
    const dotCount = Math.floor((width + DOT_GAP) / (height + DOT_GAP));
    const dots = Array.from({ length: dotCount }, (_, index) =>
      createDot(height, index < fraction * dotCount ? color : 'rule'),
    );
    return createRow(dots, { width, gap: (width - dotCount * height) / (dotCount - 1) });
  }

  const radius = Math.min(style.cardRadius, height / 2);
  const filledWidth = Math.max(height, width * fraction);
  const filled = fraction > 0 && createBox({ width: filledWidth, height, radius, fill: color });
  return createRow([filled], { width, height, radius, fill: 'rule' });
}
