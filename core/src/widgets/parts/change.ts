import { getDirection } from '../../decimal';
import { formatSignedPercent } from '../../format/numbers';
import { createRow, measureWidth } from '../layout/nodes';
import { createNumber, type TextOptions } from '../layout/text';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode, TextNode, WidgetColor } from '../tree';
import type { Ticker } from './ticker';

const DIRECTION_COLORS = { up: 'gain', down: 'loss', flat: 'muted' } as const;

type Change = Pick<Ticker, 'changePct' | 'isStale'>;
export type FigureOptions = Omit<TextOptions, 'role' | 'color'> &
  Partial<Pick<TextOptions, 'role'>>;

/** A stale figure turns gray rather than translucent, which keeps its contrast. */
export function getChangeColor({ changePct, isStale }: Change): WidgetColor {
  return isStale ? 'muted' : DIRECTION_COLORS[getDirection(changePct)];
}

/** The ticker's price or amount. Null while it is hidden. */
export function createValueText(
  style: StyleTokens,
  { value, isStale }: Ticker,
  options: FigureOptions,
): TextNode | null {
  if (value === undefined) return null;
  return createNumber(style, value, {
    role: 'price',
    color: isStale ? 'muted' : 'ink',
    ...options,
  });
}

export function createChangeText(
  style: StyleTokens,
  change: Change,
  options: FigureOptions,
): TextNode {
  const signed = formatSignedPercent(change.changePct);
  const text = style.change === 'arrow' ? signed.replace('+', '▲').replace('−', '▼') : signed;
  return createNumber(style, text, { role: 'change', color: getChangeColor(change), ...options });
}

/** The percent change in the style's own form: a pill, or text. */
export function createChangeBadge(
  style: StyleTokens,
  change: Change,
  size: number,
): StackNode | TextNode {
  if (style.change !== 'pill' || change.changePct === null) {
    return createChangeText(style, change, { size, align: 'end' });
  }

  const color = getChangeColor(change);
  const isMuted = color === 'muted';
  const label = createNumber(style, formatSignedPercent(change.changePct), {
    role: 'change',
    size,
    color: isMuted ? 'muted' : 'onFill',
    align: 'center',
    grow: true,
  });
  const padding = Math.round(size * 0.36);
  return createRow([label], {
    width: measureWidth(label) + 2 * padding,
    height: Math.round(size * 1.62),
    padding: [0, padding],
    fill: isMuted ? 'panel' : color,
    radius: size * 0.46,
  });
}
